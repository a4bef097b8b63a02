// When the touch being handled happened, in milliseconds since the epoch. This runs on the UI
// thread, which hears of a touch at once even while JavaScript is stalled.

export function touchTime() {
  'worklet';
  return Date.now();
}
