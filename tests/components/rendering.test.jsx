// What a tick may and may not render. React's Profiler reports every commit below it.

import { RECENT_SEGMENTS, TAIL_SEGMENTS } from '../../screens/DrawingScreen/components/Ink';
import { pageOf, scribble, storedAlbum } from '../support/pictures';
import { find, renderApp } from './support/renderApp';

const mockCommits = [];

function mockProfiled(module, name, idOf = () => name) {
  const { createElement, memo, Profiler } = require('react');
  const onRender = (id) => mockCommits.push(id);
  const Profiled = (props) =>
    createElement(Profiler, { id: idOf(props), onRender }, createElement(module[name], props));
  return { ...module, [name]: memo(Profiled) };
}

jest.mock('../../screens/DrawingScreen/components/FriendsBar', () =>
  mockProfiled(
    jest.requireActual('../../screens/DrawingScreen/components/FriendsBar'),
    'FriendsBar',
  ),
);
jest.mock('../../screens/DrawingScreen/components/ControlBar', () =>
  mockProfiled(
    jest.requireActual('../../screens/DrawingScreen/components/ControlBar'),
    'ControlBar',
  ),
);
jest.mock('../../components/ink/Lines', () =>
  mockProfiled(jest.requireActual('../../components/ink/Lines'), 'Sheet', ({ children }) =>
    [children].flat()[0].props.from === 0 ? 'settled' : 'fresh',
  ),
);

async function runningOn(segmentCount) {
  const lessons = { monkey: '2 step, color, size, 12 step, center', owl: '18 monkey' };
  const app = await renderApp(storedAlbum([pageOf('p', scribble(segmentCount), { lessons })]));
  app.hold('album');
  app.tapPage('p');
  app.tap('owl', 'monkey');
  return app;
}

test('ticks render neither the bars nor the settled ink', async () => {
  const app = await runningOn(40 * RECENT_SEGMENTS);
  expect(mockCommits).toEqual(expect.arrayContaining(['FriendsBar', 'ControlBar', 'settled']));
  mockCommits.length = 0;
  app.wait(2000);
  app.finish();
  expect(app.lines()).toHaveLength(40 * RECENT_SEGMENTS + 19 * 14);
  expect(new Set(mockCommits)).toEqual(new Set(['fresh']));
});

test('the ink settles in one go, with no line lost or doubled, on at most three Svgs', async () => {
  const before = 2 * RECENT_SEGMENTS - TAIL_SEGMENTS;
  const app = await runningOn(before);
  const picture = app.lines();
  mockCommits.length = 0;
  app.finish();
  expect(mockCommits.filter((id) => id === 'settled')).toHaveLength(1);
  expect(app.lines()).toHaveLength(before + 19 * 14);
  expect(app.lines().slice(0, before)).toEqual(picture);
  expect(find('ink').children).toHaveLength(3);
});
