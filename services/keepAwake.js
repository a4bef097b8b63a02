// Keeps the screen from sleeping.

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lastChange = Promise.resolve();

// In order, or a short run could let go before it had hold. A refusal only lets the screen sleep.
function change(action) {
  lastChange = lastChange.then(() => action()).catch(() => {});
}

/** Returns a function that lets it sleep again. */
export function keepAwake() {
  change(activateKeepAwakeAsync);
  return () => change(deactivateKeepAwake);
}
