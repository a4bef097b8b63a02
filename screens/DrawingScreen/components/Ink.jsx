// The finished lines. Any change redraws a whole Svg on a phone, so they lie on three: a short
// tail that grows with each step, a recent layer that takes the tail when it is full, and the
// settled layer that takes the recent one. A step then costs the same on any picture.

import { memo, useEffect, useState } from 'react';

import { Paths, PlannedSheet, Sheet } from '../../../components/ink/Lines';
import { colorRunsOf, lineWidthAt, pathsOf } from '../../../components/ink/paths';
import { usePlannedInk } from '../../../components/ink/usePlannedInk';
import { useViewport } from '../../../components/ink/useViewport';
import { useToyState } from '../../../context/ToyContext';

export const TAIL_SEGMENTS = 16;
export const RECENT_SEGMENTS = 256;

const GRID_PT = 64;

/** The part of the paper that some segments touch. Android repaints an Svg's whole area. */
function boxAround(segments, size, scale) {
  const span = (values, extent) => {
    const toPoints = (units) => extent / 2 + units * scale;
    const margin = lineWidthAt(scale);
    const start = Math.floor(toPoints(Math.min(...values) - margin) / GRID_PT) * GRID_PT;
    const end = Math.ceil(toPoints(Math.max(...values) + margin) / GRID_PT) * GRID_PT;
    const from = Math.min(Math.max(start, 0), extent - 1);
    return [from, Math.max(Math.min(end, extent) - from, 1)];
  };
  const xs = segments.flatMap(({ x1, x2 }) => [x1, x2]);
  const ys = segments.flatMap(({ y1, y2 }) => [y1, y2]);
  const [left, width] = span(xs, size.width);
  const [top, height] = span(ys, size.height);
  return { left, top, width, height };
}

// The array changes in place, so these are also given their `newest` segment, for `memo` to compare.
const stretchOf = (segments, from, to) => ({ segments, from, to, newest: segments[to - 1] });

const Batch = memo(function Batch({ segments, from, to }) {
  return <Paths paths={pathsOf(colorRunsOf(segments.slice(from, to)))} />;
});

/** Lines in batches of a tail's length, so that a layer that grows builds only its new batch. */
const Layer = memo(function Layer({ segments, from, to, size, scale }) {
  if (from === to) return null;
  const length = Math.ceil((to - from) / TAIL_SEGMENTS);
  const starts = Array.from({ length }, (_, batch) => from + batch * TAIL_SEGMENTS);
  const isTail = to - from < TAIL_SEGMENTS;
  const box = isTail ? boxAround(segments.slice(from, to), size, scale) : undefined;
  return (
    <Sheet size={size} scale={scale} box={box}>
      {starts.map((start) => (
        <Batch key={start} {...stretchOf(segments, start, Math.min(start + TAIL_SEGMENTS, to))} />
      ))}
    </Sheet>
  );
});

/** `onUnfinished` hears whether a big picture is still being laid on the paper. */
export function Ink({ segments, count, frame, onUnfinished }) {
  const size = useToyState((state) => state.canvasSize);
  const viewport = useViewport(size, frame);
  // Lines that arrive all at once, from a page or a completed run, are settled all at once.
  const [arrived, setArrived] = useState(count);
  const toSettle = Math.max(count - (count % RECENT_SEGMENTS), arrived <= count ? arrived : 0);
  const settled = usePlannedInk(segments, toSettle, viewport);
  if (count - Math.max(arrived, settled.count) > 2 * RECENT_SEGMENTS) setArrived(count);
  useEffect(() => onUnfinished?.(!settled.isWhole), [onUnfinished, settled.isWhole]);

  // The recent layer keeps its lines until the settled one shows them.
  const behind = toSettle - settled.count;
  const isHandingOver = toSettle !== arrived && behind > 0 && behind <= RECENT_SEGMENTS;
  const recentFrom = isHandingOver ? settled.count : toSettle;
  const tailFrom = count - ((count - recentFrom) % TAIL_SEGMENTS);
  const paper = { size, scale: viewport.scale };
  return (
    <>
      <PlannedSheet {...paper} blocks={settled.blocks} />
      <Layer {...paper} {...stretchOf(segments, recentFrom, tailFrom)} />
      <Layer {...paper} {...stretchOf(segments, tailFrom, count)} />
    </>
  );
}
