// How a page takes being deleted: it wiggles, then sinks and dims, and springs back if spared.

import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { hump, quickly, SOFT_SPRING, sway, useProgress } from '../../../components/motion';
import { useLook } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { WIGGLE_MS } from '../../../engine/deletion';

export const DIMMED = 0.55;
export const SUNK = 0.08;

export function useDeletionMotion(pageId) {
  const { reducedMotion } = useLook();
  const phase = useToyState(({ deletion }) => deletion?.page.id === pageId && deletion.phase);
  const isDoomed = ['waiting', 'counting', 'swept'].includes(phase);
  const [wiggle, playWiggle] = useProgress(WIGGLE_MS);
  const doom = useSharedValue(isDoomed ? 1 : 0);

  useEffect(() => {
    if (phase === 'wiggling') playWiggle();
  }, [phase, playWiggle]);

  useEffect(() => {
    doom.set(isDoomed || reducedMotion ? quickly(Number(isDoomed)) : withSpring(0, SOFT_SPRING));
  }, [isDoomed, reducedMotion, doom]);

  return {
    body: useAnimatedStyle(() => ({
      transform: [
        { rotate: `${reducedMotion ? 0 : 3 * sway(wiggle.get(), 3)}deg` },
        { scale: reducedMotion ? 1 : 1 - SUNK * doom.get() },
      ],
    })),
    shade: useAnimatedStyle(() => ({ opacity: DIMMED * Math.max(0, doom.get()) })),
    outline: useAnimatedStyle(() => ({ opacity: Math.min(1, 3 * hump(wiggle.get())) })),
  };
}
