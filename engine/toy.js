// The whole toy: assembles the parts, and says what each button does in each view.
// `clock` is { now, date, after } and `newId` makes ids. See services/ for the real ones.

import { createAlbum, isAsleep } from './album';
import { HINT, shake, withCues } from './cues';
import { createDeletion } from './deletion';
import { createDrawing } from './drawing';
import { isFriend } from './friends';
import { createPresses } from './presses';
import { createRunner } from './runner';
import { createSchool } from './school';
import { createToyStore } from './state';
import { PRIMITIVES } from './turtle';

// In album view, a Rake press this long was meant as a delete, so it must not clear the drawing.
const ABANDONED_DELETE_MS = 350;

export function createToy({ clock, newId }) {
  const store = createToyStore();
  const runner = createRunner({ store, clock });
  const school = createSchool({ store, clock, newId, runner });
  const drawing = createDrawing({ store, runner, school });
  const album = createAlbum({ store, clock, newId, drawing, school });
  const deletion = createDeletion({ store, clock, album, onTimeout: spoilRakePress });
  const presses = createPresses({ store, clock, onTap: tap, onHold: hold });

  const rules = {
    drawing: {
      tap(button, heldMs) {
        if (PRIMITIVES.includes(button)) return drawing.steer(button);
        if (isFriend(button)) return drawing.call(button);
        if (button === 'dice') return drawing.rollDice();
        if (button === 'rake') return drawing.rake();
        if (button === 'album') return album.save(clock.now() - heldMs);
        if (button === 'info') return { info: HINT };
      },
      hold(button) {
        if (isFriend(button)) return school.toggle(button);
        if (button === 'rake') return shake('rake');
        if (button === 'info') return shift({ view: 'reference' });
        if (button === 'album') {
          album.showNewest();
          shift({ view: 'album' });
        }
      },
    },
    album: {
      tap(button, heldMs) {
        if (button === 'undo') return deletion.undo();
        if (button === 'album') return backToDrawing();
        if (heldMs >= ABANDONED_DELETE_MS) return;
        drawing.rake();
        backToDrawing();
      },
      hold: (button) => (button === 'rake' ? deletion.begin() : backToDrawing()),
    },
    reference: {
      tap: (button) => (button === 'back' ? backToDrawing() : undefined),
      hold: () => {},
    },
  };

  function answer(gesture, button, heldMs) {
    const state = store.getState();
    if (!state.foreground) return;
    const mustWait = !state.loaded && (isFriend(button) || button === 'album');
    if (mustWait || isAsleep(state, button)) return cue(shake(button));
    return cue(rules[state.view][gesture](button, heldMs));
  }

  function cue(refusal) {
    if (refusal) store.setState(({ cues }) => ({ cues: withCues(cues, refusal) }));
    return refusal;
  }

  function tap(button, heldMs = 0) {
    return answer('tap', button, heldMs);
  }

  function hold(button) {
    return answer('hold', button);
  }

  // A hold begun while one page was going must not take the next one with it.
  function spoilRakePress() {
    if (!store.getState().held.rake) return;
    presses.cancel('rake');
    cue(shake('rake'));
  }

  /** Changes the view or the foreground. No press or deletion outlives the scene it began in. */
  function shift(scene) {
    deletion.dismiss();
    presses.cancelAll();
    store.setState(scene);
    const { view, foreground } = store.getState();
    if (view === 'drawing' && foreground) runner.resume();
    else runner.pause();
  }

  function backToDrawing() {
    shift({ view: 'drawing' });
  }

  return {
    store,

    // Fingers, and whole presses. A whole press returns its refusal, if it is refused.
    down: presses.down,
    up: presses.up,
    cancel: presses.cancel,
    tap,
    hold,

    showPage: album.show,
    restorePage(pageId) {
      if (store.getState().view === 'album' && album.restore(pageId)) backToDrawing();
    },

    // News from the device.
    backToDrawing,
    setForeground: (foreground) => shift({ foreground }),
    setPaper: (paper) => store.setState({ paper }),

    // News from storage.
    receiveFriends: school.receive,
    receivePages: album.receive,
    open: (unreadPageCount) => store.setState({ loaded: true, unreadPageCount }),
    setSaveFailed: (saveFailed) => store.setState({ saveFailed }),
  };
}
