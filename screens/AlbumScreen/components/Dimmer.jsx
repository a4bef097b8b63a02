// The shade over a page that is being deleted. The page under it stays opaque, so that it still
// hides its successor when it is swept away.

import Animated from 'react-native-reanimated';

import { common } from '../../../components/shapes';
import { radii, useLook } from '../../../context/LookContext';

export function Dimmer({ style }) {
  const { colors } = useLook();
  const shade = { backgroundColor: colors.shelf, borderRadius: radii.md };
  return <Animated.View testID="page-shade" style={[common.overlay, shade, style]} />;
}
