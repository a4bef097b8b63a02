// Keeps the `friends` key in step with the toy.

import { UNTRAINED_FRIENDS } from '../../engine/friends';
import { readFriends, writeFriends } from './records';

const FRIENDS_KEY = 'friends';

export function createFriendsSaver({ toy, storage }) {
  const current = () => toy.store.getState().friends;
  let saved = UNTRAINED_FRIENDS;
  let wasRead = false;

  return {
    async read() {
      if (wasRead) return;
      const stored = readFriends(await storage.load(FRIENDS_KEY));
      const hasNothingToSave = current() === saved;
      wasRead = true;
      toy.receiveFriends(stored);
      if (hasNothingToSave) saved = current();
    },

    /** Never writes over friends that have not been read. */
    async write() {
      const friends = current();
      if (!wasRead || friends === saved) return;
      await storage.save(FRIENDS_KEY, writeFriends(friends));
      saved = friends;
    },
  };
}
