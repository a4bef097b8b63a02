// One command of a lesson: the button or friend pressed, with a small dice face if it repeats.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLook, useLookStyles } from '../../context/LookContext';
import { buttonOf } from '../../engine/friends';
import { labelOf } from '../labels';
import { common, disc } from '../shapes';
import { ControlPicture } from './ControlPicture';
import { DiceFace } from './DiceFace';
import { Emoji } from './Emoji';

/** The width that a command takes in a row, in picture sizes. */
export const COMMAND_PITCH = 1.28;

export const CommandPicture = memo(function CommandPicture({ command, size, testID }) {
  const { colors } = useLook();
  const styles = useLookStyles(stylesFor);
  const { kind, friend, repeat } = command;
  const name = labelOf(buttonOf(command));
  const diceSize = size * (repeat > 6 ? 0.66 : 0.56);
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={repeat > 1 ? `${name}, ${repeat} times` : name}
      style={{ width: size * COMMAND_PITCH, height: size * 1.18 }}
    >
      <View style={[disc(size), common.centred, styles.token]}>
        {kind === 'call' ? (
          <Emoji name={friend} size={size * 0.76} />
        ) : (
          <ControlPicture name={kind} size={size} color={colors.onPaper} />
        )}
      </View>
      {repeat > 1 && (
        <View style={[common.absolute, disc(diceSize), common.centred, styles.dice]}>
          <DiceFace count={repeat} size={diceSize * 0.92} />
        </View>
      )}
    </View>
  );
});

const stylesFor = (colors) =>
  StyleSheet.create({
    token: {
      backgroundColor: colors.onAccent,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.faintOnPaper,
    },
    dice: { right: 1, bottom: 0, backgroundColor: colors.amber },
  });
