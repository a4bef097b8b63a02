// The picture of a control, the same on its button, in a lesson and in the reference.

import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { INKS, useLook } from '../../context/LookContext';
import { common, disc } from '../shapes';
import { DiceFace } from './DiceFace';
import { DRAWN_ICONS, DrawnIcon } from './DrawnIcon';
import { Glyph } from './Glyph';

const GLYPHS = {
  step: 'arrow-up-bold',
  album: 'camera',
  openAlbum: 'book-open-page-variant',
  info: 'information-outline',
  back: 'arrow-left',
  undo: 'undo-variant',
};

/** A brush in a pot of paint. `paint` is a style with the paint's background colour. */
export function ColorPicture({ size, paint = { backgroundColor: INKS[0].color } }) {
  const { colors } = useLook();
  const rim = { borderWidth: size * 0.04, borderColor: colors.onAccent };
  return (
    <Animated.View testID="paint" style={[disc(size * 0.76), common.centred, rim, paint]}>
      <Glyph name="brush" size={size * 0.46} color={colors.onAccent} />
    </Animated.View>
  );
}

/** A big and a small footprint. `big` and `small` are styles that can fade either. */
export function SizePicture({ size, color, big, small }) {
  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
      <Animated.View testID="big-paw" style={big}>
        <Glyph name="paw" size={size * 0.52} color={color} />
      </Animated.View>
      <Animated.View testID="small-paw" style={[{ marginLeft: -size * 0.03 }, small]}>
        <Glyph name="paw" size={size * 0.28} color={color} />
      </Animated.View>
    </View>
  );
}

/** `size` is that of the round button that the picture is made to fill. */
export function ControlPicture({ name, size, color }) {
  const { colors } = useLook();
  const tint = color ?? colors.glyph;
  if (name === 'color') return <ColorPicture size={size} />;
  if (name === 'size') return <SizePicture size={size} color={tint} />;
  if (name === 'dice') return <DiceFace count={3} size={size * 0.8} />;
  if (name in DRAWN_ICONS) return <DrawnIcon name={name} size={size * 0.8} color={tint} />;
  return <Glyph name={GLYPHS[name]} size={size * (name === 'step' ? 0.8 : 0.62)} color={tint} />;
}
