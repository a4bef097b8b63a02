// A friend's certificate: it shows what was learned, then shrinks into the friend's badge.

import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { COMMAND_PITCH, CommandPicture } from '../../../components/art/CommandPicture';
import { Emoji } from '../../../components/art/Emoji';
import { BADGE } from '../../../components/art/FriendPicture';
import { Glyph } from '../../../components/art/Glyph';
import { labelOf } from '../../../components/labels';
import { useEntrance } from '../../../components/motion';
import { common } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { radii, useLook, useLookStyles } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { CERTIFICATE_MS } from '../../../engine/school';

const COLUMNS = 6;
const PLACES = 2 * COLUMNS;

// The ceremony, as fractions of its length: appear, settle, stay, leave.
const MOMENTS = [0, 0.07, 0.12, 0.78, 0.97];

function useCeremony(id, width) {
  const { reducedMotion } = useLook();
  const { canvas, spots, size } = useLayout();
  const progress = useEntrance(CERTIFICATE_MS);
  const toBadgeX = spots[id].left + size * BADGE.centre - (canvas.left + canvas.width / 2);
  const toBadgeY = spots[id].top + size * BADGE.centre - (canvas.top + canvas.height / 2);
  const badgeScale = (size * BADGE.side) / width;

  return useAnimatedStyle(() => {
    const through = (values) => interpolate(progress.get(), MOMENTS, values, 'clamp');
    if (reducedMotion) return { opacity: through([0, 1, 1, 1, 0]) };
    const flown = through([0, 0, 0, 0, 1]) ** 2;
    return {
      opacity: through([0, 1, 1, 1, 1]),
      transform: [
        { translateX: toBadgeX * flown },
        { translateY: toBadgeY * flown },
        { scale: through([0.85, 1.04, 1, 1, badgeScale]) },
      ],
    };
  });
}

function Award({ friend }) {
  const { colors } = useLook();
  const styles = useLookStyles(stylesFor);
  const { canvas, size: buttonSize } = useLayout();
  const size = Math.round(Math.max(32, buttonSize * 0.6));
  const rowWidth = Math.ceil(size * COMMAND_PITCH) * COLUMNS;
  const padding = size * 0.5;
  const ceremony = useCeremony(friend.id, rowWidth + 2 * padding);
  const isCut = friend.program.length > PLACES;
  const shown = friend.program.slice(0, isCut ? PLACES - 1 : PLACES);

  return (
    <View style={[common.absolute, canvas, common.centred]}>
      <Animated.View
        testID="certificate"
        accessible
        aria-label={`${labelOf(friend.id)} has learned its lesson`}
        style={[styles.sheet, { padding, borderWidth: size * 0.18 }, ceremony]}
      >
        <Emoji name={friend.id} size={size * 2.4} />
        <View style={[styles.commands, { width: rowWidth, marginTop: padding / 2 }]}>
          {shown.map((command) => (
            <CommandPicture key={command.id} command={command} size={size} />
          ))}
          {isCut && <Glyph name="dots-horizontal" size={size} color={colors.onPaper} />}
        </View>
        <View style={[common.absolute, { right: padding / 2, top: padding / 2 }]}>
          <Emoji name="medal" size={size * 1.6} />
        </View>
      </Animated.View>
    </View>
  );
}

export function Certificate() {
  const friend = useToyState((state) => state.certificate);
  return friend && <Award key={`${friend.id} ${friend.trainedAt}`} friend={friend} />;
}

const stylesFor = (colors) =>
  StyleSheet.create({
    sheet: {
      alignItems: 'center',
      backgroundColor: colors.paper,
      borderColor: colors.amber,
      borderRadius: radii.lg,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    commands: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  });
