import appJson from '../../app.json';
import { unpackPage } from '../../engine/album';
import { perFriend } from '../../engine/friends';
import { MAX_LESSON_COMMANDS, MAX_PAGES, MAX_SEGMENTS } from '../../engine/limits';
import { writePage } from '../../services/saving/records';
import { createAndroidStorage, createMemoryStorage, MEGABYTE } from '../support/memoryStorage';
import { pageOf, pagesOf, scribble, storedAlbum } from '../support/pictures';
import { beginLaunch, launch } from '../support/playground';

const threePages = () => createMemoryStorage(storedAlbum(pagesOf(3)));
const listIn = (storage) => JSON.parse(storage.values.get('album'));

async function addPage(play) {
  play.press('step');
  play.savePage();
  await play.settle();
  return play.pageIds.at(-1);
}

test('a page has its own key and names its version, and the list keeps the order', async () => {
  const storage = threePages();
  const id = await addPage(await launch(storage));
  expect(listIn(storage)).toEqual(['p1', 'p2', 'p3', id]);
  expect(JSON.parse(storage.values.get(`album:${id}`))).toMatchObject({
    version: 1,
    id,
    segments: 'a',
  });
});

test('storage changes only when the chip times out', async () => {
  const storage = threePages();
  const play = await launch(storage);
  const before = new Map(storage.values);
  play.hold('album');
  play.hold('rake');
  play.clock.advance(2599);
  await play.settle();
  expect(storage.values).toEqual(before);
  play.clock.advance(1);
  await play.settle();
  expect([...storage.values.keys()]).toEqual(['album', 'album:p1', 'album:p2']);
  expect(listIn(storage)).toEqual(['p1', 'p2']);
});

describe('damage costs only its page, which stays in storage', () => {
  const edit = (changes) => (text) => JSON.stringify({ ...JSON.parse(text), ...changes });
  const editTurtle = (changes) => (text) =>
    edit({ finalTurtle: { ...JSON.parse(text).finalTurtle, ...changes } })(text);
  const certify = (changes) => edit({ certificates: { ...perFriend(() => []), ...changes } });

  test.each([
    ['truncated text', (text) => text.slice(0, 50)],
    ['null', () => 'null'],
    ['a missing field', edit({ certificates: undefined })],
    ['a wrong type', edit({ segments: [] })],
    ['a later version', edit({ version: 2 })],
    ['another page’s id', edit({ id: 'p1' })],
    ['a canvas of no size', edit({ canvasW: 0 })],
    ['unknown marks', edit({ segments: 'a9z' })],
    ['no segments', edit({ segments: '' })],
    ['too many segments', edit({ segments: '.a'.repeat(MAX_SEGMENTS + 1) })],
    ['a turtle off its line', editTurtle({ x: 1.5 })],
    ['an unknown heading', editTurtle({ headingDeg: 45 })],
    ['an unknown colour', editTurtle({ colorIndex: 8 })],
    ['an unknown friend', certify({ cat: [] })],
    ['an unknown command', certify({ owl: [{ id: 'a', kind: 'jump', repeat: 1 }] })],
  ])('%s', async (_, damage) => {
    const storage = threePages();
    const damaged = damage(storage.values.get('album:p2'));
    storage.values.set('album:p2', damaged);
    const play = await launch(storage);
    expect(play.pageIds).toEqual(['p1', 'p3']);
    const id = await addPage(play);
    expect(storage.values.get('album:p2')).toBe(damaged);
    expect(listIn(storage)).toEqual(['p1', 'p2', 'p3', id]);
  });
});

test.each(['["p1", "p', '{}', '[1, 2]', '["p1"]', '["p1", "p1", "lost"]', undefined])(
  'the list %s is rebuilt from the page keys',
  async (list) => {
    const storage = threePages();
    storage.values.set('album', list);
    expect((await launch(storage)).pageIds).toEqual(['p1', 'p2', 'p3']);
    expect(listIn(storage)).toEqual(['p1', 'p2', 'p3']);
  },
);

