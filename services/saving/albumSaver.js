// Keeps the album's keys in step with the toy. A page exists if `album:<id>` does, and the `album`
// list only gives the order. One write therefore saves or deletes a page, and a kill before the
// list follows harms nothing.

import { readPage, readPageIds, writePage, writePageIds } from './records';

const LIST_KEY = 'album';
const PAGE_PREFIX = 'album:';

// Pages are read in slices this long, so that presses get through while a big album loads.
const SLICE_MS = 8;

const keyOf = (id) => PAGE_PREFIX + id;

export function createAlbumSaver({ toy, storage, clock }) {
  let listed = [];
  let unlisted = [];
  let order = []; // every page that storage may hold, also those that cannot be read
  let savedList = null; // stays null, and the list untouched, unless the whole order is known
  let isOrderKnown = true;
  const written = new Map(); // the toy's pages, by id: whether the write is known to have landed

  function loseTrackOfOrder(fallback) {
    isOrderKnown = false;
    return fallback;
  }

  async function readPages() {
    const pages = new Map();
    const gone = new Set();
    let sliceEndsAt = 0;
    for (const id of [...listed, ...unlisted]) {
      if (clock.now() >= sliceEndsAt) {
        await new Promise((resolve) => clock.after(0, resolve));
        sliceEndsAt = clock.now() + SLICE_MS;
      }
      const text = await storage
        .load(keyOf(id))
        .catch(() => (unlisted.includes(id) ? loseTrackOfOrder('') : ''));
      const page = readPage(text);
      if (page?.id === id) pages.set(id, page);
      if (text === null) gone.add(id);
    }
    return { pages, gone };
  }

  const removal = (id) => async () => {
    await storage.remove(keyOf(id));
    written.delete(id);
    order = order.filter((other) => other !== id);
  };

  const saving = (page) => async () => {
    if (!written.has(page.id)) order.push(page.id);
    written.set(page.id, false);
    await storage.save(keyOf(page.id), writePage(page));
    written.set(page.id, true);
  };

  async function writeList() {
    const list = writePageIds(order);
    if (savedList === null || savedList === list) return;
    await storage.save(LIST_KEY, list);
    savedList = list;
  }

  return {
    /** Finds out which pages there are, without reading them. Returns how many. */
    async survey() {
      const [list, keys] = await Promise.all([
        storage.load(LIST_KEY).catch(() => loseTrackOfOrder(null)),
        storage.keys().catch(() => loseTrackOfOrder([])),
      ]);
      listed = [...new Set(readPageIds(list))];
      unlisted = keys
        .filter((key) => key.startsWith(PAGE_PREFIX))
        .map((key) => key.slice(PAGE_PREFIX.length))
        .filter((id) => !listed.includes(id));
      return listed.length + unlisted.length;
    },

    async load() {
      const { pages, gone } = await readPages();
      const dateOf = (id) => pages.get(id)?.createdAt ?? 0;
      unlisted.sort((a, b) => dateOf(a) - dateOf(b));
      const storedIds = [...listed, ...unlisted].filter((id) => !gone.has(id));
      order = [...storedIds, ...order];
      if (isOrderKnown) savedList = writePageIds(listed);
      pages.forEach(({ id }) => written.set(id, true));
      toy.receivePages(storedIds.flatMap((id) => pages.get(id) ?? []));
    },

    /** The writes that would bring storage up to date. Removals come first, to make room. */
    chores() {
      const { pages } = toy.store.getState();
      const kept = new Set(pages.map(({ id }) => id));
      return [
        ...[...written.keys()].filter((id) => !kept.has(id)).map(removal),
        ...pages.filter(({ id }) => !written.get(id)).map(saving),
        writeList,
      ];
    },
  };
}
