// Saving, browsing and restoring.

import { pagesOf, storedAlbum } from '../support/pictures';
import { expect, test } from './support';

test('a tap saves one page behind a flash; an empty canvas shakes', async ({ child }) => {
  await child.open();
  expect(await child.shakenBy(() => child.tap('album'))).toEqual(['album']);
  await child.press('step');
  const spot = await child.centreOf('album');
  const isFlashing = () => document.querySelector('[data-testid=flash]') !== null;
  expect(await child.film(isFlashing, null, () => child.tap(spot, spot))).toContain(true);
  expect(await child.stored('album')).toEqual([expect.stringMatching(/^[\da-f-]{36}$/)]);
});

test('swipes turn one page at a time, stop at the ends, and never count as taps', async ({
  child,
}) => {
  await child.open(storedAlbum(pagesOf(3)));
  await child.openAlbum();
  const seen = [];
  for (const direction of ['next', 'previous', 'previous', 'previous', 'next']) {
    await child.swipe(direction);
    seen.push(await child.label('album-view'));
  }
  expect(seen).toEqual([3, 2, 1, 1, 2].map((number) => `Picture ${number} of 3`));
  expect(await child.lines()).toEqual([]);
});

test('a drag that stops before it lifts turns the page, unless it is short', async ({ child }) => {
  await child.open(storedAlbum(pagesOf(3)));
  await child.openAlbum();
  const seen = [];
  for (const stride of [10, 40, -40]) {
    await child.down('canvas');
    for (let moves = 0; moves < 8; moves++) await child.move({ x: stride });
    for (const x of [0.2, -0.2, 0.2, -0.2]) {
      await child.wait(120);
      await child.move({ x: Math.sign(stride) * x });
    }
    await child.up();
    await child.wait(400);
    seen.push(await child.label('album-view'));
  }
  expect(seen).toEqual([3, 2, 3].map((number) => `Picture ${number} of 3`));
});

test('a slow and wobbly tap restores the page shown', async ({ child }) => {
  await child.open(storedAlbum(pagesOf(3)));
  await child.openAlbum();
  await child.swipe('previous');
  await child.down('canvas');
  await child.move({ x: 16, y: 10 });
  await child.wait(900);
  await child.up();
  await expect(child.see('album-view')).toHaveCount(0);
  expect(await child.lines()).toHaveLength(2);
});

test('the keyboard turns and restores pages', async ({ child, page }) => {
  await child.open(storedAlbum(pagesOf(4)));
  await child.openAlbum();
  await page.getByRole('button', { name: /^Bring back/ }).focus();
  for (const number of [3, 2, 1]) {
    await page.keyboard.press('ArrowLeft');
    await child.wait(400);
    await expect(child.see('album-view')).toHaveAccessibleName(`Picture ${number} of 4`);
  }
  await page.keyboard.press('Enter');
  await expect.poll(() => child.lines()).toHaveLength(1);
});

test('the drawing buttons are dimmed and shake in album view', async ({ child }) => {
  await child.open();
  await child.openAlbum();
  await expect(child.see('face-step')).toHaveCSS('opacity', '0.3');
  await expect(child.see('face-rake')).toHaveCSS('opacity', '1');
  expect(await child.shakenBy(() => child.tap('step', 'dice', 'owl'))).toEqual([
    'step',
    'dice',
    'owl',
  ]);
  await child.tap('album');
  await expect(child.see('face-step')).toHaveCSS('opacity', '1');
  expect([await child.lines(), await child.label('dice')]).toEqual([[], 'Dice, 1']);
});

test('200 pages show a window of dots, mount at most five, and take no more', async ({ child }) => {
  await child.open(storedAlbum(pagesOf(200, () => 5)));
  await child.press('step');
  expect(await child.shakenBy(() => child.tap('album'))).toEqual(['album']);
  const mounted = () => document.querySelectorAll('[data-testid=page-picture]').length;
  const frames = await child.film(mounted, null, async () => {
    await child.openAlbum();
    for (let turn = 0; turn < 6; turn++) await child.swipe('previous');
  });
  expect(await child.label('album-view')).toBe('Picture 194 of 200');
  expect(Math.max(...frames)).toBeLessThanOrEqual(5);
  await expect(child.see('dot')).toHaveCount(8);
});

test('a page saved in landscape fits a portrait canvas, and a redraw lands on it', async ({
  child,
  page,
}) => {
  await child.open();
  await child.teach('monkey', '3 right, 6 step, 2 step, center');
  await child.tap('album');
  await page.setViewportSize({ width: 390, height: 844 });
  await child.wait(500);
  await child.openAlbum();
  await child.tap('page');
  await child.press('monkey');
  const lines = await child.lines();
  expect(lines.slice(8)).toEqual(lines.slice(0, 8));
  const ink = await child.see('ink').locator('path').last().boundingBox();
  expect(ink.x + ink.width).toBeLessThan(390);
});

test('a failed write shows the warning, and the next change saves everything', async ({
  child,
  page,
}) => {
  await child.open();
  await page.evaluate(() => {
    window.realSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await child.press('step, album');
  await expect(child.see('save-warning')).toBeVisible();
  await page.evaluate(() => void (Storage.prototype.setItem = window.realSetItem));
  await child.hold('owl');
  await expect(child.see('save-warning')).toHaveCount(0);
  expect(await child.stored('album')).toHaveLength(1);
});
