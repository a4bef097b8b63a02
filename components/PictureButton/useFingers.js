// Reports the fingers on one button to the engine, which tells taps from holds.

import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { useToy } from '../../context/ToyContext';

const OUT_OF_REACH = 100_000;

// The gesture is a pan that can never start. It sees every finger for as long as it stays, ends
// by itself on every platform, and never claims the screen from another button. Tap and LongPress
// give up on a slow press or a second finger.
function watchFingers(toy, button, wobble) {
  const fingers = new Set();

  function abandon() {
    fingers.clear();
    toy.cancel(button);
  }

  return Gesture.Pan()
    .withTestId(button)
    .runOnJS(true)
    .activeOffsetX([-OUT_OF_REACH, OUT_OF_REACH])
    .failOffsetX([-wobble, wobble])
    .failOffsetY([-wobble, wobble])
    .onTouchesDown(({ changedTouches }) => {
      // A held key repeats under one id.
      for (const { id } of changedTouches.filter((touch) => !fingers.has(touch.id))) {
        fingers.add(id);
        toy.down(button);
      }
    })
    .onTouchesUp(({ changedTouches }) => {
      changedTouches.forEach(({ id }) => fingers.delete(id));
      if (fingers.size === 0) toy.up(button);
    })
    .onTouchesCancelled(abandon)
    .onFinalize(abandon);
}

/** A finger may wobble by the button's size before its press is dropped. */
export function useFingers(button, size) {
  const toy = useToy();
  // A button can vanish under its finger, as the undo chip does, and never hear it lift.
  useEffect(() => () => toy.cancel(button), [toy, button]);
  return useMemo(() => watchFingers(toy, button, size), [toy, button, size]);
}
