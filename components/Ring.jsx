// A ring round a button, filled clockwise from the top.

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { common, square } from './shapes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const THICKNESS = 10;
const RADIUS = 50 - THICKNESS / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const halfTurn = (dy) => `a${RADIUS} ${RADIUS} 0 0 1 0 ${dy}`;
const CIRCLE = `M50 ${50 - RADIUS}${halfTurn(2 * RADIUS)}${halfTurn(-2 * RADIUS)}`;

// The ring tells the time, so it moves with reduced motion too.
const STEADY = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** On appearing, it goes through `fills` (0 to 1) in `ms`. With no `ms` it stays at the first. */
export function Ring({ fills, ms, size, color, testID }) {
  const progress = useSharedValue(0);
  const moments = fills.map((_, at) => at / (fills.length - 1));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - interpolate(progress.get(), moments, fills)),
  }));

  useEffect(() => {
    if (ms > 0) progress.set(withTiming(1, { duration: ms, ...STEADY }));
  }, [progress, ms]);

  return (
    <View style={common.overlay}>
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
    </View>
  );
}
