// The canvas in points, and how it maps to units.

import { useLayout } from '../../../context/LayoutContext';
import { useToyState } from '../../../context/ToyContext';
import { viewportOf } from '../../../engine/viewport';

export function useViewport() {
  const { canvas: paper } = useLayout();
  const frame = useToyState((state) => state.frame);
  return { paper, scale: viewportOf(paper, frame).scale };
}
