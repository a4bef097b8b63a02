// Small hands: slow, wobbly, many and fast.

import * as fc from 'fast-check';

import { faultsIn, mash, playMash, BUTTONS } from '../support/mashing';
import { storedFriends } from '../support/programs';
import { expect, overlap, test } from './support';

test.beforeEach(({ child }) => child.open(storedFriends({ monkey: 'step' })));

async function wobble(child, button, ms) {
  await child.down(button);
  await child.move({ x: 26 });
  for (const [x, y] of [
    [-26, 26],
    [-26, -26],
    [26, -26],
    [26, 26],
  ]) {
    await child.move({ x, y });
    await child.wait(ms / 4);
  }
  await child.up();
}

/** Two fingers take turns, each down for 200 ms, and one is always down. */
async function drum(child, button, taps) {
  const { x, y } = await child.centreOf(button);
  await child.down({ x, y }, 0);
  await child.wait(50);
  for (let tap = 1; tap < taps; tap++) {
    await child.wait(100);
    await child.down({ x: x + 20 * (tap % 2), y }, tap % 2);
    await child.wait(50);
    await child.up(1 - (tap % 2));
  }
  await child.up((taps - 1) % 2);
}

test('turtle buttons and the dice act on touch-down, and only once', async ({ child }) => {
  await child.down('step');
  await child.down('dice', 1);
  await child.watchUntilStill();
  const seen = async () => [(await child.lines()).length, await child.label('dice')];
  expect(await seen()).toEqual([1, 'Dice, 2']);
  await child.wait(900);
  await child.up(0);
  await child.up(1);
  expect(await seen()).toEqual([1, 'Dice, 2']);
});

test('the ring fills during a hold, and its release is no tap', async ({ child }) => {
  const unfilled = () =>
    child.see('ring-rake').evaluate((ring) => parseFloat(getComputedStyle(ring).strokeDashoffset));
  await child.press('step');
  await child.down('rake');
  await child.wait(200);
  const early = await unfilled();
  await child.wait(400);
  expect(await unfilled()).toBeLessThan(early / 2);
  await child.wait(400);
  await child.up();
  expect(await child.lines()).toHaveLength(1);
});

test('a wobbly hold counts, on the 3-second gate too', async ({ child }) => {
  await wobble(child, 'owl', 900);
  expect(await child.label('owl')).toBe('Owl, in school');
  await wobble(child, 'info', 2000);
  await expect(child.see('reference')).toHaveCount(0);
  await wobble(child, 'info', 3200);
  await expect(child.see('reference')).toBeVisible();
});

test('a finger that slides far away does nothing', async ({ child }) => {
  await child.down('monkey');
  for (let moves = 0; moves < 4; moves++) await child.move({ x: 60 });
  await child.wait(900);
  await child.up();
  expect([await child.label('monkey'), await child.lines()]).toEqual(['Monkey, trained', []]);
});

test('every kind of press works beside a resting, shifting palm', async ({ child }) => {
  await child.down('turtle-body', 7);
  await child.down({ x: 300, y: 300 }, 8);
  await child.move({ x: 90 }, 7);
  await child.move({ x: 40, y: 40 }, 8);
  await child.down({ x: 20, y: 740 }, 9);
  await child.teach('owl', '2 step, monkey');
  await child.move({ x: -60 }, 8);
  await child.press('owl');
  expect(await child.lines()).toHaveLength(6);
});

test('two friends held together: one enters school and the other shakes', async ({ child }) => {
  const shaken = await child.shakenBy(async () => {
    await child.down('owl', 0);
    await child.down('mouse', 1);
    await child.wait(900);
    await child.up(0);
    await child.up(1);
  });
  expect(shaken).toEqual(['mouse']);
  expect([await child.label('owl'), await child.label('mouse')]).toEqual([
    'Owl, in school',
    'Mouse, untrained',
  ]);
});

test('two fingers drumming are all taps: they send no friend to school and open no gate', async ({
  child,
}) => {
  await drum(child, 'step', 6);
  await drum(child, 'monkey', 8);
  await drum(child, 'info', 24);
  await child.watchUntilStill();
  expect([await child.label('monkey'), (await child.lines()).length]).toEqual([
    'Monkey, trained',
    14,
  ]);
  await expect(child.see('reference')).toHaveCount(0);
});

