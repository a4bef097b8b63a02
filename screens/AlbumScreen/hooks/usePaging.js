// Keeps the carousel and the album agreed on the page shown. The album owns it: the carousel
// starts there, and reports back only while it is being swiped.

import { useState } from 'react';

import { useToy, useToyState } from '../../../context/ToyContext';
import { shownIndexOf } from '../../../engine/album';

export function usePaging() {
  const toy = useToy();
  const pages = useToyState((state) => state.pages);
  const shownIndex = useToyState(shownIndexOf);
  // A deletion that times out in mid-swipe must not shift the pages under the finger.
  const [pagesInHand, setPagesInHand] = useState(null);
  const data = pagesInHand ?? pages;
  const show = (position) => toy.showPage(data[Math.round(position)]?.id);

  return {
    data,
    defaultIndex: shownIndex,
    onScrollStart: () => setPagesInHand(data),
    onProgressChange: (position) => pagesInHand && show(position),
    onSnapToItem: (index) => {
      show(index);
      setPagesInHand(null);
    },
  };
}
