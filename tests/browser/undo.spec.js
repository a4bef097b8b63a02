// Taking back, and a replay that matches its lesson.

import { pagesOf, storedAlbum } from '../support/pictures';
import { SQUARE, storedFriends } from '../support/programs';
import { expect, overlap, test } from './support';

test.beforeEach(({ child }) =>
  child.open({
    ...storedFriends({ monkey: '2 step, 3 right', owl: SQUARE }),
    ...storedAlbum(pagesOf(1)),
  }),
);

async function takeBack(child) {
  await child.waitFor('[data-testid=undo]');
  await child.tap('undo');
}

test('one tap brings back a lesson that a slow tap erased', async ({ child }) => {
  await child.hold('monkey', 800);
  expect(await child.storedLesson('monkey')).toBe('');
  await takeBack(child);
  expect([await child.label('monkey'), await child.storedLesson('monkey')]).toEqual([
    'Monkey, trained',
    '2 step, 3 right',
  ]);
  await expect(child.see('undo')).toHaveCount(0);
});

test('Rake sweeps the picture into the chip, and one tap brings it back', async ({ child }) => {
  await child.press('owl');
  const picture = await child.lines();
  await child.tap('rake', 'step');
  await child.wait(100);
  expect(await child.lines()).toHaveLength(1);
  await child.stillness();
  const [swept, chip] = [await child.boxOf('raked-ink'), await child.boxOf('undo')];
  expect([swept.width < 5, overlap(swept, chip)]).toEqual([true, true]);
  await takeBack(child);
  expect(await child.lines()).toEqual(picture);
});

test('one tap brings back the drawing and the friend that a page replaced', async ({ child }) => {
  await child.press('owl');
  const picture = await child.lines();
  await child.restore();
  expect(await child.label('owl')).toBe('Owl, untrained');
  await takeBack(child);
  expect([await child.lines(), await child.storedLesson('owl')]).toEqual([picture, SQUARE]);
});

test('one tap takes the 13th press off a lesson, with its line', async ({ child }) => {
  await child.hold('mouse');
  await child.tap(...Array(6).fill(['step', 'right']).flat(), 'step');
  await takeBack(child);
  await expect(child.see('lesson-item')).toHaveCount(12);
  expect(await child.lines()).toHaveLength(6);
  expect(await child.storedLesson('mouse')).toBe(Array(6).fill('step, right').join(', '));
});

test('the chip waits, and its ring runs down only once the child draws again', async ({
  child,
}) => {
  const spent = () =>
    child.see('undo-ring').evaluate((ring) => parseFloat(getComputedStyle(ring).strokeDashoffset));
  await child.press('step, rake');
  await child.wait(60_000);
  expect(await spent()).toBe(0);
  await child.tap('left');
  await child.wait(2500);
  expect(await spent()).toBeCloseTo(Math.PI * 45, -1);
  await child.wait(2500);
  await expect(child.see('undo')).toHaveCount(0);
});

test('a press in the middle of a call draws in school what it draws on replay', async ({
  child,
}) => {
  await child.hold('elephant');
  await child.setDice(4);
  await child.tap('monkey');
  await child.wait(500);
  await child.press('right, step');
  const taught = await child.lines();
  await child.hold('elephant');
  await child.press('rake, elephant');
  expect([taught.length, await child.lines()]).toEqual([9, taught]);
});

test('friends that cannot be read show the warning, and a page tap erases none', async ({
  child,
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'friends' && !window.isMended) throw new Error('Unreadable');
      return getItem.call(this, key);
    };
  });
  await child.open();
  await expect(child.see('save-warning')).toBeVisible();
  await child.press('step, album');
  await child.restore();
  await page.evaluate(() => (window.isMended = true));
  await child.tap('dice');
  await expect(child.see('save-warning')).toHaveCount(0);
  expect([await child.label('owl'), await child.storedLesson('owl')]).toEqual([
    'Owl, trained',
    SQUARE,
  ]);
});
