// The viewport of an ink box on a paper. It keeps its identity while the ink box grows within it.

import { useMemo } from 'react';

import { viewportOf } from '../../../engine/viewport';

export function useViewport(size, inkBox) {
  const { scale, width, height } = viewportOf(size, inkBox);
  return useMemo(() => ({ scale, width, height }), [scale, width, height]);
}
