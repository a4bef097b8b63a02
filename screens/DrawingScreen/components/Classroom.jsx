// While a friend is in school: a frame round the canvas, and the lesson so far along its top.

import { StyleSheet, View } from 'react-native';

import { FriendPicture } from '../../../components/art/FriendPicture';
import { common, disc } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, radii, useLookStyles } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { pupilOf } from '../../../engine/friends';
import { Lesson } from './Lesson';

// On a canvas narrower than this, the lesson needs the room of the pupil's picture.
const WIDE_PT = 480;

export function Classroom() {
  const styles = useLookStyles(stylesFor);
  const { canvas, size, tileSize } = useLayout();
  const pupil = useToyState(({ friends }) => friends[pupilOf(friends)]);
  if (!pupil) return null;

  // The strip runs between the undo chip and the info icon.
  const showsPupil = canvas.width >= WIDE_PT;
  const start = size + gaps.xs + gaps.xs / 2;
  const width = canvas.width - start - size - (showsPupil ? tileSize + gaps.xs : 0);
  const strip = { paddingLeft: start, paddingTop: gaps.xs + (size - tileSize) / 2 };
  return (
    <View style={[common.overlay, common.ownLayer]}>
      <View testID="lesson" style={[styles.strip, strip, { minHeight: size + gaps.sm }]}>
        {showsPupil && (
          <View style={[disc(tileSize), styles.pupil]}>
            <FriendPicture id={pupil.id} state={pupil.state} size={tileSize} />
          </View>
        )}
        <Lesson
          program={pupil.program}
          focus={pupil.program.at(-1)}
          width={width}
          tileSize={tileSize}
          itemTestID="lesson-item"
        />
      </View>
      <View style={[common.overlay, styles.frame, { borderWidth: Math.round(size / 12) }]} />
    </View>
  );
}

const stylesFor = (colors) =>
  StyleSheet.create({
    frame: { borderColor: colors.green, borderRadius: radii.lg },
    strip: { flexDirection: 'row', gap: gaps.xs, backgroundColor: colors.greenWash },
    pupil: { backgroundColor: colors.green },
  });
