// When the turtle stops on a small figure that it has just drawn, those lines show through it.
// Older ones stay underneath, so that a crowded picture cannot hide the turtle.

import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { Paths, Sheet } from '../../../components/ink/Sheet';
import { colorRunsOf, lineWidthAt, pathDataOf, pathsOf } from '../../../components/ink/paths';
import { common, disc, square } from '../../../components/shapes';
import { useLook } from '../../../context/LookContext';
import { useToy, useToyState } from '../../../context/ToyContext';
import { turtleBodyOf } from '../../../engine/viewport';
import { useCanvas } from '../hooks/useCanvas';

const SHOWN_SEGMENTS = 12;

// The turtle hides a figure if it covers a third of the last four lines.
const TESTED_SEGMENTS = 4;
const HIDDEN_SHARE = 1 / 3;
const SAMPLES = [0.1, 0.3, 0.5, 0.7, 0.9];

function hides(body, lines, scale) {
  const points = lines.flatMap(({ x1, y1, x2, y2 }) =>
    SAMPLES.map((share) => [x1 + share * (x2 - x1), y1 + share * (y2 - y1)]),
  );
  const covered = points.filter(
    ([x, y]) => Math.hypot(x * scale - body.x, y * scale - body.y) < body.size / 2,
  );
  return covered.length > HIDDEN_SHARE * points.length;
}

export function InkThroughTurtle() {
  const { store } = useToy();
  const { colors } = useLook();
  const { size, scale } = useCanvas();
  const standing = useToyState(({ busy, turtle }) => !busy && turtle);
  if (!standing) return null;

  const body = turtleBodyOf(store.getState());
  const lines = store.getState().segments.slice(-SHOWN_SEGMENTS);
  if (!hides(body, lines.slice(-TESTED_SEGMENTS), scale)) return null;

  const left = (size.width - body.size) / 2 + body.x;
  const top = (size.height - body.size) / 2 + body.y;
  const porthole = { ...disc(body.size), left, top, overflow: 'hidden' };
  return (
    <View testID="ink-through-turtle" style={[common.absolute, porthole]}>
      <View style={[common.absolute, { left: -left, top: -top }]}>
        <Sheet size={size} scale={scale} box={{ left, top, ...square(body.size) }}>
          <Path
            d={pathDataOf(lines)}
            stroke={colors.paper}
            strokeWidth={1.7 * lineWidthAt(scale)}
          />
          <Paths paths={pathsOf(colorRunsOf(lines))} />
        </Sheet>
      </View>
    </View>
  );
}
