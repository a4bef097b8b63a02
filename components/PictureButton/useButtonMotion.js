// How a button moves: under a finger, on a cue from the engine, and while it is at work.

import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useLook } from '../../context/LookContext';
import { useToyChange } from '../../context/ToyContext';
import { isAsleep } from '../../engine/album';
import { BECKON, PULSE, SHAKE } from '../../engine/cues';
import { hump, quickly, SOFT_SPRING, sway, useProgress } from '../motion';

const SHAKE_MS = 480;
const STILL_SHAKE_MS = 900;
const PULSE_MS = 360;
const BECKON_MS = 1100;
const ASLEEP_OPACITY = 0.3;
const GLOWS = { working: 1, calling: 0.4 };

export function useButtonMotion(button, size) {
  const { reducedMotion } = useLook();
  const pressed = useSharedValue(0);
  const glow = useSharedValue(0);
  const opacity = useSharedValue(1);
  const [shake, playShake] = useProgress(reducedMotion ? STILL_SHAKE_MS : SHAKE_MS);
  const [pulse, playPulse] = useProgress(PULSE_MS);
  const [beckon, playBeckon] = useProgress(BECKON_MS);

  useToyChange(
    ({ held }) => held[button],
    (isHeld) => pressed.set(isHeld ? 1 : reducedMotion ? quickly(0) : withSpring(0, SOFT_SPRING)),
  );
  useToyChange(
    ({ spotlight }) => spotlight.roles[button],
    (role) => glow.set(quickly(GLOWS[role] ?? 0)),
  );
  useToyChange(
    (state) => isAsleep(state, button),
    (asleep) => opacity.set(quickly(asleep ? ASLEEP_OPACITY : 1)),
  );
  useToyChange(
    ({ cues }) => cues[button],
    ({ kind }) => ({ [SHAKE]: playShake, [PULSE]: playPulse, [BECKON]: playBeckon })[kind]?.(),
  );

  return {
    body: useAnimatedStyle(() => ({
      transform: [{ translateX: reducedMotion ? 0 : size * 0.13 * sway(shake.get(), 3) }],
    })),
    face: useAnimatedStyle(() => {
      if (reducedMotion) return { opacity: opacity.get() * (1 - 0.4 * pressed.get()) };
      const swell = 0.1 * glow.get() + 0.1 * hump(pulse.get()) + 0.25 * hump(beckon.get(), 2);
      return { opacity: opacity.get(), transform: [{ scale: 1 + swell - 0.12 * pressed.get() }] };
    }),
    halo: useAnimatedStyle(() => ({
      opacity: Math.max(glow.get(), hump(pulse.get()), hump(beckon.get(), reducedMotion ? 1 : 2)),
    })),
    refusal: useAnimatedStyle(() => ({ opacity: Math.min(1, 3 * hump(shake.get())) })),
  };
}
