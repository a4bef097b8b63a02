import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import App from '../../App';
import { INKS } from '../../context/LookContext';
import { headingOf, lengthOf } from '../support/pictures';
import { SQUARE, storedFriends } from '../support/programs';
import { find, findAll, labelOn, renderApp } from './support/renderApp';

const transformOf = (testID) => Object.assign({}, ...getAnimatedStyle(find(testID)).transform);
const isShaking = (button) => Math.abs(transformOf(button).translateX) > 1;

test('a fresh app has an empty canvas, a centred turtle and untrained friends', async () => {
  const app = await renderApp();
  expect(app.lines()).toEqual([]);
  expect(transformOf('turtle')).toEqual({ translateX: 0, translateY: 0, rotate: '0deg' });
  expect(screen.getAllByLabelText(/, untrained$/)).toHaveLength(5);
});

test('the line grows from the turtle over a tick, and then joins the ink', async () => {
  const app = await renderApp();
  app.tap('step');
  app.wait(40);
  const { scaleY, translateY } = transformOf('stroke');
  expect(scaleY).toBeGreaterThan(0);
  expect(scaleY).toBeLessThan(1);
  expect(transformOf('turtle').translateY).toBeCloseTo(2 * translateY);
  expect([app.isBusy(), app.lines().length]).toEqual([true, 0]);
  app.wait(20);
  app.press('right, step');
  expect(app.lines().map(headingOf)).toEqual([0, 30]);
});

test('the turtle pivots the short way round', async () => {
  const app = await renderApp();
  app.tap('left');
  app.wait(200);
  expect(transformOf('turtle').rotate).toBe('-30deg');
});

test('a friend learns, shows its certificate, and replays in a new colour', async () => {
  const app = await renderApp();
  const lesson = Array(4).fill('step, right').join(', ');
  app.hold('monkey');
  app.press(lesson);
  expect([labelOn('monkey'), findAll('lesson-item').length]).toEqual(['Monkey, in school', 8]);
  app.hold('monkey');
  expect(find('certificate')).toBeTruthy();
  expect([labelOn('monkey'), find('lesson')]).toEqual(['Monkey, trained', null]);
  expect(await app.storedLesson('monkey')).toBe(lesson);

  const shape = app.lines();
  app.press('rake, color, monkey');
  expect(app.lines()).toEqual(shape.map((line) => ({ ...line, color: INKS[1].color })));
});

test('Elephant draws Monkey twelve times', async () => {
  const app = await renderApp(storedFriends({ monkey: '2 step, right' }));
  app.teach('elephant', '12 monkey');
  app.press('rake, elephant');
  expect(app.lines()).toHaveLength(24);
  expect(await app.storedLesson('elephant')).toBe('12 monkey');
});

test.each([
  ['a second pupil', 'owl', 700],
  ['the pupil', 'monkey', 0],
  ['a cycle', 'elephant', 0],
])('school refuses %s with a shake', async (_, button, ms) => {
  const app = await renderApp(storedFriends({ monkey: SQUARE, elephant: 'monkey' }));
  app.hold('monkey');
  app.hold(button, ms);
  const shaken = [20, 20, 20].flatMap((frameMs) => {
    app.wait(frameMs);
    return ['monkey', 'elephant', 'owl'].filter(isShaking);
  });
  expect(new Set(shaken)).toEqual(new Set([button]));
  expect([app.lines(), await app.storedLesson('monkey')]).toEqual([[], '']);
});

test('Size changes the strokes in the middle of a run', async () => {
  const app = await renderApp(storedFriends({ monkey: '4 step' }));
  app.tap('monkey');
  app.wait(60);
  app.tap('size');
  app.finish();
  expect(app.lines().map(lengthOf)).toEqual([40, 40, 10, 10]);
});

test('a lost turtle is pointed to, and Center fetches it', async () => {
  const app = await renderApp();
  app.press('12 step');
  expect(find('turtle-pointer')).toBeTruthy();
  app.press('center');
  app.wait(100);
  expect([find('turtle-pointer'), app.lines().length]).toEqual([null, 12]);
  expect(transformOf('turtle').translateY).toBe(0);
});

test('a screen reader can tap and hold', async () => {
  const app = await renderApp();
  const perform = (button, actionName) =>
    fireEvent(find(button), 'accessibilityAction', { nativeEvent: { actionName } });
  perform('owl', 'longpress');
  perform('step', 'activate');
  fireEvent(find('left'), 'accessibilityTap');
  fireEvent(find('color'), 'click', { nativeEvent: {} });
  fireEvent(find('size'), 'click', { nativeEvent: { pointerType: 'touch' } });
  perform('owl', 'longpress');
  expect(await app.storedLesson('owl')).toBe('step, left, color');
  expect(screen.getAllByRole('button')).toHaveLength(15);
});

test('the run pauses in the background', async () => {
  const app = await renderApp();
  const [, onChange] = AppState.addEventListener.mock.calls.at(-1);
  app.tap('dice', 'dice', 'step');
  act(() => onChange('background'));
  app.wait(600);
  expect(app.lines()).toHaveLength(1);
  act(() => onChange('active'));
  app.finish();
  expect(app.lines()).toHaveLength(3);
});

test('with no stand-ins, friends come from AsyncStorage', async () => {
  await AsyncStorage.setItem('friends', storedFriends({ owl: 'step' }).friends);
  render(<App />);
  expect(await screen.findByLabelText('Owl, trained')).toBeTruthy();
});
