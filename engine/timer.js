// One alarm on the injected clock. Setting it again replaces the earlier one.

export function createTimer(clock) {
  let cancelAlarm = null;

  function cancel() {
    cancelAlarm?.();
    cancelAlarm = null;
  }

  return {
    cancel,
    isSet: () => cancelAlarm !== null,
    set(delayMs, action) {
      cancel();
      cancelAlarm = clock.after(delayMs, () => {
        cancelAlarm = null;
        action();
      });
    },
  };
}
