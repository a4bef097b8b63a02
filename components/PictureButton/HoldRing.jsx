// The ring that fills while a button is held, and flickers to hint that holding is the way.

import { View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useLook } from '../../context/LookContext';
import { useToyChange } from '../../context/ToyContext';
import { isAsleep } from '../../engine/album';
import { HINT } from '../../engine/cues';
import { HOLD_MS } from '../../engine/presses';
import { hump, steadily, useProgress } from '../motion';
import { Ring } from '../Ring';
import { common } from '../shapes';

const HINT_MS = 900;

export function HoldRing({ button, size, color }) {
  const { reducedMotion } = useLook();
  const held = useSharedValue(0);
  const [hint, playHint] = useProgress(HINT_MS);
  const fill = useDerivedValue(() =>
    Math.max(held.get(), 0.6 * hump(hint.get(), reducedMotion ? 1 : 2)),
  );

  useToyChange(
    (state) => Boolean(state.held[button]) && !isAsleep(state, button),
    (isHeld) => held.set(isHeld ? steadily(1, HOLD_MS[button]) : 0),
  );
  useToyChange(
    ({ cues }) => cues[button],
    ({ kind }) => kind === HINT && playHint(),
  );

  return (
    <View style={common.overlay}>
      <Ring testID={`ring-${button}`} fill={fill} size={size} color={color} />
    </View>
  );
}
