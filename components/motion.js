// The app's few ways of moving. Each effect picks its own calm form for reduced motion, so none
// is left to Reanimated, which would skip it and show nothing.

import { useEffect, useMemo } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const QUICK_MS = 200;

export const SOFT_SPRING = { duration: 400, dampingRatio: 0.55 };

export const quickly = (value) =>
  withTiming(value, { duration: QUICK_MS, reduceMotion: ReduceMotion.Never });

export const steadily = (value, duration) =>
  withTiming(value, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });

/** Rises from 0 to 1 and falls back, `times` times, as progress goes from 0 to 1. */
export function hump(progress, times = 1) {
  'worklet';
  return progress >= 1 ? 0 : Math.abs(Math.sin(progress * times * Math.PI));
}

/** Swings between -1 and 1, `times` times, as progress goes from 0 to 1. */
export function sway(progress, times) {
  'worklet';
  return progress >= 1 ? 0 : Math.sin(progress * times * 2 * Math.PI);
}

/** A progress that rests at 1, and a function that runs it from 0 to 1. */
export function useProgress(duration) {
  const progress = useSharedValue(1);
  return useMemo(() => {
    function play() {
      progress.set(0);
      progress.set(steadily(1, duration));
    }
    return [progress, play];
  }, [progress, duration]);
}

/** A progress that runs from 0 to 1 once, when the component appears. */
export function useEntrance(duration = QUICK_MS) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(steadily(1, duration)), [progress, duration]);
  return progress;
}
