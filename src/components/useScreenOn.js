import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

let locks = 0;

/** Returns what lets go. A browser may refuse, as on a low battery, and the screen then dims as usual. */
function lock() {
  const tag = `screen-${++locks}`;
  const locking = activateKeepAwakeAsync(tag);
  locking.catch(() => {});
  return () => void locking.then(() => deactivateKeepAwake(tag)).catch(() => {});
}

/**
 * Keeps the display from sleeping while this screen is the one in front.
 * @param {boolean} [wanted]
 */
export function useScreenOn(wanted = true) {
  const on = useIsFocused() && wanted;
  useEffect(() => {
    if (!on) return undefined;
    let unlock = lock();
    // A browser drops the lock whenever its tab is hidden.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      unlock();
      unlock = lock();
    });
    return () => {
      subscription.remove();
      unlock();
    };
  }, [on]);
}
