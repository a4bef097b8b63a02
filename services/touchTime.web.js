// A browser has one thread, but stamps each event as it happens. Gesture-handler drops that stamp,
// so it is read from the event being dispatched.

export function touchTime() {
  const age = window.event ? performance.now() - window.event.timeStamp : 0;
  return Date.now() - age;
}
