// A browser reads the markup itself, far faster than React can build it element by element.

import { memo } from 'react';

export const Art = memo(function Art({ markup, side = 100, size, color }) {
  return (
    <svg
      viewBox={`0 0 ${side} ${side}`}
      width={size}
      height={size}
      color={color}
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
});
