// What the turtle buttons, the dice, the friends and Rake do to the drawing.

import { HINT, shake } from './cues';
import { nextDiceCount } from './dice';
import { isOutOfInk } from './runner';
import { HOME } from './turtle';

export function createDrawing({ store, runner, school }) {
  function setDice(diceCount) {
    store.setState(({ turtle }) => ({ turtle: { ...turtle, diceCount } }));
  }

  function obey(action) {
    const command = { ...action, repeat: store.getState().turtle.diceCount };
    const refusal = school.record(command);
    if (refusal) return refusal;
    if (command.repeat > 1) setDice(1);
    runner.run(command);
  }

  /** Puts a picture on the canvas, in place of the one there and of any run. */
  function lay({ segments, turtle, frame }) {
    store.setState({
      segments,
      segmentCount: segments.length,
      stroke: null,
      frame,
      turtle: { ...turtle, diceCount: 1 },
    });
    runner.stop();
  }

  return {
    lay,

    rollDice: () => setDice(nextDiceCount(store.getState().turtle.diceCount)),

    steer: (kind) => (isOutOfInk(store.getState(), kind) ? shake('rake') : obey({ kind })),

    call(friend) {
      if (store.getState().friends[friend].state === 'untrained') return { [friend]: HINT };
      return obey({ kind: 'call', friend });
    },

    rake: () => lay({ segments: [], turtle: { ...store.getState().turtle, ...HOME }, frame: null }),
  };
}
