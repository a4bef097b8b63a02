// What a tick may and may not render.

import Svg, { Path } from 'react-native-svg';

import { RECENT_SEGMENTS, TAIL_SEGMENTS } from '../../screens/DrawingScreen/components/Ink';
import { drawnBy, pageOf, scribble, storedAlbum } from '../support/pictures';
import { storedFriends } from '../support/programs';
import { find, renderApp } from './support/renderApp';

const mockRenders = [];

/** A module in which one component notes each of its renders. */
function mockWatched(path, name) {
  const { createElement, memo } = require('react');
  const module = jest.requireActual(path);
  const Watched = (props) => (mockRenders.push(name), createElement(module[name], props));
  return { ...module, [name]: module[name].type ? memo(Watched) : Watched };
}

jest.mock('../../components/PictureButton', () =>
  mockWatched('../../components/PictureButton', 'PictureButton'),
);
jest.mock('../../components/ink/Lines', () =>
  mockWatched('../../components/ink/Lines', 'PlannedSheet'),
);

async function runningOn(segmentCount) {
  const lessons = { monkey: '2 step, color, size, 3 step, center', owl: '12 monkey' };
  const app = await renderApp(storedAlbum([pageOf('p', scribble(segmentCount), { lessons })]));
  app.restore();
  expect(mockRenders).toEqual(expect.arrayContaining(['PictureButton', 'PlannedSheet']));
  const picture = app.lines();
  app.tap('owl');
  mockRenders.length = 0;
  app.finish();
  return { app, picture };
}

test('ticks render neither the buttons nor the settled ink', async () => {
  const { app, picture } = await runningOn(8 * RECENT_SEGMENTS);
  expect(app.lines()).toHaveLength(picture.length + 60);
  expect(mockRenders).toEqual([]);
});

test('the ink settles in one go, with no line lost or doubled, on at most three Svgs', async () => {
  const { app, picture } = await runningOn(RECENT_SEGMENTS - TAIL_SEGMENTS);
  expect(mockRenders).toEqual(['PlannedSheet']);
  expect(app.lines()).toHaveLength(picture.length + 60);
  expect(app.lines().slice(0, picture.length)).toEqual(picture);
  expect(find('ink').findAllByType(Svg)).toHaveLength(3);
});

test('a line that is taken back and drawn another way is not shown as it was', async () => {
  const app = await renderApp(storedAlbum([pageOf('p', drawnBy('255 step, center'))]));
  app.restore();
  app.hold('owl');
  app.press('step, undo, 3 right, step');
  expect(app.lines().slice(254)).toMatchObject([{ x2: 0 }, { x2: 40, y2: 0 }]);
});

test('a long call that is completed at once is settled at once, in few paths', async () => {
  const lessons = { monkey: 'step, right, color', owl: '24 monkey, right', mouse: '36 owl' };
  const app = await renderApp(storedFriends(lessons));
  app.hold('elephant');
  app.tap('mouse', 'left');
  app.finish();
  expect(find('ink').findAllByType(Path)).toHaveLength(132);
});