test('a burst of taps on the red button leaves the album, and saves nothing', async ({ child }) => {
  await child.press('step, album');
  await child.openAlbum();
  await child.tapAgainAndAgain('album', 5);
  await expect(child.see('album-view')).toHaveCount(0);
  expect(await child.stored('album')).toHaveLength(1);
});

test('a double tap on Back does not press Monkey underneath', async ({ child }) => {
  await child.resize({ width: 960, height: 600 });
  const monkey = await child.boxOf('monkey');
  await child.hold('info', 3100);
  const back = await child.boxOf('back');
  const spot = { x: back.x + back.width / 2, y: back.bottom - 8 };
  expect(overlap({ ...spot, width: 0, height: 0 }, monkey)).toBe(true);
  await child.tap(spot);
  await child.wait(300);
  await child.tap(spot);
  await child.wait(600);
  expect(await child.lines()).toEqual([]);
  await child.tap(spot);
  await child.watchUntilStill();
  expect(await child.lines()).toHaveLength(1);
});

test('a burst of taps on Back takes nothing back on a phone', async ({ child }) => {
  await child.resize({ width: 320, height: 568 });
  await child.press('step');
  await child.hold('info', 3100);
  await child.tapAgainAndAgain('back', 5);
  expect(await child.lines()).toHaveLength(1);
});

test.describe('while the app is stalled', () => {
  test.use({ realTime: true });

  // The touches carry the times at which they happened, and all arrive together afterwards.
  async function pressLongAgo(child, button, ms) {
    const finger = { ...(await child.centreOf(button)), id: 0 };
    const landedAt = Date.now() / 1000;
    const stall = child.page.evaluate(() => {
      for (const end = performance.now() + 1500; performance.now() < end;);
    });
    await Promise.all([
      stall,
      child.touch('touchStart', [finger], landedAt),
      child.touch('touchEnd', [finger], landedAt + ms / 1000),
    ]);
  }

  test('a tap stays a tap, and a hold on Rake in the album stays a hold', async ({ child }) => {
    await pressLongAgo(child, 'monkey', 200);
    await expect.poll(child.lines).toHaveLength(1);
    await pressLongAgo(child, 'album', 200);
    await pressLongAgo(child, 'album', 1000);
    await expect(child.see('album-view')).toHaveAccessibleName('Picture 1 of 1');
    await pressLongAgo(child, 'rake', 1000);
    await expect(child.see('album-empty')).toBeVisible();
    expect(await child.lines()).toHaveLength(1);
  });
});

test('the keyboard taps and holds, and a screen reader’s click taps', async ({ child, page }) => {
  async function holdKey(button, key) {
    await child.see(button).focus();
    for (let repeat = 0; repeat < 9; repeat++) {
      await page.keyboard.down(key);
      await child.wait(100);
    }
    await page.keyboard.up(key);
  }
  await holdKey('owl', 'Enter');
  await child.see('step').press('Enter');
  await child.see('left').press('Space');
  await holdKey('size', 'Space');
  await child.see('color').dispatchEvent('click');
  await child.see('monkey').click();
  await holdKey('owl', 'Space');
  expect(await child.storedLesson('owl')).toBe('step, left, size, color, monkey');
  expect(await child.label('owl')).toBe('Owl, trained');
});

test('150 random presses, holds and resizes leave the app working', async ({ child }) => {
  const hands = {
    down: (button) => child.down(button, BUTTONS.indexOf(button)),
    up: (button) => child.up(BUTTONS.indexOf(button)),
    wait: child.wait,
    resize: (size) => child.resize(size),
  };
  const resting = new Set();
  for (const action of fc.sample(mash, { numRuns: 150, seed: 1 }))
    await playMash(hands, resting, action);
  for (const button of resting) await hands.up(button);
  await child.wait(600);
  if (await child.see('album-view').count()) await child.tap('album');
  await child.wait(600);

  await child.press('rake, 2 step');
  expect(await child.lines()).toHaveLength(2);
  expect(faultsIn(await child.stored('friends'))).toEqual([]);
});
