// True in the later part of a hold on Album. The album is built then, unseen, while the child is
// waiting anyway, so that it is there the moment the hold is long enough.

import { useEffect, useState } from 'react';

import { useToy, useToyState } from '../../../context/ToyContext';

// Most taps, which save a page, are over by then.
const BUILD_AFTER_MS = 250;

export function useIsAboutToOpen() {
  const { clock } = useToy();
  const hold = useToyState(({ holding }) => holding.album);
  const [longHold, setLongHold] = useState(null);
  useEffect(() => hold && clock.after(BUILD_AFTER_MS, () => setLongHold(hold)), [clock, hold]);
  return hold === longHold;
}
