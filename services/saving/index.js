// Loads the toy from storage, then saves it after every change. Writes go one at a time, so they
// land in order, and each round does whatever is unsaved, so a failed write is retried by the next.

import { createAlbumSaver } from './albumSaver';
import { createFriendsSaver } from './friendsSaver';

export async function startSaving({ toy, storage, clock }) {
  const friends = createFriendsSaver({ toy, storage });
  const album = createAlbumSaver({ toy, storage, clock });
  let rounds = Promise.resolve();
  let isRoundWaiting = false;

  async function doRound() {
    isRoundWaiting = false;
    let failed = false;
    for (const chore of [...album.chores(), ...friends.chores()]) {
      await chore().catch(() => (failed = true));
    }
    toy.setSaveFailed(failed);
  }

  function save() {
    if (isRoundWaiting) return;
    isRoundWaiting = true;
    rounds = rounds.then(doRound);
  }

  // Friends that fail to load start untrained, and are read again before they are written.
  const [pageCount] = await Promise.all([album.survey(), friends.load().catch(() => {})]);

  toy.store.subscribe((state, before) => {
    const changed = state.friends !== before.friends || state.pages !== before.pages;
    const retries = state.saveFailed && state.held !== before.held;
    if (changed || retries) save();
  });
  toy.open(pageCount);
  await album.load();
}
