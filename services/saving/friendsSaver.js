// Keeps the `friends` key in step with the toy.

import { readFriends, writeFriends } from './records';

const FRIENDS_KEY = 'friends';

export function createFriendsSaver({ toy, storage }) {
  const current = () => toy.store.getState().friends;
  let saved = current();
  let wasRead = false;

  async function load() {
    const stored = readFriends(await storage.load(FRIENDS_KEY));
    const wasInStep = saved === current();
    wasRead = true;
    toy.receiveFriends(stored);
    if (wasInStep) saved = current();
  }

  async function write() {
    // Writing over friends that were never read would lose them.
    if (!wasRead) await load();
    const friends = current();
    await storage.save(FRIENDS_KEY, writeFriends(friends));
    saved = friends;
  }

  return {
    load,

    /** The writes that would bring storage up to date. */
    chores: () => (saved === current() ? [] : [write]),
  };
}
