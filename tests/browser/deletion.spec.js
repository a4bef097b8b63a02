// Deleting a page. Page n of these albums has n segments, which is how a frame tells them apart.

import { pagesOf, storedAlbum } from '../support/pictures';
import { expect, test } from './support';

const WINDOW_PASSES_MS = 3000;

async function browse(child, number, count) {
  await child.open(storedAlbum(pagesOf(count)));
  await child.press('step');
  await child.openAlbum();
  for (let at = count; at > number; at--) await child.swipe('previous');
}

async function startDeleting(child) {
  await child.hold('rake');
  await child.waitFor('[data-testid=undo]');
}

/** The album in one frame: the page in its middle, how that lies, the dots and the chip. */
function albumFrame() {
  const all = (id, root = document) => [...root.querySelectorAll(`[data-testid=${id}]`)];
  const [album] = all('album-view');
  const middleOf = (element) => {
    const { x, width } = element.getBoundingClientRect();
    return x + width / 2;
  };
  const page = all('page').find((one) => Math.abs(middleOf(one) - middleOf(album)) < 5);
  const { a, b } = new DOMMatrix(page && getComputedStyle(page).transform);
  const opacityOf = (id) => page && Number(getComputedStyle(all(id, page)[0]).opacity);
  const dots = [...album.querySelectorAll('[data-testid$=dot]')].map((dot) => dot.dataset.testid);
  const [ring] = all('undo-ring');
  return {
    at: performance.now(),
    shows: page
      ? page.innerHTML.split(' L ').length - 1
      : all('album-empty').length
        ? 'book'
        : 'nothing',
    dots: `${dots.indexOf('shown-dot') + 1} of ${dots.length}`,
    tilt: Math.abs(b),
    scale: a,
    shade: opacityOf('page-shade'),
    outline: opacityOf('page-outline'),
    spent: ring && parseFloat(getComputedStyle(ring).strokeDashoffset),
    isSweeping: all('swept-page').length > 0,
  };
}

const changesIn = (values) => values.filter((value, at) => value !== values[at - 1]);
const most = (frames, name) => Math.max(...frames.map((frame) => frame[name] ?? 0));

const PLACES = [
  { place: 'first', number: 1, count: 3, then: 2, dots: '1 of 2' },
  { place: 'middle', number: 2, count: 3, then: 3, dots: '2 of 2' },
  { place: 'last', number: 3, count: 3, then: 2, dots: '2 of 2' },
  { place: 'only', number: 1, count: 1, then: 'book', dots: '0 of 0' },
];

for (const { place, number, count, then, dots } of PLACES) {
  test.describe(`the ${place} page`, () => {
    const ids = pagesOf(count).map(({ id }) => id);
    const others = ids.filter((id) => id !== `p${number}`);

    test.beforeEach(({ child }) => browse(child, number, count));

    test('wiggles, dims, counts down and is swept away with no blank frame', async ({ child }) => {
      const frames = await child.film(albumFrame, null, async () => {
        await child.hold('rake');
        await child.wait(WINDOW_PASSES_MS + 600);
      });
      const beforeChip = frames.slice(
        0,
        frames.findIndex(({ spent }) => spent !== undefined),
      );
      const withChip = frames.filter(({ spent }) => spent !== undefined);
      expect([most(beforeChip, 'tilt') > 0.02, most(beforeChip, 'shade')]).toEqual([true, 0]);
      expect(withChip.at(-1).shade).toBeGreaterThan(0.4);
      expect(changesIn(withChip.map(({ spent }) => spent)).length).toBeGreaterThan(15);
      expect(changesIn(frames.map(({ isSweeping }) => isSweeping))).toEqual([false, true, false]);
      expect(changesIn(frames.map((frame) => `${frame.shows}, ${frame.dots}`))).toEqual([
        `${number}, ${number} of ${count}`,
        `${then}, ${dots}`,
      ]);
      expect([await child.stored('album'), await child.stored(`album:p${number}`)]).toEqual([
        others,
        null,
      ]);
    });

    test('springs back in its place when the chip is tapped, even twice', async ({ child }) => {
      await startDeleting(child);
      const chip = await child.centreOf('undo');
      await child.tap(chip, chip);
      await child.wait(WINDOW_PASSES_MS);
      expect(await child.page.evaluate(albumFrame)).toMatchObject({
        shows: number,
        scale: 1,
        shade: 0,
      });
      expect(await child.stored('album')).toEqual(ids);
    });

    test('waits for the finger to leave Rake, and is the only one to go', async ({ child }) => {
      await child.down('rake');
      await child.wait(1300 + WINDOW_PASSES_MS);
      expect(await child.page.evaluate(albumFrame)).toMatchObject({ shows: number, spent: 0 });
      await child.up();
      expect(await child.shakenBy(() => child.hold('rake'))).toEqual(['rake']);
      await child.wait(WINDOW_PASSES_MS + 600);
      expect(await child.stored('album')).toEqual(others);
    });

    const background = (child) =>
      child.page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });

    for (const [escape, perform] of Object.entries({
      'leaving album view': (child) => child.tap('album'),
      'tapping it': (child) => child.tap('canvas'),
      backgrounding: background,
      'a kill': (child) => child.open(),
    })) {
      test(`is kept by ${escape}`, async ({ child }) => {
        await startDeleting(child);
        await perform(child);
        await expect(child.see('undo')).toHaveCount(0);
        await child.wait(2200);
        expect(await child.stored('album')).toEqual(ids);
      });
    }
  });
}

