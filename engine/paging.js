// Turning the album's pages. The engine alone says where they are, and the carousel follows it, so
// the page in view is always the one that Rake would delete.
//
// At rest, `turning` is null. Otherwise it is { pages, position, isDragged }: the pages as they
// were when they began to move, so that a deletion cannot shift them under a finger, and the place
// among them, in pages, to which they are dragged or sliding.

import { shownIndexOf } from './album';
import { createTimer } from './timer';

export const SLIDE_MS = 200;

// How much of a drag past the first or last page is followed.
const PAST_THE_END = 0.25;

const clamp = (least, value, most) => Math.max(least, Math.min(value, most));

/** Where the carousel is to be, in pages from the first. */
export const positionOf = (state) => state.turning?.position ?? shownIndexOf(state);

export function createPaging({ store, clock }) {
  const slide = createTimer(clock);
  let draggedFrom = null;

  function movingPages() {
    const { turning, pages, shownPageId } = store.getState();
    const moving = turning?.pages ?? pages;
    return { pages: moving, from: draggedFrom ?? moving.findIndex(({ id }) => id === shownPageId) };
  }

  function rest() {
    draggedFrom = null;
    slide.cancel();
    store.setState({ turning: null });
  }

  return {
    rest,

    /** Holds the pages `share` of a page on from where they were: forwards if it is positive. */
    drag(share) {
      const { pages, from } = movingPages();
      if (pages.length === 0) return;
      draggedFrom = from;
      slide.cancel();
      const wanted = from + clamp(-1, share, 1);
      const within = clamp(0, wanted, pages.length - 1);
      const position = within + (wanted - within) * PAST_THE_END;
      store.setState({ turning: { pages, position, isDragged: true } });
    },

    /** Slides to the next page (1), the previous (-1), or back to the one shown (0). */
    turn(direction) {
      const state = store.getState();
      const { pages, from } = movingPages();
      const ahead = pages.filter(
        (page, at) => Math.sign(at - from) === direction && state.pages.includes(page),
      );
      const shownPageId = ahead.at(direction < 0 ? -1 : 0)?.id ?? state.shownPageId;
      const position = pages.findIndex(({ id }) => id === shownPageId);
      if (position < 0) return rest();
      draggedFrom = null;
      store.setState({ shownPageId, turning: { pages, position, isDragged: false } });
      slide.set(SLIDE_MS, rest);
    },
  };
}
