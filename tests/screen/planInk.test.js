import * as fc from 'fast-check';

import { planInk } from '../../components/ink/planInk';
import { likenessOf } from '../support/likeness';
import { drawnBy, linesOf, rosette, scribble } from '../support/pictures';

const VIEW = { width: 680, height: 480 };

// What the canvas may add in its recent layer and its tail.
const FRESH_PATHS = 272;

function plan(segments, earlier, view = VIEW) {
  const slices = planInk(segments, view, earlier);
  const stages = [];
  for (;;) {
    const { value, done } = slices.next();
    stages.push(value);
    if (done) return { blocks: value, stages };
  }
}

const pathsIn = (blocks) =>
  blocks
    .flatMap((block) => block?.paths ?? [])
    .map(({ d, colorIndex }) => ({ d, stroke: colorIndex }));
const inOrder = (segments) =>
  segments.map(({ colorIndex, ...ends }) => ({ ...ends, color: colorIndex }));
const likenessTo = (segments, blocks) =>
  likenessOf(linesOf(pathsIn(blocks)), inOrder(segments), VIEW);

function expectWithinBudget(blocks) {
  const paths = pathsIn(blocks);
  expect(paths.length + FRESH_PATHS).toBeLessThanOrEqual(2000);
  expect(Math.max(...paths.map((path) => linesOf([path]).length))).toBeLessThanOrEqual(512);
}

test('up to 512 segments, every one is kept, in order, even if it cannot be seen', () => {
  const { segments } = drawnBy('128 owl', { owl: '2 step, 6 right, step, 6 right, color, step' });
  const lines = linesOf(pathsIn(plan(segments).blocks));
  expect(lines).toEqual(inOrder(segments));
});

test('the rainbow rosette takes 132 paths, in one slice, and looks the same', () => {
  const { segments } = rosette();
  const { blocks, stages } = plan(segments);
  expect([pathsIn(blocks).length, stages.length]).toEqual([132, 1]);
  expect(likenessTo(segments, blocks)).toBeGreaterThan(0.999);
});

test('lines that have left the paper are dropped', () => {
  const { segments } = drawnBy('2000 step');
  expect(linesOf(pathsIn(plan(segments).blocks))).toHaveLength(7);
});

test.each([
  ['one colour', Infinity, 0.999],
  ['a colour each step', 1, 0.95],
])(
  'a scribble of 100,000 segments in %s keeps to the budget and its looks',
  (_, colorEvery, least) => {
    const { segments } = scribble(100_000, { colorEvery });
    const { blocks, stages } = plan(segments);
    expectWithinBudget(blocks);
    expect(likenessTo(segments, blocks)).toBeGreaterThan(least);
    expect(stages.filter(Boolean).length).toBeLessThan(20);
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
      const { blocks } = plan(segments);
      expectWithinBudget(blocks);
      expect(likenessTo(segments, blocks)).toBeGreaterThan(0.99);
    }),
    { numRuns: 15 },
  );
});

test('a line retraced in part has its last colour, also among lines merged by colour', () => {
  // Colour 0 comes first in the block, so merging by colour alone would put it underneath.
  const { segments: retraced } = drawnBy('step, color, step, 6 right, 7 color, size, 2 step');
  const aside = ({ x1, x2, ...rest }) => ({ ...rest, x1: x1 / 4 + 200, x2: x2 / 4 + 200 });
  const crowd = scribble(6000, { colorEvery: 1 }).segments.map(aside);
  const lines = linesOf(pathsIn(plan([...retraced, ...crowd]).blocks));
  const coloursAt = (y) =>
    lines
      .filter((line) => line.x1 === 0 && line.x2 === 0 && (line.y1 - y) * (line.y2 - y) < 0)
      .map(({ color }) => color);
  expect([-20, -50, -65, -75].map(coloursAt)).toEqual([[0], [1], [0], [0]]);
});

describe('a picture that changes', () => {
  const { segments } = scribble(20_480, { colorEvery: 1 });
  const { blocks: earlier, stages } = plan(segments.slice(0, 20_224));

  test('first comes a few paths at a time, and none goes again', () => {
    const counts = stages.map((blocks) => pathsIn(blocks ?? []).length);
    const added = counts.map((count, at) => count - (counts[at - 1] ?? 0));
    expect([added[0], Math.min(...added)]).toEqual([0, 0]);
    expect(Math.max(...added)).toBeLessThan(300);
  });

  test('by growing keeps most of its blocks, and the budget', () => {
    const { blocks } = plan(segments, earlier);
    expect(blocks.filter((block, at) => block !== earlier[at]).length).toBeLessThan(
      blocks.length / 2,
    );
    expectWithinBudget(blocks);
    expect(likenessTo(segments, blocks)).toBeGreaterThan(0.95);
  });

  test('by a take-back shows again what the lost lines covered', () => {
    const { segments: circles } = rosette(48);
    const shorter = circles.slice(0, 600);
    expect(likenessTo(shorter, plan(shorter, plan(circles).blocks).blocks)).toBeGreaterThan(0.999);
  });

  test('by a wider view shows what was off the paper', () => {
    const { segments: walk } = drawnBy('2000 step');
    const { blocks } = plan(walk, plan(walk).blocks, { width: 680, height: 4000 });
    expect(linesOf(pathsIn(blocks))).toHaveLength(51);
  });
});
