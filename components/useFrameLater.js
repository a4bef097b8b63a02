// Lets costly work wait until the press that called for it has been shown. React's own
// useDeferredValue will not do during a run: each tick starts its render over, and on a slow
// device it may not finish for seconds.

import { useEffect, useState } from 'react';

/** `value`, a frame after it changes. */
export function useFrameLater(value) {
  const [later, setLater] = useState(value);
  useEffect(() => {
    if (value === later) return;
    const frame = requestAnimationFrame(() => setLater(value));
    return () => cancelAnimationFrame(frame);
  }, [value, later]);
  return later;
}
