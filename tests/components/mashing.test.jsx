import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { faultsIn, mash, playMash } from '../support/mashing';
import { find, labelOn, renderApp } from './support/renderApp';

test('500 random presses, holds and resizes leave the app working', async () => {
  const errors = jest.spyOn(console, 'error');
  const app = await renderApp();
  const hands = { ...app, wait: (ms) => act(() => app.clock.advance(ms)) };
  const resting = new Set();
  for (const [count, action] of fc.sample(mash, 500).entries()) {
    await playMash(hands, resting, action);
    if (count % 100 === 0) app.wait(20);
  }
  resting.forEach((button) => app.up(button));
  if (find('album-view')) app.tap('album');
  app.wait(700);

  app.press('rake, 2 step');
  expect([app.lines().length, labelOn('dice')]).toEqual([2, 'Dice, 1']);
  expect(faultsIn(await app.storedFriends())).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
