// On a phone, worklets run on the UI thread, where calling a plain function is a crash.
// Jest and the browser would run such a call happily, so this looks at what each worklet captures.

import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pagesOf, storedAlbum } from '../support/pictures';
import { renderApp } from './support/renderApp';

const mockWorklets = new Map();

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const recording =
    (name) =>
    (...given) => {
      given
        .filter((one) => one?.__workletHash)
        .forEach((one) => mockWorklets.set(one.__workletHash, one));
      return reanimated[name](...given);
    };
  const hooks = ['useAnimatedProps', 'useDerivedValue'];
  return {
    __esModule: true,
    ...reanimated,
    ...Object.fromEntries(hooks.map((name) => [name, recording(name)])),
  };
});

const isOwn = (worklet) => !worklet.__initData?.location.includes('node_modules');

function plainFunctionsIn(worklet) {
  return Object.entries(worklet.__closure)
    .filter(([, captured]) => typeof captured === 'function')
    .flatMap(([name, captured]) => {
      if (!captured.__workletHash) return name;
      return isOwn(captured) ? plainFunctionsIn(captured) : [];
    });
}

test('no worklet of the app captures a plain function', async () => {
  const app = await renderApp(storedAlbum(pagesOf(1)));
  app.teach('owl', 'step');
  app.tap('album');
  app.hold('album');
  app.hold('rake');
  app.wait(2700);

  const own = [...mockWorklets.values()].filter(isOwn);
  expect(own.length).toBeGreaterThanOrEqual(2);
  expect(own.flatMap(plainFunctionsIn)).toEqual([]);
});

test('gestures are worklets, whose only plain function is the one that they send to JavaScript', async () => {
  const app = await renderApp(storedAlbum(pagesOf(1)));
  app.hold('album');
  for (const name of ['step', 'turtle', 'touch-surface']) {
    const { onTouchesDown, onTouchesUp, onFinalize } = getByGestureTestId(name).handlers;
    for (const worklet of [onTouchesDown, onTouchesUp, onFinalize]) {
      expect(plainFunctionsIn(worklet).filter((one) => one !== 'scheduleOnRN')).toEqual(['report']);
    }
  }
});
