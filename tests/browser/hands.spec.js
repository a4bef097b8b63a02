// Small hands: slow, wobbly, many and fast.

import * as fc from 'fast-check';

import { faultsIn, mash, playMash, BUTTONS } from '../support/mashing';
import { storedFriends } from '../support/programs';
import { expect, test } from './support';

test.beforeEach(({ child }) => child.open(storedFriends({ monkey: 'step' })));

async function wobble(child, button, ms) {
  await child.down(button);
  await child.move({ x: 26 });
  for (const end = Date.now() + ms; Date.now() < end;) {
    for (const by of [
      { x: -26, y: 26 },
      { x: -26, y: -26 },
      { x: 26, y: -26 },
      { x: 26, y: 26 },
    ])
      await child.move(by);
  }
  await child.up();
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

test('a slow tap is a tap', async ({ child }) => {
  await child.hold('monkey', 510);
  await child.watchUntilStill();
  expect(await child.lines()).toHaveLength(1);
  expect(await child.label('monkey')).toBe('Monkey, trained');
});

test('the ring fills during a hold, and its release is no tap', async ({ child }) => {
  const unfilled = () =>
    parseFloat(
      getComputedStyle(document.querySelector('[data-testid=ring-rake]')).strokeDashoffset,
    );
  await child.press('step');
  const frames = await child.film(unfilled, null, () => child.hold('rake', 1000));
  const filling = frames.slice(0, frames.indexOf(0) + 1);
  expect(new Set(filling).size).toBeGreaterThan(8);
  expect(filling).toEqual([...filling].sort((a, b) => b - a));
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
  await child.down('canvas', 8);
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

test('twenty fast taps all count, from one finger or from two that overlap', async ({ child }) => {
  const spot = await child.centreOf('step');
  await child.tap(...Array(20).fill(spot), ...Array(20).fill(await child.centreOf('monkey')));
  await child.down(spot, 0);
  for (let tap = 1; tap < 20; tap++) {
    await child.down({ x: spot.x + (tap % 2) * 20, y: spot.y }, tap % 2);
    await child.up(1 - (tap % 2));
  }
  await child.up(1);
  await child.watchUntilStill();
  expect(await child.lines()).toHaveLength(60);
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

test('300 random presses, holds and resizes leave the app working', async ({ child, page }) => {
  test.slow();
  const hands = {
    down: (button) => child.down(button, BUTTONS.indexOf(button)),
    up: (button) => child.up(BUTTONS.indexOf(button)),
    wait: child.wait,
    resize: (size) => page.setViewportSize(size).then(() => child.wait(100)),
  };
  const resting = new Set();
  for (const action of fc.sample(mash, { numRuns: 300, seed: 1 }))
    await playMash(hands, resting, action);
  for (const button of resting) await hands.up(button);
  await child.wait(600);
  if (await child.see('album-view').count()) await child.tap('album');

  await child.press('rake, 2 step');
  expect(await child.lines()).toHaveLength(2);
  expect(faultsIn(await child.stored('friends'))).toEqual([]);
});
