// A dot for each tap on a friend that waits its turn, in the corner between its face and its badge.

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { common, dotsPath, square } from '../../../components/shapes';
import { useLook } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';

const PLACES = [
  [76, 9],
  [92, 9],
  [92, 25],
  [76, 25],
];

export function WaitingDots({ id, size }) {
  const { colors } = useLook();
  const taps = useToyState(({ spotlight }) => spotlight.waiting[id]);
  if (!taps) return null;
  return (
    <View style={common.overlay}>
      <Svg viewBox="0 0 100 100" {...square(size)}>
        <Path
          testID={`waiting-${id}`}
          d={dotsPath(PLACES.slice(0, taps), 7)}
          fill={colors.blue}
          stroke={colors.ground}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
