import { act, fireEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { isWrite } from '../support/memoryStorage';
import { pagesOf, storedAlbum } from '../support/pictures';
import { find, findAll, labelOn, renderApp } from './support/renderApp';

test('a saved picture comes back with its friends in a later launch', async () => {
  const app = await renderApp();
  app.teach('monkey', 'step, right, step');
  const picture = app.lines();
  app.tap('album');
  expect(find('flash')).toBeTruthy();
  app.teach('monkey', '');
  await app.settle();

  const reopened = await renderApp(Object.fromEntries(app.storage.values));
  reopened.hold('album');
  expect(labelOn('album-view')).toBe('Picture 1 of 1');
  reopened.tapPage(JSON.parse(app.storage.values.get('album'))[0]);
  expect([find('album-view'), labelOn('monkey')]).toEqual([null, 'Monkey, trained']);
  expect(reopened.lines()).toEqual(picture);
});

test('holding Rake deletes the page unless the chip is tapped', async () => {
  const app = await renderApp(storedAlbum(pagesOf(1)));
  app.hold('album');
  app.hold('rake');
  app.wait(2000);
  app.down('undo');
  app.wait(1000);
  expect([labelOn('album-view'), find('undo')]).toEqual(['Picture 1 of 1', null]);

  app.hold('rake');
  app.wait(2600);
  expect(find('album-empty')).toBeTruthy();
  await app.settle();
  expect([...app.storage.values]).toEqual([['album', '[]']]);
});

test('a full album mounts few pages, and a screen reader can turn them', async () => {
  const app = await renderApp(storedAlbum(pagesOf(200, () => 1)));
  app.hold('album');
  app.wait(100);
  fireEvent(find('pager'), 'accessibilityAction', {
    nativeEvent: { actionName: 'previous' },
  });
  app.wait(500);
  expect(labelOn('album-view')).toBe('Picture 199 of 200');
  expect(findAll('page-picture')).toHaveLength(3);
});

test('a failed write shows the warning, and the next change clears it', async () => {
  const app = await renderApp();
  app.storage.rejects = isWrite;
  app.press('step, album');
  await app.settle();
  expect(find('save-warning')).toBeTruthy();
  app.storage.rejects = () => false;
  app.hold('owl');
  await app.settle();
  expect(find('save-warning')).toBeNull();
});

test.each([
  ['album-view', 'album', 700],
  ['reference', 'info', 3000],
])('the back button closes the %s, and only then leaves the app', async (view, button, ms) => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const app = await renderApp();
  app.hold(button, ms);
  expect(find(view)).toBeTruthy();
  let handled;
  act(() => (handled = [...listeners].map((listener) => listener())) && undefined);
  expect([handled, find(view), listeners.size]).toEqual([[true], null, 0]);
});
