// Android's back button.

import { BackHandler } from 'react-native';

/** Takes over the button, so that it does not leave the app. Returns a function that gives it back. */
export function onBackButton(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
