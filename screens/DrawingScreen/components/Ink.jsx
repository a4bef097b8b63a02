// The finished lines, in the layers of inkLayers.js. Any change redraws a whole Svg on a phone, so
// the recent layer and the tail each have their own. All are drawn in one render, so no frame can
// lack a line.

import { memo, useMemo, useState } from 'react';

import { Paths, Sheet } from '../../../components/ink/Sheet';
import { colorRunsOf, lineWidthAt, pathsOf } from '../../../components/ink/paths';
import { PATH_BUDGET, planInk } from '../../../components/ink/planInk';
import { useToyState } from '../../../context/ToyContext';
import { useViewport } from '../hooks/useViewport';
import { inkLayers, LAYER_SEGMENTS } from './inkLayers';

// What the old layer leaves of the budget, at the least.
const SETTLED_PATHS = 120;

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
const rangeOf = (segments, from, to) => ({ segments, from, to, newest: segments[to - 1] });

const Batch = memo(function Batch({ segments, from, to }) {
  return <Paths paths={pathsOf(colorRunsOf(segments.slice(from, to)))} />;
});

/** Lines in batches of a tail's length, so that a layer that grows builds only its new batch. */
const Layer = memo(function Layer({ segments, from, to, size, viewport: { scale } }) {
  if (from === to) return null;
  const length = Math.ceil((to - from) / LAYER_SEGMENTS.tail);
  const starts = Array.from({ length }, (_, batch) => from + batch * LAYER_SEGMENTS.tail);
  const isTail = to - from < LAYER_SEGMENTS.tail;
  const box = isTail ? boxAround(segments.slice(from, to), size, scale) : undefined;
  return (
    <Sheet size={size} scale={scale} box={box}>
      {starts.map((start) => (
        <Batch
          key={start}
          {...rangeOf(segments, start, Math.min(start + LAYER_SEGMENTS.tail, to))}
        />
      ))}
    </Sheet>
  );
});

function usePlan({ segments, from, to, newest }, viewport, budget) {
  return useMemo(
    () => (newest ? planInk(segments.slice(from, to), viewport, budget) : []),
    [segments, from, to, newest, viewport, budget],
  );
}

const PlannedLayers = memo(function PlannedLayers({ segments, from, to, size, viewport }) {
  const old = usePlan(rangeOf(segments, 0, from), viewport, PATH_BUDGET - SETTLED_PATHS);
  const settled = usePlan(rangeOf(segments, from, to), viewport, PATH_BUDGET - old.length);
  if (to === 0) return null;
  return (
    <Sheet size={size} scale={viewport.scale}>
      <Paths paths={old} />
      <Paths paths={settled} />
    </Sheet>
  );
});

export function Ink({ segments, count, inkBox }) {
  const size = useToyState((state) => state.canvasSize);
  const viewport = useViewport(size, inkBox);
  const [earlier, setEarlier] = useState();
  const starts = inkLayers(count, earlier);
  if (starts !== earlier) setEarlier(starts);

  const paper = { size, viewport };
  return (
    <>
      <PlannedLayers {...paper} {...rangeOf(segments, starts.settled, starts.recent)} />
      <Layer {...paper} {...rangeOf(segments, starts.recent, starts.tail)} />
      <Layer {...paper} {...rangeOf(segments, starts.tail, count)} />
    </>
  );
}
