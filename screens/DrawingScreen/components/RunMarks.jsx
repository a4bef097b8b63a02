// Marks on a button during a run: a pip round its rim for each pass left in a loop, and a dot
// for each tap that waits its turn.

import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { common, dotsPath, square } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { useLook } from '../../../context/LookContext';
import { useToyChange } from '../../../context/ToyContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const MOST_WAITING_DOTS = 4;
const NOTHING = 'M0 0';

function pipsPath(loop) {
  if (!loop) return NOTHING;
  const radius = Math.min(7, 126 / loop.passes);
  const points = Array.from({ length: loop.passesLeft }, (_, pass) => {
    const angle = (2 * Math.PI * pass) / loop.passes;
    return [50 + (49 - radius) * Math.sin(angle), 50 - (49 - radius) * Math.cos(angle)];
  });
  return dotsPath(points, radius);
}

function waitingPath(taps) {
  if (!taps) return NOTHING;
  const length = Math.min(taps, MOST_WAITING_DOTS);
  return dotsPath(
    Array.from({ length }, (_, tap) => [11, 89 - 20 * tap]),
    9,
  );
}

function Dots({ select, draw, ...pathProps }) {
  const d = useSharedValue(NOTHING);
  const animatedProps = useAnimatedProps(() => ({ d: d.get() }));
  useToyChange(select, (value) => d.set(draw(value)));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

export function RunMarks({ button, canWait }) {
  const { colors } = useLook();
  const { size } = useLayout();
  return (
    <View style={common.overlay}>
      <Svg viewBox="0 0 100 100" {...square(size)}>
        <Dots
          testID={`pips-${button}`}
          select={({ spotlight }) => spotlight.loops[button]}
          draw={pipsPath}
          fill={colors.amber}
          stroke={colors.amberEdge}
          strokeWidth={1.5}
        />
        {canWait && (
          <Dots
            testID={`waiting-${button}`}
            select={({ spotlight }) => spotlight.waiting[button]}
            draw={waitingPath}
            fill={colors.blue}
            stroke={colors.onAccent}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  );
}
