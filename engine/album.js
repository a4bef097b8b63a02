// The album: saving the canvas as a page, and bringing a page back. The state keeps pages with
// their segments packed, so only those being looked at take up room.

import { shake } from './cues';
import { perFriend } from './friends';
import { MAX_PAGES } from './limits';
import { packSegments, unpackSegments } from './packing';
import { createTimer } from './timer';
import { frameOf, viewportOf } from './viewport';

export const FLASH_MS = 400;

/** A packed page as an AlbumPage, with its Segment[]. */
export const unpackPage = (page) => ({ ...page, segments: unpackSegments(page.segments) });

export const shownIndexOf = ({ pages, shownPageId }) =>
  pages.findIndex(({ id }) => id === shownPageId);

/** In album view the buttons that draw are asleep: dimmed, and refusing every press. */
export const isAsleep = ({ view }, button) =>
  view === 'album' && !['rake', 'album', 'undo'].includes(button);

export function createAlbum({ store, clock, newId, drawing, school }) {
  const flash = createTimer(clock);
  let flashEndsAt = -Infinity;

  const find = (pageId) => store.getState().pages.find(({ id }) => id === pageId);

  function showNewest() {
    store.setState(({ pages }) => ({ shownPageId: pages.at(-1)?.id ?? null }));
  }

  function snapshot({ segments, paper, frame, friends, turtle }) {
    const viewport = viewportOf(paper, frame);
    return {
      id: newId(),
      createdAt: clock.date(),
      segments: packSegments(segments),
      canvasW: viewport.width,
      canvasH: viewport.height,
      certificates: perFriend((id) => friends[id].program),
      finalTurtle: turtle,
    };
  }

  return {
    showNewest,

    save(pressedAt) {
      const state = store.getState();
      if (pressedAt < flashEndsAt) return;
      const isFull = state.pages.length + state.unreadPageCount >= MAX_PAGES;
      if (isFull || state.segments.length === 0) return shake('album');
      store.setState({ pages: [...state.pages, snapshot(state)], flashing: true });
      flashEndsAt = clock.now() + FLASH_MS;
      flash.set(FLASH_MS, () => store.setState({ flashing: false }));
    },

    show(pageId) {
      if (find(pageId)) store.setState({ shownPageId: pageId });
    },

    /** Puts a page on the canvas and its certificates on the friends. False if it is gone. */
    restore(pageId) {
      if (!find(pageId)) return false;
      const page = unpackPage(find(pageId));
      drawing.lay({ segments: page.segments, turtle: page.finalTurtle, frame: frameOf(page) });
      school.restore(page);
      return true;
    },

    /** Takes a page out. If it was the one shown, the next takes its place, or else the last. */
    remove(pageId) {
      const state = store.getState();
      const pages = state.pages.filter(({ id }) => id !== pageId);
      const successor = pages[shownIndexOf(state)] ?? pages.at(-1);
      const shownPageId = state.shownPageId === pageId ? successor?.id : state.shownPageId;
      store.setState({ pages, shownPageId: shownPageId ?? null });
    },

    /** Takes in the stored pages, which are older than any saved while they were being read. */
    receive(stored) {
      store.setState(({ pages }) => ({ pages: [...stored, ...pages], unreadPageCount: 0 }));
      showNewest();
    },
  };
}
