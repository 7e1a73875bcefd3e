/** Returns the clock service, stopped at startTime (epoch milliseconds) until advanceTime or setTime moves it. */
export function createFakeClock(startTime) {
  let time = startTime;
  const timers = new Set();

  function findDueTimer(endTime) {
    return [...timers]
      .filter(({ dueTime }) => dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  return {
    now: () => time,
    startTimer(callback, delayMs) {
      const timer = { callback, dueTime: time + delayMs };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    /** Moves time forward by durationMs and runs the timers that become due, in order. */
    advanceTime(durationMs) {
      const endTime = time + durationMs;
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        timers.delete(timer);
        time = Math.max(time, timer.dueTime);
        timer.callback();
      }
      time = endTime;
    },

    /** Sets the time without running any timer, as in a suspended or busy app. */
    setTime(nextTime) {
      time = nextTime;
    },
  };
}
