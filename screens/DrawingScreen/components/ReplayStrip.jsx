// While a tapped friend works, and a little after: its lesson, with the command at work marked.
// Unlike school's, it lies at the bottom, is blue, and is no longer than the lesson.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Emoji } from '../../../components/art/Emoji';
import { FADE_IN } from '../../../components/motion';
import { common } from '../../../components/shapes';
import { useFrameLater } from '../../../components/useFrameLater';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, radii, useLookStyles } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { Lesson } from './Lesson';

const PADDING = gaps.xs / 2;

function Strip({ friend, command }) {
  const styles = useLookStyles(stylesFor);
  const { canvas, tileSize: schoolTileSize } = useLayout();
  const program = useToyState(({ friends }) => friends[friend].program);
  // A long lesson stays where its mark last was.
  const [focus, setFocus] = useState(command);
  if (command && command !== focus) setFocus(command);

  const tileSize = Math.max(30, Math.round(schoolTileSize * 0.85));
  const width = canvas.width - tileSize - 6 * PADDING;
  return (
    <Animated.View
      testID="replay"
      style={[common.absolute, common.ownLayer, styles.strip, FADE_IN]}
    >
      <View style={styles.friend}>
        <Emoji name={friend} size={tileSize} />
      </View>
      <Lesson
        program={program}
        focus={focus}
        marked={command}
        width={width}
        tileSize={tileSize}
        height={canvas.height / 4}
        itemTestID="lesson-item"
      />
    </Animated.View>
  );
}

export function ReplayStrip() {
  const replay = useToyState((state) => state.replay);
  // The strip waits for the tap that called for it to be shown.
  const hasWaited = useFrameLater(replay !== null);
  return replay && hasWaited && <Strip key={replay.friend} {...replay} />;
}

const stylesFor = (colors) =>
  StyleSheet.create({
    strip: {
      left: PADDING,
      bottom: PADDING,
      flexDirection: 'row',
      gap: PADDING,
      paddingTop: gaps.xs,
      paddingHorizontal: PADDING,
      backgroundColor: colors.paperWash,
      borderColor: colors.blue,
      borderWidth: 2,
      borderRadius: radii.md,
    },
    friend: { paddingBottom: gaps.xs },
  });
