import { useEffect, useState } from 'react';

// A launch loads only what the cellar's list needs. The other screens follow once that is drawn, so
// they are there before anyone can tap.

/** @typedef {typeof import('./screens')} Screens */

/** @type {Screens | undefined} */
let screens;

export const loadScreens = async () => (screens ??= await import('./screens'));

/**
 * Stands in for one of those screens. `React.lazy` would hold it back for 300 ms, however soon it came.
 * @param {keyof Screens} name
 */
export const later = (name) =>
  function Later(/** @type {any} */ props) {
    const [outcome, setOutcome] = useState(/** @type {{error?: unknown}} */ ({}));
    useEffect(() => {
      if (!screens)
        loadScreens().then(
          () => setOutcome({}),
          (error) => setOutcome({ error }),
        );
    }, []);
    // The error boundary's Try again starts afresh.
    if (outcome.error) throw outcome.error;
    const Screen = /** @type {import('react').ComponentType<any> | undefined} */ (screens?.[name]);
    return Screen ? <Screen {...props} /> : null;
  };
