// Turns fingers going down and up into taps and holds, each button by itself.

import { FRIEND_IDS } from './friends';
import { createTimer } from './timer';

// Longer than the usual half second, because a hold can erase a lesson.
const LONG_PRESS_MS = 700;
const ADULT_GATE_MS = 3000;

/** The buttons that can be held, and for how long. All others act on touch-down. */
export const HOLD_MS = {
  ...Object.fromEntries([...FRIEND_IDS, 'rake', 'album'].map((button) => [button, LONG_PRESS_MS])),
  info: ADULT_GATE_MS,
};

const STALL_MS = 100;

export function createPresses({ store, clock, onTap, onHold }) {
  const underway = new Map();

  function publish() {
    store.setState({ held: Object.fromEntries([...underway.keys()].map((key) => [key, true])) });
  }

  // If the app stalled, the finger may have lifted long ago with its event still on the way.
  // Giving that event a moment keeps a tap from erasing a lesson.
  function awaitHold(button, press, delayMs) {
    const dueAt = clock.now() + delayMs;
    press.timer.set(delayMs, () => {
      if (clock.now() - dueAt > STALL_MS && delayMs > STALL_MS) {
        return awaitHold(button, press, STALL_MS);
      }
      press.answered = true;
      onHold(button);
    });
  }

  function cancel(button) {
    underway.get(button)?.timer.cancel();
    if (underway.delete(button)) publish();
  }

  return {
    /** The press ends with no effect. */
    cancel,
    cancelAll: () => [...underway.keys()].forEach(cancel),

    /** A finger lands on the button. */
    down(button) {
      const canHold = button in HOLD_MS;
      if (!underway.has(button)) {
        const press = { since: clock.now(), answered: !canHold, timer: createTimer(clock) };
        underway.set(button, press);
        publish();
        if (canHold) awaitHold(button, press, HOLD_MS[button]);
      }
      if (!canHold) onTap(button);
    },

    /** The last finger leaves the button. */
    up(button) {
      const press = underway.get(button);
      cancel(button);
      if (press && !press.answered) onTap(button, clock.now() - press.since);
    },
  };
}
