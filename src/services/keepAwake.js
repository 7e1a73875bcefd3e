import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. If the system refuses, its screen timeout applies. */
  acquire() {
    // A tag per lock, so that a late release never cancels a newer lock.
    lockCount += 1;
    const tag = `equis-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => {});
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  },
};
