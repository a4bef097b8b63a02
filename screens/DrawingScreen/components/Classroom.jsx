// While a friend is in school: a frame round the canvas, and the lesson so far along its top.

import { StyleSheet, View } from 'react-native';

import { COMMAND_PITCH, CommandPicture } from '../../../components/art/CommandPicture';
import { FriendPicture } from '../../../components/art/FriendPicture';
import { Glyph } from '../../../components/art/Glyph';
import { common, disc } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, radii, useLook, useLookStyles } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { pupilOf } from '../../../engine/friends';

function Lesson({ pupil }) {
  const { colors } = useLook();
  const styles = useLookStyles(stylesFor);
  const { canvas, size: buttonSize } = useLayout();
  const size = Math.round(Math.max(32, buttonSize * 0.6));
  const pitch = size * COMMAND_PITCH;
  // The pupil heads the strip, and the info icon keeps the far corner.
  const places = Math.floor((canvas.width - buttonSize - gaps.md - size) / pitch);
  const isCut = pupil.program.length > places;
  const shown = pupil.program.slice(-Math.max(1, isCut ? places - 1 : places));
  return (
    <View style={[common.overlay, styles.frame, { borderWidth: Math.round(buttonSize / 9) }]}>
      <View testID="lesson" style={[styles.strip, { height: size * 1.4 }]}>
        <View style={[disc(size), styles.pupil]}>
          <FriendPicture id={pupil.id} state={pupil.state} size={size} />
        </View>
        {isCut && (
          <View style={[common.centred, { width: pitch }]}>
            <Glyph name="dots-horizontal" size={size * 0.8} color={colors.onPaper} />
          </View>
        )}
        {shown.map((command) => (
          <CommandPicture key={command.id} testID="lesson-item" command={command} size={size} />
        ))}
      </View>
    </View>
  );
}

export function Classroom() {
  const pupil = useToyState(({ friends }) => friends[pupilOf(friends)]);
  return pupil ? <Lesson pupil={pupil} /> : null;
}

const stylesFor = (colors) =>
  StyleSheet.create({
    frame: { borderColor: colors.green, borderRadius: radii.lg },
    strip: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.greenWash },
    pupil: { marginHorizontal: gaps.xs, backgroundColor: colors.green },
  });
