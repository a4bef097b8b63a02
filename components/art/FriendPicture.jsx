// A friend, with its hat while in school and its certificate badge once trained.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLook, useLookStyles } from '../../context/LookContext';
import { common, square } from '../shapes';
import { Emoji } from './Emoji';
import { Figure } from './Figure';

/** The badge's side, and its centre from the picture's top left corner, in picture sizes. */
export const BADGE = { side: 0.6, centre: 0.71 };

function Badge({ figure, size }) {
  const { colors } = useLook();
  const styles = useLookStyles(stylesFor);
  const side = Math.round(size * BADGE.side);
  const corner = size * BADGE.centre - side / 2;
  const sheet = { left: corner, top: corner, borderRadius: side * 0.12, borderWidth: side * 0.04 };
  const seal = { left: -side * 0.24, bottom: -side * 0.03 };
  return (
    <View
      testID="badge"
      style={[common.absolute, square(side), common.centred, styles.sheet, sheet]}
    >
      {figure && <Figure figure={figure} size={side * 0.9} />}
      <View style={[common.absolute, seal]}>
        <Svg viewBox="0 0 16 22" width={side * 0.29} height={side * 0.4}>
          <Path d="M3.5 11L2 22L8 18.5L14 22L12.5 11Z" fill={colors.red} />
          <Circle cx={8} cy={8} r={7} fill={colors.amber} stroke={colors.amberEdge} />
        </Svg>
      </View>
    </View>
  );
}

/** The school hat, placed for a friend's picture of `size`. */
export function Hat({ size, testID }) {
  return (
    <View testID={testID} style={[common.absolute, { top: -size * 0.06, left: size * 0.16 }]}>
      <Emoji name="hat" size={size * 0.68} />
    </View>
  );
}

export const FriendPicture = memo(function FriendPicture({ id, state, figure, size }) {
  // A trained friend leans aside to hold up its certificate, and a pupil ducks under its hat.
  const aside = {
    trained: { marginRight: size * 0.36, marginBottom: size * 0.39 },
    inSchool: { marginTop: size * 0.22 },
  }[state];
  return (
    <View style={[square(size), common.centred]}>
      <View style={aside}>
        <Emoji name={id} size={size * (aside ? 0.62 : 0.72)} />
      </View>
      {state === 'inSchool' && <Hat testID="hat" size={size} />}
      {state === 'trained' && <Badge figure={figure} size={size} />}
    </View>
  );
});

const stylesFor = (colors) =>
  StyleSheet.create({
    sheet: { backgroundColor: colors.paper, borderColor: colors.amberEdge },
  });
