// A ring that fills clockwise from the top, as the shared value `fill` goes from 0 to 1.

import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { square } from './shapes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const THICKNESS = 10;
const RADIUS = 50 - THICKNESS / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const halfTurn = (dy) => `a${RADIUS} ${RADIUS} 0 0 1 0 ${dy}`;
const CIRCLE = `M50 ${50 - RADIUS}${halfTurn(2 * RADIUS)}${halfTurn(-2 * RADIUS)}`;

export function Ring({ fill, size, color, testID }) {
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - fill.get()) }));
  return (
    <Svg viewBox="0 0 100 100" {...square(size)}>
      <AnimatedPath
        testID={testID}
        d={CIRCLE}
        fill="none"
        stroke={color}
        strokeWidth={THICKNESS}
        strokeDasharray={[LENGTH, LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
