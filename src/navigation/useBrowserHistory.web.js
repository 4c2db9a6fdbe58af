import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

// React Navigation's own linking would put record ids into the address and so into the browser's
// synced history. Here the address never changes: there is one entry for each step back.

/**
 * How many times the user can go back before leaving the app.
 * @param {import('@react-navigation/native').NavigationState | undefined} state
 * @returns {number}
 */
function depthOf(state) {
  if (!state) return 0;
  const own = state.type === 'tab' ? Math.min(1, state.index) : state.index;
  const under = state.type === 'tab' ? [state.routes[state.index]] : state.routes;
  return under.reduce((depth, route) => depth + depthOf(/** @type {any} */ (route.state)), own);
}

const entryDepth = () => Number(history.state?.depth ?? 0);

/** @param {ReturnType<typeof useNavigationContainerRef>} navigation */
function followNavigation(navigation) {
  /** While the history is on its way to where the app has already gone. */
  let travelling = false;

  function sync() {
    if (travelling || !navigation.isReady()) return;
    const depth = depthOf(navigation.getRootState());
    while (entryDepth() < depth) history.pushState({ depth: entryDepth() + 1 }, '');
    if (entryDepth() === depth) return;
    travelling = true;
    history.go(depth - entryDepth());
  }

  function onPopState() {
    const byUser = !travelling;
    travelling = false;
    if (byUser && navigation.isReady() && entryDepth() < depthOf(navigation.getRootState())) {
      // A dialog or sheet closes first, as with Android's Back.
      if (!document.querySelector('[aria-modal="true"]')) navigation.goBack();
      else document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    }
    // A changed form may have held the screen, which then needs its entry back.
    setTimeout(sync);
  }
  return { sync, onPopState };
}

/** Props for the navigation container that make the browser's Back leave the screen, not the app. */
export function useBrowserHistory() {
  const ref = useNavigationContainerRef();
  const [{ sync, onPopState }] = useState(() => followNavigation(ref));
  useEffect(() => {
    window.addEventListener('popstate', onPopState);
    return () => window.removeEventListener('popstate', onPopState);
  }, [onPopState]);
  return { ref, onReady: sync, onStateChange: sync };
}
