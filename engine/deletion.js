// Deleting a page, as a state machine. The page leaves the album only on the way to `swept`.
//
//   wiggling ──► waiting ──────────► counting ──► swept ──► (none)
//    600 ms      finger on Rake        2 s
//                   └───────── undo ───┴────────► spared ─► (none)

import { shake } from './cues';
import { createTimer } from './timer';

export const WIGGLE_MS = 600;
export const UNDO_MS = 2000;
export const PARTING_MS = 500;

export const canUndo = (deletion) => ['waiting', 'counting'].includes(deletion?.phase);
const isPending = (deletion) => deletion?.phase === 'wiggling' || canUndo(deletion);

export function createDeletion({ store, clock, album, onTimeout }) {
  const timer = createTimer(clock);
  const current = () => store.getState().deletion;

  function enter(phase, details) {
    store.setState({ deletion: { ...current(), ...details, phase } });
  }

  function dismiss() {
    timer.cancel();
    store.setState({ deletion: null });
  }

  function countOnceRakeIsFree() {
    if (current()?.phase !== 'waiting' || store.getState().held.rake) return;
    enter('counting');
    timer.set(UNDO_MS, sweep);
  }

  function offerUndo() {
    enter('waiting');
    countOnceRakeIsFree();
  }

  function sweep() {
    const { page } = current();
    enter('swept', { wasShown: store.getState().shownPageId === page.id });
    album.remove(page.id);
    timer.set(PARTING_MS, dismiss);
    onTimeout();
  }

  store.subscribe(({ held }) => held.rake, countOnceRakeIsFree);

  return {
    /** Ends a deletion at any phase. A page that has not been swept is kept. */
    dismiss,

    begin() {
      const { pages, shownPageId, unreadPageCount } = store.getState();
      const page = pages.find(({ id }) => id === shownPageId);
      if (!page || unreadPageCount > 0 || isPending(current())) return shake('rake');
      enter('wiggling', { page, wasShown: true });
      timer.set(WIGGLE_MS, offerUndo);
    },

    undo() {
      if (!canUndo(current())) return;
      enter('spared');
      timer.set(PARTING_MS, dismiss);
    },
  };
}
