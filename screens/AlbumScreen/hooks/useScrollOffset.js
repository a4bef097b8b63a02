// The carousel's offset, made from the engine's position and from nothing else.

import { ReduceMotion, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useToy, useToyChange } from '../../../context/ToyContext';
import { positionOf, SLIDE_MS } from '../../../engine/paging';

const SLIDING = { duration: SLIDE_MS, reduceMotion: ReduceMotion.Never };

export function useScrollOffset(pageWidth) {
  const { store } = useToy();
  const position = useSharedValue(positionOf(store.getState()));
  // How far the pages still have to slide. It only ever runs down, also under a new drag.
  const lag = useSharedValue(0);

  function moveTo(target, isDragged) {
    'worklet';
    if (!isDragged && target !== position.get()) {
      lag.set(lag.get() + position.get() - target);
      lag.set(withTiming(0, SLIDING));
    }
    position.set(target);
  }

  useToyChange(
    ({ turning }) => turning,
    (turning) => scheduleOnUI(moveTo, positionOf(store.getState()), Boolean(turning?.isDragged)),
  );

  return useDerivedValue(() => -(position.get() + lag.get()) * pageWidth);
}