for (const [direction, number, dots] of [
  ['next', 3, '2 of 2'],
  ['previous', 1, '1 of 2'],
]) {
  test(`after a swipe to the ${direction} page the chip stays, and so does the child`, async ({
    child,
  }) => {
    await browse(child, 2, 3);
    await child.hold('rake');
    await child.swipe(direction);
    await expect(child.see('undo')).toBeVisible();
    const frames = await child.film(albumFrame, null, () => child.wait(WINDOW_PASSES_MS));
    expect(changesIn(frames.map(({ shows }) => shows))).toEqual([number]);
    expect([frames.at(-1).dots, await child.stored('album')]).toEqual([dots, ['p1', 'p3']]);
  });

  test(`a timeout in the middle of a swipe to the ${direction} page does not spoil it`, async ({
    child,
  }) => {
    await browse(child, 2, 3);
    await startDeleting(child);
    await child.swipe(direction, { pauseHalfway: () => child.wait(WINDOW_PASSES_MS) });
    await expect.poll(() => child.page.evaluate(albumFrame)).toMatchObject({ shows: number, dots });
  });
}

test('the chip is large, on the page and far from Rake', async ({ child, page }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await browse(child, 1, 1);
  await startDeleting(child);
  const [chip, rake] = [
    await child.see('undo').boundingBox(),
    await child.see('rake').boundingBox(),
  ];
  expect(chip.width).toBeGreaterThanOrEqual(2 * rake.width);
  expect(rake.y - chip.y - chip.height).toBeGreaterThan(2 * rake.height);
});

test('a hold on an empty album shakes Rake', async ({ child }) => {
  await browse(child, 0, 0);
  expect(await child.shakenBy(() => child.hold('rake'))).toEqual(['rake']);
});

test('an abandoned delete does nothing, and a quick tap rakes', async ({ child }) => {
  await browse(child, 1, 1);
  await child.hold('rake', 450);
  await child.wait(1000);
  expect(await child.page.evaluate(albumFrame)).toMatchObject({ shows: 1, shade: 0 });
  expect(await child.lines()).toHaveLength(1);
  await child.tap('rake');
  await expect(child.see('album-view')).toHaveCount(0);
  expect([await child.lines(), await child.stored('album')]).toEqual([[], ['p1']]);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the page is outlined instead of wiggling, and the chip still counts down', async ({
    child,
  }) => {
    await browse(child, 1, 2);
    const frames = await child.film(albumFrame, null, async () => {
      await child.hold('rake');
      await child.wait(WINDOW_PASSES_MS);
    });
    expect([most(frames, 'tilt'), most(frames, 'outline')]).toEqual([0, 1]);
    expect(changesIn(frames.map(({ spent }) => spent)).length).toBeGreaterThan(15);
    expect(frames.at(-1).shows).toBe(2);
  });
});
