// The six buttons that steer the turtle. What a run changes on them comes through shared values.

import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
} from 'react-native-reanimated';

import { ColorPicture, ControlPicture, SizePicture } from '../../../components/art/ControlPicture';
import { hump, steadily } from '../../../components/motion';
import { common, disc } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { INKS, useLook } from '../../../context/LookContext';
import { useToyChange } from '../../../context/ToyContext';
import { isTurtleLost } from '../../../engine/viewport';
import { useToyValue } from '../hooks/useToyValue';
import { BarButton } from './BarButton';
import { RunMarks } from './RunMarks';

const FAINT = 0.22;
const CALL_HOME_MS = 1100;
const FOREVER = -1;

export function TurtleButton({ id, children }) {
  const { size } = useLayout();
  return (
    <BarButton id={id} marks={<RunMarks button={id} />}>
      {children ?? <ControlPicture name={id} size={size} />}
    </BarButton>
  );
}

export function ColorButton() {
  const { size } = useLayout();
  const color = useToyValue(({ spotlight }) => INKS[spotlight.colorIndex].color);
  const paint = useAnimatedStyle(() => ({ backgroundColor: color.get() }));
  return (
    <TurtleButton id="color">
      <ColorPicture size={size} paint={paint} />
    </TurtleButton>
  );
}

export function SizeButton() {
  const { colors } = useLook();
  const { size } = useLayout();
  const isBig = useToyValue(({ spotlight }) => spotlight.stepSize === 'big');
  const big = useAnimatedStyle(() => ({ opacity: isBig.get() ? 1 : FAINT }));
  const small = useAnimatedStyle(() => ({ opacity: isBig.get() ? FAINT : 1 }));
  return (
    <TurtleButton id="size">
      <SizePicture size={size} color={colors.glyph} big={big} small={small} />
    </TurtleButton>
  );
}

/** Center pulses while the turtle is off the canvas, or with reduced motion stays lit. */
export function CenterButton() {
  const { colors, reducedMotion } = useLook();
  const { size } = useLayout();
  const beat = useSharedValue(0);

  useToyChange(
    (state) => state.view === 'drawing' && isTurtleLost(state),
    (isLost) => {
      beat.set(isLost && reducedMotion ? 0.5 : 0);
      if (!isLost || reducedMotion) return;
      beat.set(
        withRepeat(steadily(1, CALL_HOME_MS), FOREVER, false, undefined, ReduceMotion.Never),
      );
    },
  );
  const pulse = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * hump(beat.get())),
    transform: [{ scale: 1 + 0.14 * hump(beat.get()) }],
  }));

  return (
    <TurtleButton id="center">
      <View style={[disc(size), common.centred]}>
        <ControlPicture name="center" size={size} />
        <Animated.View
          testID="center-pulse"
          style={[
            common.overlay,
            disc(size),
            common.centred,
            { backgroundColor: colors.blue },
            pulse,
          ]}
        >
          <ControlPicture name="center" size={size} color={colors.onAccent} />
        </Animated.View>
      </View>
    </TurtleButton>
  );
}
