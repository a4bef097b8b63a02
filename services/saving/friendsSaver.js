// Keeps the `friends` key in step with the toy. Storage can hold friends that the toy has not seen,
// because another browser tab wrote them or the first read failed, so every write reads first.

import { FRIEND_IDS, isSameFriend, perFriend, UNTRAINED_FRIENDS } from '../../engine/friends';
import { readFriends, writeFriends } from './records';

const FRIENDS_KEY = 'friends';

export function createFriendsSaver({ toy, storage }) {
  const current = () => toy.store.getState().friends;
  const load = () => storage.load(FRIENDS_KEY);

  let storedText = null; // what storage held when last read or written
  let stored = UNTRAINED_FRIENDS; // the same, as records
  let saved = UNTRAINED_FRIENDS; // the toy's records for those, which differ for a second pupil
  const changedHere = new Set();
  let isReadDue = true;

  const isUnsaved = (id) => current()[id] !== saved[id];

  function takeIn(unseen) {
    const keptIds = [...changedHere].filter(isUnsaved);
    toy.receiveFriends(unseen, keptIds);
    for (const friend of unseen) {
      const { id } = friend;
      stored = { ...stored, [id]: friend };
      saved = { ...saved, [id]: keptIds.includes(id) ? friend : current()[id] };
    }
  }

  async function read() {
    const text = await load().catch(load);
    isReadDue = false;
    if (text === storedText) return;
    storedText = text;
    const unseen = readFriends(text).filter((friend) => !isSameFriend(friend, stored[friend.id]));
    if (unseen.length > 0) takeIn(unseen);
  }

  async function write() {
    const friends = current();
    const records = perFriend((id) => (isUnsaved(id) ? friends[id] : stored[id]));
    const text = writeFriends(records);
    await storage.save(FRIENDS_KEY, text);
    [storedText, stored, saved] = [text, records, friends];
  }

  return {
    readAgain: () => (isReadDue = true),

    /** Hears of each change that the child makes. Such a change outranks what is stored. */
    noteChange(friends, before) {
      for (const id of FRIEND_IDS) if (friends[id] !== before[id]) changedHere.add(id);
    },

    async sync() {
      if (isReadDue || FRIEND_IDS.some(isUnsaved)) await read();
      if (FRIEND_IDS.some(isUnsaved)) await write();
      for (const id of changedHere) if (!isUnsaved(id)) changedHere.delete(id);
    },
  };
}
