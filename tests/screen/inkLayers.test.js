import * as fc from 'fast-check';

import { inkLayers, LAYER_SEGMENTS } from '../../screens/DrawingScreen/components/inkLayers';

test('the layers cover each segment once and are never full, through growth, jumps and take-backs', () => {
  const change = fc.oneof(
    ...[1, 20, 300, 6000].map((most) => fc.integer({ min: -most, max: 2 * most })),
  );
  fc.assert(
    fc.property(fc.array(change, { maxLength: 100, size: 'max' }), (changes) => {
      let [count, starts] = [0, undefined];
      for (const by of changes) {
        count = Math.max(0, count + by);
        starts = inkLayers(count, starts);
        const { settled, recent, tail } = starts;
        const lengths = {
          old: settled,
          settled: recent - settled,
          recent: tail - recent,
          tail: count - tail,
        };
        const wrong = Object.entries(lengths).filter(
          ([layer, length]) => length < 0 || length >= LAYER_SEGMENTS[layer],
        );
        expect([wrong, inkLayers(count, starts) === starts]).toEqual([[], true]);
      }
    }),
  );
});

/** How often each layer's start moves as the picture goes through some counts. */
function movesOver(counts) {
  const moves = { settled: 0, recent: 0, tail: 0 };
  counts.reduce((earlier, count) => {
    const starts = inkLayers(count, earlier);
    for (const layer in moves) moves[layer] += Number(starts[layer] !== earlier[layer]);
    return starts;
  }, inkLayers(counts[0]));
  return moves;
}

test('step by step, a layer changes only when the one after it is full', () => {
  const counts = Array.from({ length: 8193 }, (_, steps) => 20_000 + steps);
  expect(movesOver(counts)).toEqual({ settled: 2, recent: 32, tail: 512 });
});

test('a hundred take-backs from a settled picture plan it again only once', () => {
  const counts = Array.from({ length: 101 }, (_, taps) => 20_000 - taps);
  expect(movesOver(counts)).toMatchObject({ settled: 1, recent: 1 });
});
