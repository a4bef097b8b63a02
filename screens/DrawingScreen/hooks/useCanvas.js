// The canvas's size in points, and its scale in points to the unit.

import { useToyState } from '../../../context/ToyContext';
import { viewportOf } from '../../../engine/viewport';

export function useCanvas() {
  const size = useToyState((state) => state.canvasSize);
  const scale = useToyState(({ canvasSize, inkBox }) => viewportOf(canvasSize, inkBox).scale);
  return { size, scale };
}

/** The box of a view that lies in the middle of the canvas, until a transform moves it. */
export const centredOn = (size, { width, height }) => ({
  width,
  height,
  left: (size.width - width) / 2,
  top: (size.height - height) / 2,
});
