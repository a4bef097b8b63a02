// What a child who cannot read sees of the program, with and without reduced motion.

import { storedFriends } from '../support/programs';
import { expect, test } from './support';

const opacitiesOf = (testIDs) =>
  testIDs.map((id) =>
    Number(getComputedStyle(document.querySelector(`[data-testid=${id}]`)).opacity),
  );

const brightest = (frames) =>
  frames[0].map((_, at) => Math.max(...frames.map((frame) => frame[at])));

const namesIn = (locator) => locator.evaluateAll((all) => all.map((one) => one.ariaLabel));

async function dotsIn(locator) {
  return (await locator.getAttribute('d'))?.match(/z/g)?.length ?? 0;
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test.describe(`motion: ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('the lesson strip gains a picture for each command, and the certificate shows them', async ({
      child,
    }) => {
      await child.open(storedFriends({ monkey: 'step' }));
      await child.hold('owl');
      await expect(child.see('owl').getByTestId('hat')).toBeVisible();
      await child.press('step, 3 right, 2 monkey');
      const lesson = ['Step', 'Rotate Right, 3 times', 'Monkey, 2 times'];
      expect(await namesIn(child.see('lesson-item'))).toEqual(lesson);
      await expect(child.see('lesson')).toHaveCSS('pointer-events', 'none');

      await child.hold('owl');
      await expect(child.see('certificate')).toHaveCSS('opacity', '1');
      expect(await namesIn(child.see('certificate').locator('[role=img]'))).toEqual(lesson);
      await child.press('step');
      expect(await child.lines()).toHaveLength(4);
      await expect(child.see('certificate')).toHaveCount(0);
      await expect(child.see('owl').getByTestId('badge')).toBeVisible();
    });

    test('a replay lights its friends, pulses its button, and shows pips and waiting taps', async ({
      child,
    }) => {
      await child.open(
        storedFriends({ monkey: '36 left, 36 left', elephant: '4 monkey', owl: 'step' }),
      );
      await child.tap('elephant', 'owl', 'owl');
      await child.wait(500);
      const halos = ['halo-monkey', 'halo-elephant', 'halo-owl', 'halo-step', 'halo-left'];
      const frames = await child.film(opacitiesOf, halos, () => child.wait(1000));
      expect(brightest(frames).slice(0, 4)).toEqual([1, 0.4, 0, 0]);
      expect(brightest(frames)[4]).toBeGreaterThan(0.7);
      expect(await dotsIn(child.see('waiting-owl'))).toBe(2);
      expect(await dotsIn(child.see('pips-monkey'))).toBe(4);
      await expect.poll(() => dotsIn(child.see('pips-monkey')), { timeout: 9000 }).toBe(3);

      await child.tap('rake');
      await expect.poll(() => dotsIn(child.see('waiting-owl'))).toBe(0);
      await expect(child.see('halo-monkey')).toHaveCSS('opacity', '0');
    });

    test('a refused cycle draws the eye to the pupil', async ({ child }) => {
      await child.open(storedFriends({ elephant: 'monkey' }));
      await child.hold('monkey');
      const frames = await child.film(opacitiesOf, ['halo-monkey', 'halo-owl'], async () => {
        await child.tap('elephant');
        await child.wait(1000);
      });
      expect(brightest(frames)).toEqual([expect.closeTo(1, 0), 0]);
    });

    test('an untrained friend hints at holding', async ({ child }) => {
      await child.open();
      await child.tap('owl');
      await child.wait(100);
      const unfilled = () =>
        parseFloat(
          getComputedStyle(document.querySelector('[data-testid=ring-owl]')).strokeDashoffset,
        );
      const frames = await child.film(unfilled, null, () => child.wait(1200));
      expect(Math.min(...frames)).toBeLessThan(frames.at(-1) * 0.6);
    });

    test('Center calls while the turtle is off the canvas', async ({ child }) => {
      await child.open();
      await child.press('3 right, 12 step');
      const [marker, canvas] = [
        await child.centreOf('turtle-pointer'),
        await child.centreOf('canvas'),
      ];
      expect([marker.x - canvas.x > 300, marker.y]).toEqual([true, expect.closeTo(canvas.y, 0)]);
      const frames = await child.film(opacitiesOf, ['center-pulse'], () => child.wait(1200));
      expect(brightest(frames)).toEqual([1]);
      await child.press('center');
      await expect(child.see('center-pulse')).toHaveCSS('opacity', '0');
    });
  });
}

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a refusal is a still sign instead of a shake', async ({ child }) => {
    await child.open();
    expect(await child.shakenBy(() => child.tap('album'))).toEqual([]);
    const frames = await child.film(opacitiesOf, ['refusal-album', 'refusal-rake'], async () => {
      await child.tap('album');
      await child.wait(600);
    });
    expect(brightest(frames)).toEqual([1, 0]);
  });
});

test('a long lesson shows its newest commands, and its certificate is cut short', async ({
  child,
}) => {
  await child.open();
  await child.hold('owl');
  await child.tap(...Array(24).fill('left'), 'color');
  const shown = await namesIn(child.see('lesson-item'));
  expect([shown.length < 25, shown.at(-1)]).toEqual([true, 'Color']);
  const [last, info] = [
    await child.see('lesson-item').last().boundingBox(),
    await child.see('info').boundingBox(),
  ];
  expect(last.x + last.width).toBeLessThanOrEqual(info.x);
  await child.hold('owl');
  await expect(child.see('certificate').locator('[role=img]')).toHaveCount(11);
});

test('nothing flashes more than three times a second', async ({ child }) => {
  await child.open(storedFriends({ monkey: 'size', elephant: 'monkey, right, monkey' }));
  await child.setDice(36);
  await child.tap('elephant');
  const lights = ['halo-monkey', 'halo-elephant', 'halo-size', 'halo-right', 'big-paw'];
  const startedAt = Date.now();
  const frames = await child.film(opacitiesOf, lights, () => child.wait(4000));
  const seconds = (Date.now() - startedAt) / 1000;
  const flashes = lights.map(
    (_, at) => frames.filter((frame, n) => frame[at] > 0.6 && frames[n - 1]?.[at] <= 0.6).length,
  );
  expect(Math.min(...flashes)).toBeGreaterThan(0);
  expect(Math.max(...flashes) / seconds).toBeLessThanOrEqual(3);
});

test('a set dice looks armed until it is used, and Color and Size show their state', async ({
  child,
}) => {
  await child.open();
  const upright = 'matrix(1, 0, 0, 1, 0, 0)';
  for (const count of [12, 18, 24, 30, 36]) {
    await child.setDice(count);
    await expect(child.see('dice').locator('rect')).toHaveCount(count / 6);
    await expect(child.see('dice-face')).not.toHaveCSS('transform', upright);
  }
  await child.press('color, size');
  await expect(child.see('dice-face')).toHaveCSS('transform', upright);
  await expect(child.see('paint')).toHaveCSS('background-color', 'rgb(91, 42, 157)');
  await expect(child.see('small-paw')).toHaveCSS('opacity', '1');
  await expect(child.see('big-paw')).not.toHaveCSS('opacity', '1');
});
