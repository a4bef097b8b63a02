// What a trained friend draws. Working it out may take a whole replay, so it waits until the
// press or the launch that called for it has been shown.

import { useFrameLater } from '../../../components/useFrameLater';
import { useToyState } from '../../../context/ToyContext';
import { figureOf } from '../../../engine/figure';

export function useFigure(id) {
  const friends = useFrameLater(useToyState((state) => state.friends));
  return friends[id].state === 'trained' ? figureOf(friends, id) : null;
}
