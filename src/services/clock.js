export const clock = {
  now: () => Date.now(),

  /** Calls callback once after delayMs. Returns a function that cancels the timer. */
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
