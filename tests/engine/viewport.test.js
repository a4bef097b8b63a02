import * as fc from 'fast-check';

import { pictureOf } from '../../engine/album';
import { PRIMITIVES } from '../../engine/turtle';
import {
  inkBoxAround,
  isTurtleLost,
  turtleSizeOn,
  USUAL_INK_BOX,
  viewportOf,
} from '../../engine/viewport';
import { flower, pageOf } from '../support/pictures';
import { playground } from '../support/playground';

const SIDEWAYS = { width: 836, height: 290 };
const UPRIGHT = { width: 382, height: 716 };
const TABLET = { width: 900, height: 644 };

const viewportIn = ({ state }) => viewportOf(state.canvasSize, state.inkBox);
const usualScaleOn = (size) => viewportOf(size, USUAL_INK_BOX).scale;

function on(canvasSize, options) {
  const play = playground(options);
  play.setCanvasSize(canvasSize);
  return play;
}

test.each([
  [960, 720, { scale: 1.5, width: 640, height: 480 }],
  [240, 500, { scale: 0.5, width: 480, height: 1000 }],
])('a canvas of %i × %i shows 480 units on its shorter side', (width, height, viewport) => {
  expect(viewportIn(on({ width, height }))).toEqual(viewport);
});

test('nine steps up stay in view when the phone is turned, and turning back or Rake undoes the zoom', () => {
  const play = on(UPRIGHT);
  play.press('6 step, 3 step');
  expect(viewportIn(play).scale).toBe(usualScaleOn(UPRIGHT));
  play.setCanvasSize(SIDEWAYS);
  expect(viewportIn(play).height).toBeCloseTo(2 * (360 + 6));
  play.setCanvasSize(UPRIGHT);
  expect(viewportIn(play).scale).toBe(usualScaleOn(UPRIGHT));
  play.setCanvasSize(SIDEWAYS);
  play.tap('rake');
  expect(viewportIn(play).height).toBeCloseTo(480);
});

test.each([
  ['runs off the side', { x1: 380, y1: 0, x2: 420, y2: 0 }, { width: 800, height: 480 }],
  ['leaves at a slant', { x1: 390, y1: 250, x2: 410, y2: 290 }, { width: 800, height: 552 }],
  ['comes in at a slant', { x1: -410, y1: -290, x2: -390, y2: -250 }, { width: 800, height: 552 }],
  ['leaves by the top', { x1: 300, y1: -290, x2: 340, y2: -310 }, { width: 652, height: 600 }],
  ['misses the corner', { x1: 395, y1: 330, x2: 430, y2: 295 }, USUAL_INK_BOX],
  ['runs along outside', { x1: 0, y1: 310, x2: 40, y2: 310 }, USUAL_INK_BOX],
  ['runs down outside', { x1: -410, y1: 0, x2: -410, y2: 40 }, USUAL_INK_BOX],
])('of a line that %s, only the part in view counts', (_, segment, inkBox) => {
  expect(inkBoxAround([segment], { width: 800, height: 600 })).toEqual(inkBox);
});

test('a circle keeps its size through any number of turns, restores and saves', () => {
  const play = on(SIDEWAYS, { lessons: { owl: 'step, right' } });
  play.press('12 owl');
  for (const size of [UPRIGHT, SIDEWAYS, UPRIGHT, SIDEWAYS]) {
    play.savePage();
    play.setCanvasSize(size);
    play.restorePage(play.pageIds.at(-1));
    expect(viewportIn(play).scale).toBe(usualScaleOn(size));
  }
});

test('a page stored with a swollen ink box shows at its proper size', () => {
  const page = { ...pageOf('p', flower()), canvasW: 15221, canvasH: 6259 };
  expect(pictureOf(page).inkBox).toEqual(USUAL_INK_BOX);
});

test('saves, turns and restores keep the ink in view, and never compound the scale', () => {
  const size = fc.constantFrom(SIDEWAYS, UPRIGHT, TABLET);
  const press = fc.tuple(
    fc.constantFrom(1, 2, 6, 12),
    fc.constantFrom('step', 'step', ...PRIMITIVES),
  );
  const holds = ({ width, height }, { x2, y2 }, slack) =>
    2 * Math.abs(x2) <= width + slack && 2 * Math.abs(y2) <= height + slack;

  fc.assert(
    fc.property(
      size,
      fc.array(press, { maxLength: 20 }),
      fc.array(fc.tuple(size, fc.boolean())),
      (first, presses, turns) => {
        const play = on(first);
        play.press(['step', ...presses.map((one) => one.join(' '))].join(', '));
        const firstView = viewportIn(play);
        expect(firstView.scale).toBeCloseTo(usualScaleOn(first), 9);
        const seen = play.state.segments.filter((segment) => holds(firstView, segment, 0));
        const { inkBox } = play.state;

        for (const [turned, isRestored] of turns) {
          play.savePage();
          play.setCanvasSize(turned);
          if (isRestored) play.restorePage(play.pageIds.at(-1));
          expect(seen.filter((segment) => !holds(viewportIn(play), segment, 1))).toEqual([]);
          expect(play.state.inkBox.width).toBeLessThanOrEqual(inkBox.width);
          expect(play.state.inkBox.height).toBeLessThanOrEqual(inkBox.height);
        }
        play.setCanvasSize(first);
        expect(viewportIn(play).scale).toBeCloseTo(firstView.scale, 9);
      },
    ),
  );
});

describe('the turtle', () => {
  test.each([
    ['5 step', false],
    ['6 step', true],
    ['6 step, 6 right', false],
    ['6 step, size, step, 6 right', false],
    ['6 step, size, 2 step, 6 right', true],
    ['6 right, 6 step', true],
    ['3 left, 6 step, 2 step', false],
    ['3 left, 6 step, 2 step, size, 2 step', false],
    ['3 left, 6 step, 2 step, size, 3 step', true],
    ['3 left, 6 step, 3 step', true],
  ])('after %s is lost: %s', (presses, isLost) => {
    const play = on({ width: 1080, height: 720 });
    play.press(presses);
    expect(isTurtleLost(play.state)).toBe(isLost);
  });

  test('is lost in a corner that holds its middle but under half of it', () => {
    const { state } = on({ width: 480, height: 480 });
    const at = (x, y) => ({ ...state, turtle: { ...state.turtle, x, y } });
    expect([at(235, 0), at(0, -212), at(235, -212), at(900, 900)].map(isTurtleLost)).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  test.each([TABLET, SIDEWAYS])(
    'with small steps is at most two thirds as big, and still seen',
    (size) => {
      expect(turtleSizeOn(size, 'small') / turtleSizeOn(size, 'big')).toBeLessThanOrEqual(2 / 3);
      expect(turtleSizeOn(size, 'small')).toBeGreaterThan(20);
    },
  );
});
