// Random things that small hands do, and what must be true whatever they did.

import * as fc from 'fast-check';

import { FRIEND_IDS } from '../../engine/friends';
import { PRIMITIVES } from '../../engine/turtle';

export const BUTTONS = [...PRIMITIVES, ...FRIEND_IDS, 'dice', 'rake', 'album'];

export const WINDOWS = [
  [1366, 1024],
  [1024, 768],
  [768, 1024],
  [844, 390],
  [667, 375],
  [390, 844],
  [320, 568],
].map(([width, height]) => ({ width, height }));

const button = fc.constantFrom(...BUTTONS);
const weighted = (weight, fields) => ({ weight, arbitrary: fc.record(fields) });

export const mash = fc.oneof(
  weighted(14, { press: button, ms: fc.constantFrom(0, 30, 90) }),
  weighted(3, { press: button, ms: fc.constantFrom(400, 750) }),
  weighted(1, { press: fc.constantFrom(...FRIEND_IDS), ms: fc.constant(750) }),
  weighted(1, { rest: button }),
  weighted(1, { resize: fc.constantFrom(...WINDOWS) }),
);

/**
 * Plays one `mash` on hands that have down, up, wait and resize. `resting` holds the buttons that
 * a finger has been left on.
 */
export async function playMash(hands, resting, { press, ms, rest, resize }) {
  if (resize) return hands.resize(resize);
  if (resting.delete(press ?? rest)) return hands.up(press ?? rest);
  await hands.down(press ?? rest);
  if (rest) return resting.add(rest);
  await hands.wait(ms);
  return hands.up(press);
}

/** What is wrong with a list of Friend records. Written apart from the engine's own checks. */
export function faultsIn(friends) {
  const callees = (id) =>
    friends.find((friend) => friend.id === id).program.flatMap(({ friend }) => friend ?? []);
  const loops = (id, path) =>
    path.includes(id) || [...new Set(callees(id))].some((next) => loops(next, [...path, id]));
  const faults = friends.flatMap(({ id, state, program }) => [
    loops(id, []) && `${id} calls itself`,
    state === (program.length > 0 ? 'untrained' : 'trained') && `${id} is wrongly ${state}`,
  ]);
  if (friends.length !== 5) faults.push('not five friends');
  if (friends.filter(({ state }) => state === 'inSchool').length > 1) faults.push('two pupils');
  return faults.filter(Boolean);
}
