// On a phone, animated styles run on the UI thread, where calling a plain function is a crash.
// Jest and the browser would run such a call happily, so this looks at what each worklet captures.

import { pagesOf, storedAlbum } from '../support/pictures';
import { renderApp } from './support/renderApp';

const mockWorklets = new Map();

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const recording =
    (name) =>
    (worklet, ...rest) => {
      mockWorklets.set(worklet.__workletHash, worklet);
      return reanimated[name](worklet, ...rest);
    };
  const hooks = ['useAnimatedStyle', 'useAnimatedProps', 'useDerivedValue'];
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
  expect(own.length).toBeGreaterThan(15);
  expect(own.flatMap(plainFunctionsIn)).toEqual([]);
});
