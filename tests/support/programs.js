// Programs and stored records, written briefly.

import { isFriend, perFriend } from '../../engine/friends';

let commandCount = 0;

/** '2 step, right, 12 monkey' as [{ button, repeat }]. */
export function pressesOf(text) {
  return text
    .split(', ')
    .filter(Boolean)
    .map((press) => {
      const [button, repeat = 1] = press.split(' ').reverse();
      return { button, repeat: Number(repeat) };
    });
}

export const programOf = (text) =>
  pressesOf(text).map(({ button, repeat }) => ({
    id: `command-${++commandCount}`,
    ...(isFriend(button) ? { kind: 'call', friend: button } : { kind: button }),
    repeat,
  }));

export const textOf = (program) =>
  program
    .map(({ kind, friend = kind, repeat }) => (repeat > 1 ? `${repeat} ${friend}` : friend))
    .join(', ');

/** Five Friend records by id, from lessons such as { monkey: 'step, right' }. */
export const friendsKnowing = (lessons) =>
  perFriend((id) => ({
    id,
    program: programOf(lessons[id] ?? ''),
    state: lessons[id] ? 'trained' : 'untrained',
    trainedAt: lessons[id] ? 1 : null,
  }));

export function storedFriends(lessons, { pupil } = {}) {
  const friends = friendsKnowing(lessons);
  if (pupil) friends[pupil].state = 'inSchool';
  return { friends: JSON.stringify(Object.values(friends)) };
}

export const SQUARE = 'step, 3 right, step, 3 right, step, 3 right, step, 3 right';
