// The whole app under a native preset, pressed through the events that gesture-handler sends.

import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import App from '../../../App';
import { createFakeClock } from '../../support/fakeClock';
import { createMemoryStorage } from '../../support/memoryStorage';
import { newId } from '../../support/playground';
import { linesOf } from '../../support/pictures';
import { pressesOf, textOf } from '../../support/programs';

const TOUCHES = { down: 1, up: 3 };
const FRAME_MS = 20;

export const find = (testID) => screen.queryByTestId(testID, { includeHiddenElements: true });
export const findAll = (testID) => screen.queryAllByTestId(testID, { includeHiddenElements: true });
export const labelOn = (testID) => find(testID).props['aria-label'];

function emit(button, event) {
  const { handlerTag } = getByGestureTestId(button);
  act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, ...event }));
}

export async function renderApp(stored = {}) {
  const clock = createFakeClock();
  const storage = createMemoryStorage(stored);
  const app = {
    storage,
    clock,

    resize: (size) => act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } })),

    down: (button) => emit(button, { eventType: TOUCHES.down, changedTouches: [{ id: 0 }] }),

    up(button) {
      emit(button, { eventType: TOUCHES.up, changedTouches: [{ id: 0 }] });
      emit(button, { oldState: State.BEGAN, state: State.FAILED });
    },

    /** Time passes for the engine and for the animations. */
    wait(ms) {
      for (let left = ms; left > 0; left -= FRAME_MS) {
        act(() => clock.advance(Math.min(left, FRAME_MS)));
        act(() => jest.advanceTimersByTime(Math.min(left, FRAME_MS)));
      }
    },

    async settle() {
      for (let turn = 0; turn < 3; turn++) await act(async () => clock.advance(0));
    },

    hold(button, ms = 700) {
      app.down(button);
      app.wait(ms);
      app.up(button);
    },

    tap: (...buttons) => buttons.forEach((button) => app.hold(button, 0)),

    tapPage: (id) => emit(`page-${id}`, { oldState: State.BEGAN, state: State.ACTIVE }),

    isBusy: () => find('canvas').props['aria-busy'],

    finish() {
      while (app.isBusy()) act(() => clock.advance(60));
    },

    press(text) {
      for (const { button, repeat } of pressesOf(text)) {
        while (labelOn('dice') !== `Dice, ${repeat}`) app.tap('dice');
        app.tap(button);
        app.finish();
      }
    },

    teach(friend, text) {
      app.hold(friend);
      app.press(text);
      app.hold(friend);
    },

    lines: () =>
      linesOf(
        find('ink')
          .findAllByType(Path)
          .map(({ props }) => props),
      ),

    async storedFriends() {
      await app.settle();
      return JSON.parse(storage.values.get('friends'));
    },

    async storedLesson(friend) {
      return textOf((await app.storedFriends()).find(({ id }) => id === friend).program);
    },
  };

  app.resize({ width: 1024, height: 768 });
  render(<App device={{ clock, newId, storage }} />);
  await app.settle();
  return app;
}
