// A page's lines, scaled from its vectors.

import { useMemo } from 'react';

import { PlannedSheet } from '../../../components/ink/Lines';
import { usePlannedInk } from '../../../components/ink/usePlannedInk';
import { useViewport } from '../../../components/ink/useViewport';
import { pictureOf } from '../../../engine/album';
import { usePageBox } from '../hooks/usePageBox';

export function PageInk({ page }) {
  const size = usePageBox();
  const { segments, frame } = useMemo(() => pictureOf(page), [page]);
  const viewport = useViewport(size, frame);
  const { blocks } = usePlannedInk(segments, segments.length, viewport);
  return <PlannedSheet blocks={blocks} size={size} scale={viewport.scale} />;
}
