import * as fc from 'fast-check';

import { dotRow } from '../../screens/AlbumScreen/components/dotRow';

test.each([
  [1, [0]],
  [4, [-1.5, -0.5, 0.5, 1.5]],
])('%i pages that fit each have a dot, which stays where it is', (count, offsets) => {
  for (let index = 0; index < count; index++) {
    expect(dotRow({ count, index, spaces: 9 })).toEqual(
      offsets.map((offset, page) => ({ page, offset, meansMore: false })),
    );
  }
});

test('in any album, the next page’s bright dot lies further on, within the row', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 200 }),
      fc.integer({ min: 9, max: 40 }),
      fc.nat(),
      (count, spaces, some) => {
        const brightAt = (index) =>
          dotRow({ count, index, spaces }).find(({ page }) => page === index).offset;
        const index = some % (count - 1);
        expect(brightAt(index + 1)).toBeGreaterThan(brightAt(index));
        expect(brightAt(count - 1) - brightAt(0)).toBe(Math.min(count, spaces) - 1);
      },
    ),
  );
});

test.each([
  [0, [8]],
  [25, [21, 29]],
  [50, [42]],
])('on page %i of a long album, the dots %j mean more', (index, pages) => {
  const dots = dotRow({ count: 51, index, spaces: 9 });
  expect(dots.filter(({ meansMore }) => meansMore).map(({ page }) => page)).toEqual(pages);
});
