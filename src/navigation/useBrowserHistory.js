/**
 * Ties the navigator to the browser's Back button, which a phone lacks. The function that it
 * returns is to be called whenever the navigator's state changes.
 * @type {(navigation: import('./Root').NavigationRef) => () => void}
 */
export const useBrowserHistory = () => () => {};
