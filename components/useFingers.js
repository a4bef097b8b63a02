// Reports each finger on a view, with the time at which it really landed, moved or lifted.

import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useToy } from '../context/ToyContext';
import { touchTime } from '../services/touchTime';

const OUT_OF_REACH = 100_000;

// The gesture is a pan that can never start. It sees every finger for as long as it stays, ends
// by itself on every platform, and never claims the screen from another button. Tap and LongPress
// give up on a slow press or a second finger.
function watchFingers({ name, listener, wobble, clock }) {
  function report(phase, touches, time) {
    if (phase === 'cancel') return listener.cancel?.();
    const at = clock.now() - Math.max(0, Date.now() - time);
    for (const { id, x, y, absoluteX, absoluteY } of touches) {
      listener[phase]?.({ id, x: absoluteX, y: absoluteY, at }, { x, y });
    }
  }

  const relay = (phase) => (event) => {
    'worklet';
    scheduleOnRN(report, phase, event.changedTouches, touchTime());
  };

  const gesture = Gesture.Pan()
    .withTestId(name)
    .activeOffsetX([-OUT_OF_REACH, OUT_OF_REACH])
    .failOffsetX([-wobble, wobble])
    .failOffsetY([-wobble, wobble])
    .onTouchesDown(relay('down'))
    .onTouchesUp(relay('up'))
    .onTouchesCancelled(relay('cancel'))
    .onFinalize(relay('cancel'));
  return listener.move ? gesture.onTouchesMove(relay('move')) : gesture;
}

/**
 * Returns a gesture. `listener` may have `down`, `move` and `up`, which are given a touch in the
 * window and its point in the view, and `cancel`, which is for all fingers. They are dropped if
 * they stray by more than `wobble`.
 */
export function useFingers(name, listener, wobble = OUT_OF_REACH) {
  const { clock } = useToy();
  // A view can vanish under a finger, as the undo chip does, and never hear it lift.
  useEffect(() => () => listener.cancel?.(), [listener]);
  return useMemo(
    () => watchFingers({ name, listener, wobble, clock }),
    [name, listener, wobble, clock],
  );
}
