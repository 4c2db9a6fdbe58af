import { useEffect, useState } from 'react';

// A launch loads only what the cellar's list needs. The other screens follow once that is drawn,
// and a tap that comes sooner waits for them.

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
    const Screen = /** @type {import('react').ComponentType<any> | undefined} */ (screens?.[name]);
    useEffect(() => {
      // What counts is what was drawn: they may have arrived since.
      if (!Screen)
        loadScreens().then(
          () => setOutcome({}),
          (error) => setOutcome({ error }),
        );
    }, [Screen]);
    // The error boundary's Try again starts afresh.
    if (outcome.error) throw outcome.error;
    return Screen ? <Screen {...props} /> : null;
  };
