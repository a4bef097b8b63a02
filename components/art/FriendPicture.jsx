// A friend, with its hat while in school and its certificate badge once trained.

import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useLook } from '../../context/LookContext';
import { common, square } from '../shapes';
import { Emoji } from './Emoji';

/** The badge's side, and its centre from the picture's top left corner, in picture sizes. */
export const BADGE = { side: 0.44, centre: 0.82 };

function Badge({ size }) {
  const { colors } = useLook();
  return (
    <Svg viewBox="0 0 40 40" {...square(size)}>
      <Rect x={2} y={6} width={36} height={26} rx={4} fill={colors.amberEdge} />
      <Rect x={4} y={8} width={32} height={22} rx={2.5} fill={colors.paper} />
      <Path d="M9 14H31M9 20H17" stroke={colors.faintOnPaper} strokeWidth={2.5} />
      <Path d="M22 28L20 39L27 35.5L34 39L32 28Z" fill={colors.red} />
      <Circle cx={27} cy={26} r={7} fill={colors.amber} stroke={colors.amberEdge} />
    </Svg>
  );
}

export function FriendPicture({ id, state, size }) {
  const badgeAt = size * (BADGE.centre - BADGE.side / 2);
  return (
    <View style={[square(size), common.centred]}>
      <Emoji name={id} size={size * 0.72} />
      {state === 'inSchool' && (
        <View testID="hat" style={[common.absolute, { top: -size * 0.2, left: size * 0.16 }]}>
          <Emoji name="hat" size={size * 0.68} />
        </View>
      )}
      {state === 'trained' && (
        <View testID="badge" style={[common.absolute, { top: badgeAt, left: badgeAt }]}>
          <Badge size={size * BADGE.side} />
        </View>
      )}
    </View>
  );
}
