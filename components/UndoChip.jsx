// The undo chip, the same on the canvas and in the album. Its ring runs down with the time left.

import Animated from 'react-native-reanimated';

import { useLook } from '../context/LookContext';
import { ControlPicture } from './art/ControlPicture';
import { FADE_IN } from './motion';
import { PictureButton } from './PictureButton';
import { Ring } from './Ring';

/** `msLeft` is what remains of `fullMs`, or null while the chip waits. */
export function UndoChip({ label, size, corner, msLeft, fullMs }) {
  const { colors } = useLook();
  const fills = [(msLeft ?? fullMs) / fullMs, 0];
  const countdown = (
    <Ring
      key={msLeft}
      testID="undo-ring"
      fills={fills}
      ms={msLeft}
      size={size}
      color={colors.blue}
    />
  );
  return (
    <Animated.View style={[{ position: 'absolute', ...corner }, FADE_IN]}>
      <PictureButton
        id="undo"
        label={label}
        size={size}
        tone={{ backgroundColor: colors.onAccent, borderColor: colors.faintOnPaper }}
        marks={countdown}
      >
        <ControlPicture name="undo" size={size} color={colors.onPaper} />
      </PictureButton>
    </Animated.View>
  );
}
