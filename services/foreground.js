// Tells when the app leaves or regains the screen.

import { AppState } from 'react-native';

/** Returns a function that stops listening. */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
