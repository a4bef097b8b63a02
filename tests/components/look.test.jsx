import * as fc from 'fast-check';

import { arrange } from '../../context/arrangement';
import { INKS, PALETTES } from '../../context/LookContext';

function luminanceOf(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...pair) {
  const [darker, lighter] = pair.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))(
  'every ink and all text show plainly in the %s',
  (_, colors) => {
    expect(INKS.filter(({ color }) => contrastOf(color, colors.paper) < 3)).toEqual([]);
    expect(contrastOf(colors.glyph, colors.ground)).toBeGreaterThan(4.5);
    expect(contrastOf(colors.glyph, colors.button)).toBeGreaterThan(4.5);
  },
);

test('in any window, buttons are big enough, apart and on the screen', () => {
  const side = fc.integer({ min: 320, max: 1600 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const { size, spots } = arrange({ width, height }, { left: 0, top: 0, right: 0, bottom: 0 });
      const corners = Object.values(spots);
      const touches = (a, b) => Math.abs(a.left - b.left) < size && Math.abs(a.top - b.top) < size;
      expect(size).toBeGreaterThanOrEqual(Math.min(width, height) >= 600 ? 64 : 44);
      for (const corner of corners) {
        const { left, top } = corner;
        expect(
          Math.min(left, top, width - left - size, height - top - size),
        ).toBeGreaterThanOrEqual(0);
        expect(corners.filter((other) => touches(corner, other))).toHaveLength(1);
      }
    }),
    { numRuns: 500 },
  );
});
