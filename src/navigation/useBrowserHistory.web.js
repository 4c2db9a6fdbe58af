import { useEffect, useState } from 'react';
import { onLayersChange, openLayers } from '../components/overlays/openLayers';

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

/** @param {import('./Root').NavigationRef} navigation */
function followNavigation(navigation) {
  /** While the history is on its way to where the app has already gone. */
  let travelling = false;
  /** A dialog or sheet is a step too, and closes first, as with Android's Back. */
  const appDepth = () => depthOf(navigation.getRootState()) + openLayers();

  function sync() {
    if (travelling || !navigation.isReady()) return;
    const depth = appDepth();
    while (entryDepth() < depth) history.pushState({ depth: entryDepth() + 1 }, '');
    if (entryDepth() === depth) return;
    travelling = true;
    history.go(depth - entryDepth());
  }

  function onPopState() {
    const byUser = !travelling;
    travelling = false;
    if (byUser && navigation.isReady() && entryDepth() < appDepth()) {
      if (openLayers() === 0) navigation.goBack();
      else document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    }
    // A changed form may have held the screen, which then needs its entry back.
    setTimeout(sync);
  }
  return { sync, onPopState };
}

/**
 * Makes the browser's Back leave the screen, not the app.
 * @type {typeof import('./useBrowserHistory.js').useBrowserHistory}
 */
export function useBrowserHistory(navigation) {
  const [{ sync, onPopState }] = useState(() => followNavigation(navigation));
  useEffect(() => {
    window.addEventListener('popstate', onPopState);
    return () => window.removeEventListener('popstate', onPopState);
  }, [onPopState]);
  // A moment later, since a dialog often closes only for a screen or another dialog to open.
  useEffect(() => onLayersChange(() => setTimeout(sync)), [sync]);
  return sync;
}
