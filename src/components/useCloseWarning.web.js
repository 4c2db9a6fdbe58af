import { useEffect } from 'react';

/**
 * Asks before the window is closed or reloaded, or left by the browser's Back button.
 * @param {boolean} unsaved
 */
export function useCloseWarning(unsaved) {
  useEffect(() => {
    if (!unsaved) return undefined;
    const ask = (/** @type {Event} */ event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
