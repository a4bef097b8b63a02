// What a friend's badge shows, or null if it is not trained.

import { useToyState } from '../../../context/ToyContext';
import { figureOf } from '../../../engine/figure';

export function useFigure(id) {
  const friends = useToyState((state) => state.friends[id].state === 'trained' && state.friends);
  return friends ? figureOf(friends, id) : null;
}
