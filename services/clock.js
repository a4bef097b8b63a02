// The device's clock, in the shape that the engine takes.

export const clock = {
  /** Milliseconds that only go forward, for measuring. */
  now: () => performance.now(),

  /** Milliseconds since the epoch, for records. */
  date: () => Date.now(),

  /** Runs an action later. Returns a function that cancels it. */
  after(delayMs, action) {
    const timeout = setTimeout(action, delayMs);
    return () => clearTimeout(timeout);
  },
};
