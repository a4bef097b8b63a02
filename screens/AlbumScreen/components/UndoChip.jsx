// The chip that keeps a page from being deleted. Its ring runs down with the time left.

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { ControlPicture } from '../../../components/art/ControlPicture';
import { steadily, useEntrance } from '../../../components/motion';
import { PictureButton } from '../../../components/PictureButton';
import { Ring } from '../../../components/Ring';
import { common, square } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, useLook } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { canUndo, UNDO_MS } from '../../../engine/deletion';
import { usePageBox } from '../hooks/usePageBox';

function Chip({ size, isCounting }) {
  const { colors } = useLook();
  const entrance = useEntrance();
  const appearing = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const timeLeft = useSharedValue(1);

  useEffect(() => {
    if (isCounting) timeLeft.set(steadily(0, UNDO_MS));
  }, [isCounting, timeLeft]);

  const countdown = (
    <View style={common.overlay}>
      <Ring testID="undo-ring" fill={timeLeft} size={size} color={colors.red} />
    </View>
  );
  return (
    <Animated.View style={appearing}>
      <PictureButton
        id="undo"
        size={size}
        tone={{ backgroundColor: colors.paper }}
        marks={countdown}
      >
        <ControlPicture name="undo" size={size} color={colors.onPaper} />
      </PictureButton>
    </Animated.View>
  );
}

/**
 * Catches touches at the chip's place, and outlasts the chip by a moment. A second or late tap
 * meant for the chip would otherwise land on a page, and replace the child's drawing and friends.
 * Android passes touches through a bare view, so it takes a gesture to stop them.
 */
function Backstop() {
  const [gesture] = useState(() => Gesture.Tap());
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export function UndoChip() {
  const { canvas, size: buttonSize } = useLayout();
  const page = usePageBox();
  const deletion = useToyState((state) => state.deletion);
  if (!deletion || deletion.phase === 'wiggling') return null;

  const size = buttonSize * 2;
  const top = page.top + Math.max(gaps.sm, page.height * 0.1);
  return (
    <View style={[square(size), { position: 'absolute', top, left: (canvas.width - size) / 2 }]}>
      <Backstop />
      {canUndo(deletion) && <Chip size={size} isCounting={deletion.phase === 'counting'} />}
    </View>
  );
}
