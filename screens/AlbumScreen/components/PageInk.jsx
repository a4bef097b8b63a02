// A page's lines, scaled from its vectors.

import { memo } from 'react';

import { Paths, Sheet } from '../../../components/ink/Sheet';
import { planInk } from '../../../components/ink/planInk';
import { pictureOf } from '../../../engine/album';
import { viewportOf } from '../../../engine/viewport';
import { usePageBox } from '../hooks/usePageBox';

export const PageInk = memo(function PageInk({ page }) {
  const size = usePageBox();
  const { segments, inkBox } = pictureOf(page);
  const viewport = viewportOf(size, inkBox);
  return (
    <Sheet size={size} scale={viewport.scale}>
      <Paths paths={planInk(segments, viewport)} />
    </Sheet>
  );
});
