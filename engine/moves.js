// Expands one press into its primitives, lazily. Each comes with its trail: the calls and loops
// that led to it, outermost first, as { button, passes, passesLeft }.

import { buttonOf } from './friends';
import { MAX_CALL_DEPTH, MAX_REPLAY_PRIMITIVES } from './limits';

/**
 * Looks up a friend's commands at a call depth, less the calls that come to nothing. Dropping
 * those once, here, is what lets millions of empty calls cost no time.
 */
function fruitfulCommands(friends) {
  const known = new Map();
  return function commandsOf(id, depth) {
    if (depth > MAX_CALL_DEPTH) return [];
    const key = `${id} ${depth}`;
    if (!known.has(key)) {
      const bearsFruit = ({ kind, friend }) =>
        kind !== 'call' || commandsOf(friend, depth + 1).length > 0;
      known.set(key, friends[id].program.filter(bearsFruit));
    }
    return known.get(key);
  };
}

function* expand(command, callers, commandsOf) {
  for (let passesLeft = command.repeat; passesLeft > 0; passesLeft--) {
    const trail = [...callers, { button: buttonOf(command), passes: command.repeat, passesLeft }];
    if (command.kind === 'call') {
      for (const inner of commandsOf(command.friend, trail.length)) {
        yield* expand(inner, trail, commandsOf);
      }
    } else {
      yield { kind: command.kind, trail };
    }
  }
}

export function* movesOf(command, friends) {
  let made = 0;
  for (const move of expand(command, [], fruitfulCommands(friends))) {
    yield move;
    if (++made === MAX_REPLAY_PRIMITIVES) return;
  }
}
