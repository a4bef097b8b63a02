// A friend's certificate: it shows the lesson and its figure, then shrinks into the friend's badge.

import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Emoji } from '../../../components/art/Emoji';
import { Figure } from '../../../components/art/Figure';
import { BADGE } from '../../../components/art/FriendPicture';
import { labelOf } from '../../../components/labels';
import { FADE_IN, GROW_IN, vanishInto } from '../../../components/motion';
import { common, square } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, radii, useLook, useLookStyles } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { CERTIFICATE_MS } from '../../../engine/school';
import { useFigure } from '../hooks/useFigure';
import { Lesson } from './Lesson';

const FLIGHT_MS = 450;
const WIDEST_IN_TILES = 14;

function Award({ id }) {
  const { reducedMotion } = useLook();
  const styles = useLookStyles(stylesFor);
  const { canvas, spots, size, tileSize } = useLayout();
  const program = useToyState(({ friends }) => friends[id].program);
  const figure = useFigure(id);

  const [padding, borderWidth] = [Math.round(tileSize * 0.3), Math.round(tileSize * 0.16)];
  const around = 2 * (gaps.xs + borderWidth + padding);
  const width = Math.min(canvas.width - around, WIDEST_IN_TILES * tileSize);
  const portrait = Math.min(2.8 * tileSize, width / 3, canvas.height - around - 2.8 * tileSize);
  const badge = {
    x: spots[id].left + size * BADGE.centre - canvas.left,
    y: spots[id].top + size * BADGE.centre - canvas.top,
  };
  const flight = { ms: FLIGHT_MS, afterMs: CERTIFICATE_MS - FLIGHT_MS, reducedMotion };

  return (
    <Animated.View style={[common.absolute, canvas, common.centred, vanishInto(badge, flight)]}>
      <Animated.View
        testID="certificate"
        accessible
        aria-label={`${labelOf(id)} has learned its lesson`}
        style={[
          styles.sheet,
          { padding, borderWidth, gap: padding },
          reducedMotion ? FADE_IN : GROW_IN,
        ]}
      >
        <View style={[styles.heading, { gap: padding }]}>
          <Emoji name={id} size={portrait} />
          <View aria-hidden style={square(portrait)}>
            {figure && <Figure figure={figure} size={portrait} />}
          </View>
          <Emoji name="medal" size={portrait * 0.6} />
        </View>
        <Lesson program={program} width={width} tileSize={tileSize} />
      </Animated.View>
    </Animated.View>
  );
}

export function Certificate() {
  const id = useToyState((state) => state.certificate);
  return id && <Award key={id} id={id} />;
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
    heading: { flexDirection: 'row', alignItems: 'center' },
  });
