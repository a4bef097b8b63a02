// The product's twelve acceptance checks, by real touch.

import { headingOf, joins, lengthOf, pagesOf, storedAlbum } from '../support/pictures';
import { SQUARE, storedFriends } from '../support/programs';
import { expect, test } from './support';

const FOUR_TURNS = Array(4).fill('step, right').join(', ');

async function expectTurtleAtHome(child) {
  const offset = async () => {
    const [turtle, canvas] = [await child.centreOf('turtle'), await child.centreOf('canvas')];
    return Math.hypot(turtle.x - canvas.x, turtle.y - canvas.y);
  };
  await expect.poll(offset).toBeLessThan(0.5);
  await expect(child.see('turtle')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
}

test('1. a fresh install is empty, with untrained friends and an empty album', async ({
  child,
  page,
}) => {
  await child.open();
  expect(await child.lines()).toEqual([]);
  await expectTurtleAtHome(child);
  await expect(page.getByRole('button', { name: /, untrained$/ })).toHaveCount(5);
  await child.openAlbum();
  await child.swipe('next');
  await expect(child.see('album-empty')).toBeVisible();
});

test('2. Step, Rotate Right, Step draws two segments at 30°', async ({ child }) => {
  await child.open();
  await child.press('step, right, step');
  expect(await child.lines()).toMatchObject([
    { x1: 0, y1: 0, x2: 0, y2: -40 },
    { x1: 0, y1: -40, x2: 20, y2: -74.641 },
  ]);
});

test('3. Monkey learns eight commands and shows a certificate', async ({ child }) => {
  await child.open();
  await child.teach('monkey', FOUR_TURNS);
  await expect(child.see('certificate')).toBeVisible();
  expect(await child.label('monkey')).toBe('Monkey, trained');
  expect(await child.storedLesson('monkey')).toBe(FOUR_TURNS);
});

test('4. after Rake and Color, Monkey redraws its shape in the new colour', async ({ child }) => {
  await child.open();
  await child.teach('monkey', FOUR_TURNS);
  const shape = await child.lines();
  await child.press('rake, color, monkey');
  const redrawn = await child.lines();
  expect(shape).toHaveLength(4);
  expect(redrawn[0].color).not.toBe(shape[0].color);
  expect(redrawn).toEqual(shape.map((line) => ({ ...line, color: redrawn[0].color })));
});

test('5. Owl shakes and stays as it was while Monkey is in school', async ({ child }) => {
  await child.open(storedFriends({ owl: 'step' }));
  await child.hold('monkey');
  expect(await child.shakenBy(() => child.hold('owl'))).toEqual(['owl']);
  expect(await child.label('owl')).toBe('Owl, trained');
  expect(await child.storedLesson('owl')).toBe('step');
});

test('6. the pupil shakes and draws nothing when tapped', async ({ child }) => {
  await child.open();
  await child.hold('monkey');
  await child.press('step');
  expect(await child.shakenBy(() => child.tap('monkey'))).toEqual(['monkey']);
  expect(await child.lines()).toHaveLength(1);
});

test('7. Elephant draws Monkey’s figure twelve times', async ({ child }) => {
  await child.open();
  await child.teach('monkey', 'step, right');
  await child.teach('elephant', '12 monkey');
  await child.press('rake, elephant');
  expect((await child.lines()).map(headingOf)).toEqual(
    Array.from({ length: 12 }, (_, n) => 30 * n),
  );
  expect(await child.storedLesson('elephant')).toBe('12 monkey');
});

test('8. a call that would make a cycle is refused', async ({ child }) => {
  await child.open(storedFriends({ monkey: SQUARE }));
  await child.teach('elephant', 'monkey');
  await child.hold('monkey');
  expect(await child.shakenBy(() => child.tap('elephant'))).toEqual(['elephant']);
  expect(await child.storedLesson('monkey')).toBe('');
});

test('9. Size changes later strokes in the middle of a run', async ({ child }) => {
  await child.open(storedFriends({ monkey: 'step, right' }));
  await child.setDice(36);
  await child.tap('monkey');
  for (let press = 0; press < 3; press++) {
    await child.wait(400);
    await child.tap('size');
  }
  await child.watchUntilStill();
  const lines = await child.lines();
  expect(lines).toHaveLength(36);
  expect(lines.map(lengthOf).filter((length, at, all) => length !== all[at - 1])).toEqual([
    40, 10, 40, 10,
  ]);
  expect(lines.slice(1).every((line, at) => joins(lines[at], line))).toBe(true);
});

test('10. a saved picture survives a force-close and restores its certificates', async ({
  child,
}) => {
  await child.open();
  await child.teach('monkey', '2 step, color, right, step');
  const picture = await child.lines();
  await child.tap('album');
  await child.teach('monkey', 'left');
  await child.teach('owl', 'step');

  await child.open();
  await child.openAlbum();
  expect(await child.label('album-view')).toBe('Picture 1 of 1');
  await child.tap('canvas');
  await expect(child.see('album-view')).toHaveCount(0);
  expect(await child.lines()).toEqual(picture);
  expect(await child.storedLesson('monkey')).toBe('2 step, color, right, step');
  expect(await child.label('owl')).toBe('Owl, untrained');
});

test('11. Album is red, and holding Rake removes the page once undo times out', async ({
  child,
}) => {
  await child.open(storedAlbum(pagesOf(3)));
  await child.openAlbum();
  await expect(child.see('face-album').locator('div').first()).toHaveCSS(
    'background-color',
    'rgb(220, 47, 47)',
  );
  await child.hold('rake');
  await child.wait(2500);
  await expect(child.see('undo')).toBeVisible();
  expect(await child.stored('album')).toHaveLength(3);
  await child.wait(200);
  await expect(child.see('album-view')).toHaveAccessibleName('Picture 2 of 2');
  expect(await child.stored('album')).toEqual(['p1', 'p2']);
});

test('12. Center fetches a turtle that is off the screen, and draws nothing', async ({ child }) => {
  await child.open();
  await child.press('left, 18 step');
  await expect(child.see('turtle-pointer')).toBeInViewport({ ratio: 0.8 });
  await expect(child.see('turtle')).not.toBeInViewport();
  await child.press('center');
  await expectTurtleAtHome(child);
  await expect(child.see('turtle-pointer')).toHaveCount(0);
  expect(await child.lines()).toHaveLength(18);
});
