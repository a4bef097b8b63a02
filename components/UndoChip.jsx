// The undo chip, the same beside the drawing and in the album. `children` lie over its arrow.

import Animated from 'react-native-reanimated';

import { useLook } from '../context/LookContext';
import { ControlPicture } from './art/ControlPicture';
import { FADE_IN } from './motion';
import { PictureButton } from './PictureButton';

export function UndoChip({ label, size, corner, children }) {
  const { colors } = useLook();
  return (
    <Animated.View style={[{ position: 'absolute', ...corner }, FADE_IN]}>
      <PictureButton
        id="undo"
        label={label}
        size={size}
        tone={{ backgroundColor: colors.onAccent, borderColor: colors.faintOnPaper }}
        marks={children}
      >
        <ControlPicture name="undo" size={size} color={colors.onPaper} />
      </PictureButton>
    </Animated.View>
  );
}
