// Marks on a button during a run: a pip round its rim for each pass left in a loop, and a dot
// for each tap that waits its turn.

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { common, dotsPath, square } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { useLook } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';

const MOST_WAITING_DOTS = 4;

function pipsPath(passes, passesLeft) {
  const radius = Math.min(7, 126 / passes);
  const points = Array.from({ length: passesLeft }, (_, pass) => {
    const angle = (2 * Math.PI * pass) / passes;
    return [50 + (49 - radius) * Math.sin(angle), 50 - (49 - radius) * Math.cos(angle)];
  });
  return dotsPath(points, radius);
}

function waitingPath(taps) {
  const length = Math.min(taps, MOST_WAITING_DOTS);
  return dotsPath(
    Array.from({ length }, (_, tap) => [11, 89 - 20 * tap]),
    9,
  );
}

export function RunMarks({ button }) {
  const { colors } = useLook();
  const { size } = useLayout();
  const passes = useToyState(({ spotlight }) => spotlight.loops[button]?.passes);
  const passesLeft = useToyState(({ spotlight }) => spotlight.loops[button]?.passesLeft);
  const waiting = useToyState(({ spotlight }) => spotlight.waiting[button]);
  if (!passes && !waiting) return null;
  return (
    <View style={common.overlay}>
      <Svg viewBox="0 0 100 100" {...square(size)}>
        {passes && (
          <Path
            testID={`pips-${button}`}
            d={pipsPath(passes, passesLeft)}
            fill={colors.amber}
            stroke={colors.amberEdge}
            strokeWidth={1.5}
          />
        )}
        {waiting && (
          <Path
            testID={`waiting-${button}`}
            d={waitingPath(waiting)}
            fill={colors.blue}
            stroke={colors.onAccent}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  );
}
