// Where a page lies in the album, leaving room below for the dots.

import { useMemo } from 'react';

import { gaps } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';

export function usePageBox() {
  const canvas = useToyState((state) => state.canvasSize);
  return useMemo(() => {
    const margin = Math.min(canvas.width, canvas.height) > 450 ? gaps.lg : gaps.sm;
    const foot = margin + gaps.md;
    const [width, height] = [canvas.width - 2 * margin, canvas.height - margin - foot];
    return { left: margin, top: margin, width, height: Math.max(height, 1) };
  }, [canvas]);
}
