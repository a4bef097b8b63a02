// Carries the turtle from one pose to the next over a tick.

import { useLayoutEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useProgress } from '../../../components/motion';
import { TICK_MS } from '../../../engine/runner';

const shortestTurn = (fromDeg, toDeg) => ((toDeg - fromDeg + 540) % 360) - 180;

/**
 * Returns `glide`, the move under way as a start and a change, and its `progress`. They are set
 * after React has committed, so the growing line moves on together with the ink that replaces it.
 */
export function useGlide({ x, y, headingDeg }, stroke) {
  const [progress, play] = useProgress(TICK_MS);
  const glide = useSharedValue({ x, y, headingDeg, dx: 0, dy: 0, turn: 0 });
  const last = useRef({ x, y, headingDeg });

  useLayoutEffect(() => {
    const from = stroke ? { x: stroke.x1, y: stroke.y1, headingDeg } : last.current;
    const turn = shortestTurn(from.headingDeg, headingDeg);
    const change = { dx: x - from.x, dy: y - from.y, turn };
    last.current = { x, y, headingDeg };
    if (Object.values(change).every((amount) => amount === 0)) return;
    glide.set({ ...from, ...change });
    play();
  }, [x, y, headingDeg, stroke, glide, play]);

  return { glide, progress };
}
