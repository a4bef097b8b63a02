// A clock that moves only when a test moves it.

const EPOCH_MS = 1_800_000_000_000;

export function createFakeClock() {
  let now = 0;
  let alarms = [];

  return {
    now: () => now,
    date: () => EPOCH_MS + now,

    after(delayMs, action) {
      const alarm = { at: now + delayMs, action };
      alarms = [...alarms, alarm].sort((a, b) => a.at - b.at);
      return () => (alarms = alarms.filter((other) => other !== alarm));
    },

    alarmCount: () => alarms.length,

    advance(ms) {
      const end = now + ms;
      while (alarms[0]?.at <= end) {
        const { at, action } = alarms.shift();
        now = Math.max(now, at);
        action();
      }
      now = end;
    },

    /** Time passes and no alarm rings, as when the app is blocked. */
    stall: (ms) => (now += ms),
  };
}
