import { useEffect } from 'react';

import { watchForeground } from './foreground.ts';

/** A browser may have no wake lock, or refuse one on a low battery. */
async function requestLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request();
  } catch {
    return null;
  }
}

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): null {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | null> | undefined;
    // The browser takes the lock away each time that the page is hidden.
    const stopWatching = watchForeground((isInFront) => {
      if (isInFront) lock = requestLock();
    });
    return () => {
      stopWatching();
      void lock?.then((held) => held?.release());
    };
  }, []);
  return null;
}
