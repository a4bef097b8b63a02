// Everything the screen and storage know of the toy, in one store.

import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { UNTRAINED_FRIENDS } from './friends';
import { spotlightOn } from './spotlight';
import { FRESH_TURTLE } from './turtle';

const freshState = () => ({
  turtle: FRESH_TURTLE,
  // Appended to in place, so a step costs the same on any picture. Watch `segmentCount` for
  // growth; the array itself is replaced only with the whole picture.
  segments: [],
  segmentCount: 0,
  stroke: null, // the newest segment, during the tick in which it is drawn
  paper: { width: 480, height: 480 }, // the canvas, in points
  frame: null, // the units that a restored page needs in view
  busy: false,
  spotlight: spotlightOn([], FRESH_TURTLE),

  friends: UNTRAINED_FRIENDS,
  certificate: null, // the friend that is showing off its certificate

  pages: [], // oldest first
  unreadPageCount: 0, // stored pages that are still being read
  shownPageId: null,
  flashing: false,
  deletion: null,

  view: 'drawing', // or 'album' or 'reference'
  foreground: true,
  held: {},
  cues: {},

  loaded: false,
  saveFailed: false,
});

export const createToyStore = () => createStore(subscribeWithSelector(freshState));
