// Runs the plan for a picture: its first slice before the next frame, and then one a frame.

import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { useFrameLater } from '../useFrameLater';
import { planInk } from './planInk';

const NOTHING = { blocks: [], count: 0, isWhole: true };

/**
 * The `blocks` for the first `wanted` segments, in a `view` that keeps its identity while it stays
 * the same. Until a new plan has something to show, the last one's blocks and `count` come back.
 */
export function usePlannedInk(segments, wanted, view) {
  // New lines wait until the press that drew them has been shown.
  const count = Math.min(wanted, useFrameLater(wanted));
  const [ink, setInk] = useState(NOTHING);
  const earlierBlocks = useEffectEvent(() => ink.blocks);
  // The array changes in place, but no two pictures end in the same segment object.
  const newest = segments[count - 1];

  useLayoutEffect(() => {
    const plan = planInk(segments.slice(0, count), view, earlierBlocks());
    let frame;
    function doSlice() {
      const { value: blocks, done } = plan.next();
      setInk((last) => ({ ...last, ...(blocks && { blocks, count }), isWhole: done }));
      if (!done) frame = requestAnimationFrame(doSlice);
    }
    doSlice();
    return () => cancelAnimationFrame(frame);
  }, [segments, count, newest, view]);

  return { ...ink, isWhole: ink.isWhole && ink.count === wanted };
}
