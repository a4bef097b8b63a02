// The viewport of a frame on a paper. It keeps its identity while the frame grows within it.

import { useMemo } from 'react';

import { viewportOf } from '../../../engine/viewport';

export function useViewport(size, frame) {
  const { scale, width, height } = viewportOf(size, frame);
  return useMemo(() => ({ scale, width, height }), [scale, width, height]);
}
