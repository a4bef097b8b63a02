// One command of a lesson: the button or friend pressed, with its dice beside it if it repeats.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLook, useLookStyles } from '../../context/LookContext';
import { buttonOf } from '../../engine/friends';
import { labelOf } from '../labels';
import { common } from '../shapes';
import { ControlPicture } from './ControlPicture';
import { DiceFace } from './DiceFace';
import { Emoji } from './Emoji';
import { Token } from './Token';

/** A command's width, in tile sizes. Several dice need more room than one. */
export const commandWidthOf = ({ repeat }) => (repeat === 1 ? 1 : repeat <= 6 ? 1.7 : 2.1);

/** The picture of the button that a command presses, to fill a disc of `size`. */
export function PressPicture({ command: { kind, friend }, size }) {
  const { colors } = useLook();
  if (kind === 'call') return <Emoji name={friend} size={size * 0.76} />;
  return <ControlPicture name={kind} size={size} color={colors.onPaper} />;
}

export const CommandPicture = memo(function CommandPicture({ command, size, isMarked, testID }) {
  const { reducedMotion } = useLook();
  const styles = useLookStyles(stylesFor);
  const { repeat } = command;
  const name = labelOf(buttonOf(command));
  const width = size * commandWidthOf(command);
  const pill = { width, height: size, borderRadius: size / 2 };
  const mark = { margin: -size * 0.08, borderRadius: size, borderWidth: size * 0.13 };
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={repeat > 1 ? `${name}, ${repeat} times` : name}
      aria-current={isMarked || undefined}
      style={[
        pill,
        styles.row,
        repeat > 1 && styles.repeated,
        isMarked && !reducedMotion && styles.raised,
      ]}
    >
      <Token button={buttonOf(command)} size={size} />
      {repeat > 1 && (
        <DiceFace
          count={repeat}
          size={repeat > 6 ? size : size * 0.72}
          style={{ marginLeft: repeat > 6 ? 0 : -size * 0.06 }}
        />
      )}
      {isMarked && <View testID="mark" style={[common.overlay, mark, styles.mark]} />}
    </View>
  );
});

const stylesFor = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    repeated: { backgroundColor: colors.amber },
    raised: { transform: [{ scale: 1.15 }] },
    mark: { borderColor: colors.blue },
  });
