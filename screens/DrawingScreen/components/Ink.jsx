// The finished lines. Any change redraws a whole Svg on a phone, so they lie on three: a short
// tail that grows with each step, a recent layer that takes the tail when it is full, and the
// settled layer that takes the recent one. A step then costs the same on any picture.

import { memo } from 'react';
import { View } from 'react-native';

import { Lines, Sheet } from '../../../components/ink/Lines';
import { lineWidthAt } from '../../../components/ink/paths';
import { common } from '../../../components/shapes';
import { useToyState } from '../../../context/ToyContext';
import { useViewport } from '../hooks/useViewport';

export const TAIL_SEGMENTS = 16;
export const RECENT_SEGMENTS = 512;

const GRID_PT = 64;

/** The part of the paper that some segments touch. Android repaints an Svg's whole area. */
function boxAround(segments, paper, scale) {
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
  const [left, width] = span(xs, paper.width);
  const [top, height] = span(ys, paper.height);
  return { left, top, width, height };
}

/** Lines in batches of a fixed size, so that a layer that grows builds only its new batch. */
const Layer = memo(function Layer({ segments, from, to, batch, paper, scale }) {
  if (from === to) return null;
  const starts = Array.from({ length: Math.ceil((to - from) / batch) }, (_, n) => from + n * batch);
  const box =
    to - from < TAIL_SEGMENTS ? boxAround(segments.slice(from, to), paper, scale) : undefined;
  return (
    <Sheet paper={paper} scale={scale} box={box}>
      {starts.map((start) => (
        <Lines key={start} segments={segments} from={start} to={Math.min(start + batch, to)} />
      ))}
    </Sheet>
  );
});

export function Ink() {
  const segments = useToyState((state) => state.segments);
  const count = useToyState(({ segmentCount, stroke }) => segmentCount - (stroke ? 1 : 0));
  const shared = { segments, ...useViewport() };
  const recentFrom = count - (count % RECENT_SEGMENTS);
  const tailFrom = count - (count % TAIL_SEGMENTS);
  return (
    <View testID="ink" style={common.overlay}>
      <Layer {...shared} from={0} to={recentFrom} batch={RECENT_SEGMENTS} />
      <Layer {...shared} from={recentFrom} to={tailFrom} batch={TAIL_SEGMENTS} />
      <Layer {...shared} from={tailFrom} to={count} batch={TAIL_SEGMENTS} />
    </View>
  );
}
