// The flash of saving a picture: the paper goes white behind a camera, and fades back.

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ControlPicture } from '../../../components/art/ControlPicture';
import { useEntrance } from '../../../components/motion';
import { common } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { useLook } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { FLASH_MS } from '../../../engine/album';

function Flash() {
  const { colors, reducedMotion } = useLook();
  const { size } = useLayout();
  const progress = useEntrance(FLASH_MS);
  const fading = useAnimatedStyle(() => ({ opacity: 1 - progress.get() ** 2 }));
  const glare = !reducedMotion && { backgroundColor: colors.onAccent };
  return (
    <Animated.View testID="flash" style={[common.overlay, common.centred, glare, fading]}>
      <ControlPicture name="album" size={size * 3} color={colors.onPaper} />
    </Animated.View>
  );
}

export function CameraFlash() {
  return useToyState((state) => state.flashing) ? <Flash /> : null;
}
