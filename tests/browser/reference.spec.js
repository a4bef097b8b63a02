// The adults' reference, its recipes, and the promise that nothing leaves the device.

import { RECIPES } from '../../screens/ReferenceScreen/recipes';
import { headingOf } from '../support/pictures';
import { textOf } from '../support/programs';
import { expect, test } from './support';

async function follow(child, title) {
  for (const { teach, presses } of RECIPES.find((recipe) => recipe.title === title).lines) {
    if (teach) await child.teach(teach, textOf(presses));
    else await child.press(`rake, ${textOf(presses)}`);
  }
  return child.lines();
}

const isHome = ({ x2, y2 }) => x2 === 0 && y2 === 0;
const TWELVE_WAYS = Array.from({ length: 12 }, (_, turn) => 30 * turn);

test('the recipes for a square and a flower draw them', async ({ child }) => {
  await child.open();
  const square = await follow(child, 'A square');
  expect(square.map(headingOf)).toEqual([0, 0, 90, 90, 180, 180, 270, 270]);
  expect(isHome(square.at(-1))).toBe(true);

  const flower = await follow(child, 'A flower');
  const petalsAt = (offset) => flower.filter((_, at) => at % 8 === offset);
  expect(petalsAt(0).map(headingOf)).toEqual(TWELVE_WAYS);
  expect(petalsAt(7).filter(isHome)).toHaveLength(12);
});

test('the recipe for a rainbow wheel draws one', async ({ child }) => {
  await child.open();
  const wheel = await follow(child, 'A rainbow wheel');
  const spokes = wheel.filter(({ x1, y1 }) => x1 === 0 && y1 === 0);
  expect(spokes.map(headingOf)).toEqual(TWELVE_WAYS);
  expect(new Set(spokes.map(({ color }) => color)).size).toBe(8);
});

test('the reference scrolls under a finger on a small phone, and the arrow leads back', async ({
  child,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await child.open();
  await child.hold('info', 3200);
  await expect(page.getByRole('button')).toHaveCount(1);
  const credits = page.getByText(/Fluent Emoji/);
  await expect(async () => {
    await child.down({ x: 160, y: 540 });
    for (let moves = 0; moves < 8; moves++) await child.move({ y: -55 });
    await child.up();
    await expect(credits).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await child.tap('back');
  await expect(child.see('reference')).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveCount(15);
});

test('a whole play-through asks for nothing beyond the app’s own files', async ({
  child,
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await child.open();
  await context.setOffline(true);
  await child.teach('monkey', 'step, color, 3 left');
  await child.press('4 monkey, album');
  await child.openAlbum();
  await child.tap('page');
  await child.openAlbum();
  await child.hold('rake');
  await expect(child.see('album-empty')).toBeVisible();
  await child.tap('album');
  await child.hold('info', 3200);
  await expect(child.see('reference')).toBeVisible();

  const ownFile = new RegExp(`^GET ${baseURL}/([\\w@./-]+\\.(js|ttf|ico))?$`);
  expect(requests.length).toBeGreaterThan(1);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual(['album', 'friends']);
  expect(await context.cookies()).toEqual([]);
});
