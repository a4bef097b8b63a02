import * as fc from 'fast-check';

import { planInk } from '../../components/ink/planInk';
import { likenessOf } from '../support/likeness';
import { drawnBy, linesOf, rosette, scribble } from '../support/pictures';

const VIEW = { width: 680, height: 480 };

// What the canvas may add in its recent layer and its tail.
const FRESH_PATHS = 272;

const plan = (segments, view = VIEW, budget) =>
  planInk(segments, view, budget).map(({ d, colorIndex }) => ({ d, stroke: colorIndex }));
const inOrder = (segments) =>
  segments.map(({ colorIndex, ...ends }) => ({ ...ends, color: colorIndex }));
const likenessTo = (segments, paths) => likenessOf(linesOf(paths), inOrder(segments), VIEW);

function expectWithinBudget(paths) {
  expect(paths.length + FRESH_PATHS).toBeLessThanOrEqual(2000);
  expect(Math.max(...paths.map((path) => linesOf([path]).length))).toBeLessThanOrEqual(512);
}

test('up to 512 segments, every one is kept, in order, even if it cannot be seen', () => {
  const { segments } = drawnBy('128 owl', { owl: '2 step, 6 right, step, 6 right, color, step' });
  const lines = linesOf(plan(segments));
  expect(lines).toEqual(inOrder(segments));
});

test('the rainbow rosette takes 132 paths and looks the same', () => {
  const { segments } = rosette();
  const paths = plan(segments);
  expect(paths).toHaveLength(132);
  expect(likenessTo(segments, paths)).toBeGreaterThan(0.999);
});

test('lines that have left the paper are dropped', () => {
  const { segments } = drawnBy('2000 step');
  expect(linesOf(plan(segments))).toHaveLength(7);
});

test.each([
  ['one colour', Infinity, 0.999],
  ['a colour each step', 1, 0.95],
])(
  'a scribble of 100,000 segments in %s keeps to the budget and its looks',
  (_, colorEvery, least) => {
    const { segments } = scribble(100_000, { colorEvery });
    const paths = plan(segments);
    expectWithinBudget(paths);
    expect(likenessTo(segments, paths)).toBeGreaterThan(least);
  },
);

test('random nests keep to the budget, and 99% of their pixels', () => {
  const lesson = (...callees) =>
    fc
      .array(
        fc.tuple(
          fc.constantFrom(1, 1, 2, 3, 5),
          fc.constantFrom('step', 'step', 'left', 'right', 'color', 'size', ...callees),
        ),
        { minLength: 2, maxLength: 5 },
      )
      .map((presses) => presses.map((press) => press.join(' ')).join(', '));
  fc.assert(
    fc.property(lesson(), lesson('monkey'), (monkey, owl) => {
      const lessons = {
        monkey: `step, color, ${monkey}`,
        owl: `12 monkey, center, ${owl}`,
        mouse: `6 monkey, ${owl}`,
      };
      const { segments } = drawnBy('12 owl, 36 mouse', lessons);
      const paths = plan(segments);
      expectWithinBudget(paths);
      expect(likenessTo(segments, paths)).toBeGreaterThan(0.99);
    }),
    { numRuns: 15 },
  );
});

test('a line retraced in part has its last colour, also among lines merged by colour', () => {
  // Colour 0 comes first in the block, so merging by colour alone would put it underneath.
  const { segments: retraced } = drawnBy('step, color, step, 6 right, 7 color, size, 2 step');
  const aside = ({ x1, x2, ...rest }) => ({ ...rest, x1: x1 / 4 + 200, x2: x2 / 4 + 200 });
  const crowd = scribble(6000, { colorEvery: 1 }).segments.map(aside);
  const lines = linesOf(plan([...retraced, ...crowd]));
  const coloursAt = (y) =>
    lines
      .filter((line) => line.x1 === 0 && line.x2 === 0 && (line.y1 - y) * (line.y2 - y) < 0)
      .map(({ color }) => color);
  expect([-20, -50, -65, -75].map(coloursAt)).toEqual([[0], [1], [0], [0]]);
});

test('a wider view shows what was off the paper', () => {
  expect(linesOf(plan(drawnBy('2000 step').segments, { width: 680, height: 4000 }))).toHaveLength(
    51,
  );
});

test.each([256, 4095])('%i colourful segments keep to a small budget', (length) => {
  const { segments } = scribble(length, { colorEvery: 1 });
  const paths = plan(segments, VIEW, 120);
  expect([paths.length <= 120, likenessTo(segments, paths) > 0.9]).toEqual([true, true]);
});
