// The one round button. It sends its presses to the engine and plays the engine's answers.

import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useLook, useLookStyles } from '../../context/LookContext';
import { useToy } from '../../context/ToyContext';
import { HOLD_MS } from '../../engine/presses';
import { Glyph } from '../art/Glyph';
import { assistiveProps } from '../assistive';
import { labelOf } from '../labels';
import { common, disc, square } from '../shapes';
import { HoldRing } from './HoldRing';
import { useButtonMotion } from './useButtonMotion';
import { useFingers } from './useFingers';

// In a browser the gesture hears these keys as a finger, so they must not click as well.
function keepKeyFromClicking(event) {
  if (event.key === 'Enter' || event.key === ' ') event.preventDefault();
}

/**
 * `detail` follows the button's name in its label. `tone` is a style for the disc. `children` are
 * the picture and `marks` lie over its rings. A `covered` button is out of the keyboard's reach.
 */
export function PictureButton(props) {
  const { id, size, style, detail, tone, ringColor, covered, marks, children } = props;
  const toy = useToy();
  const { colors, reducedMotion } = useLook();
  const styles = useLookStyles(stylesFor);
  const gesture = useFingers(id, size);
  const motion = useButtonMotion(id, size);
  const canHold = id in HOLD_MS;
  const actions = {
    activate: () => toy.tap(id),
    ...(canHold && { longpress: () => toy.hold(id) }),
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={id}
        aria-label={detail ? `${labelOf(id)}, ${detail}` : labelOf(id)}
        {...assistiveProps(actions)}
        tabIndex={covered ? -1 : 0}
        onKeyDown={keepKeyFromClicking}
        style={[square(size), common.ownLayer, style, motion.body]}
      >
        <Animated.View testID={`face-${id}`} style={[common.overlay, common.centred, motion.face]}>
          <View style={[common.overlay, disc(size), styles.disc, tone]} />
          <Animated.View
            testID={`halo-${id}`}
            style={[
              common.overlay,
              disc(size),
              styles.halo,
              { borderWidth: size * 0.1 },
              motion.halo,
            ]}
          />
          {canHold && <HoldRing button={id} size={size} color={ringColor ?? colors.green} />}
          <View>{children}</View>
          {marks}
        </Animated.View>
        {reducedMotion && (
          <Animated.View
            testID={`refusal-${id}`}
            style={[common.overlay, disc(size), common.centred, styles.refusal, motion.refusal]}
          >
            <Glyph name="cancel" size={size} color={colors.red} />
          </Animated.View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const stylesFor = (colors) =>
  StyleSheet.create({
    disc: {
      backgroundColor: colors.button,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.hairline,
    },
    refusal: { backgroundColor: colors.paperWash },
    halo: { borderColor: colors.blue },
  });