test.each([
  ['the list', (operation, key) => operation === 'load' && key === 'album'],
  ['the keys', (operation) => operation === 'keys'],
  ['one page', (operation, key) => operation === 'load' && key === 'album:p2'],
  ['everything', (operation) => operation === 'load' || operation === 'keys'],
])('failing to read %s loses nothing', async (_, rejects) => {
  const storage = threePages();
  storage.rejects = rejects;
  const id = await addPage(await launch(storage));
  storage.rejects = () => false;
  expect((await launch(storage)).pageIds).toEqual(['p1', 'p2', 'p3', id]);
});

test('a page saved while the album is still being read goes last, and counts to the limit', async () => {
  const storage = createMemoryStorage(storedAlbum(pagesOf(199, () => 1)));
  const play = beginLaunch(storage);
  await new Promise((resolve) => setImmediate(resolve));
  play.tap('step');
  expect(play.state.unreadPageCount).toBe(199);
  play.savePage();
  const [id] = play.pageIds;
  expect(play.savePage()).toEqual({ album: 'shake' });
  await play.settle();
  expect(play.pageIds.slice(-2)).toEqual(['p199', id]);
  expect(listIn(storage)).toEqual(play.pageIds);
});

test('a cyclic certificate cannot hang the app', async () => {
  const lessons = { monkey: '36 owl, step', owl: '36 monkey' };
  const play = await launch(
    createMemoryStorage(storedAlbum([pageOf('p', scribble(1), { lessons })])),
  );
  play.hold('album');
  play.restorePage('p');
  play.teach('mouse', 'monkey');
  expect(play.state).toMatchObject({ busy: false, segmentCount: 1 + 20_000 });
});

describe('on Android', () => {
  const [, { megabytes }] = appJson.expo.plugins.find(([name]) => name.endsWith('withStorageCap'));

  test('200 pages of 20,000 segments all come back', async () => {
    const storage = createAndroidStorage(megabytes);
    const picture = scribble(20_000 - 1, { colorEvery: 1 });
    await storage.save('album:seed', writePage(pageOf('seed', picture)));
    const play = await launch(storage);
    play.hold('album');
    play.restorePage('seed');
    while (play.pageIds.length < MAX_PAGES) await addPage(play);

    const { pages } = (await launch(storage)).state;
    expect(play.state.saveFailed).toBe(false);
    expect(pages).toEqual(play.state.pages);
    expect(unpackPage(pages.at(-1)).segments).toEqual(play.state.segments);
  });

  test('the largest possible page can be read, and 200 of them fit under the cap', () => {
    const id = crypto.randomUUID();
    const longest = { id, kind: 'call', friend: 'elephant', repeat: 36 };
    const { length } = writePage({
      ...pageOf(id, scribble(1)),
      segments: '.7a'.repeat(MAX_SEGMENTS),
      certificates: perFriend(() => Array(MAX_LESSON_COMMANDS).fill(longest)),
    });
    expect(length).toBeLessThan(2 * MEGABYTE);
    expect(length * (MAX_PAGES + 1) * 1.2).toBeLessThan(megabytes * MEGABYTE);
  });

  test('a page past the cap waits in memory until a deletion makes room', async () => {
    const storage = createAndroidStorage(0.025);
    await storage.save('album:big', writePage(pageOf('big', scribble(15_000))));
    const play = await launch(storage);
    play.hold('album');
    play.restorePage('big');
    const id = await addPage(play);
    expect(play.state.saveFailed).toBe(true);
    play.hold('album');
    play.showPage('big');
    play.hold('rake');
    play.clock.advance(2600);
    await play.settle();
    expect(play.state.saveFailed).toBe(false);
    expect((await launch(storage)).pageIds).toEqual([id]);
  });
});
