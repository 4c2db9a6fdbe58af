/**
 * Asks before the window is closed or reloaded. A phone gives an app no such chance.
 * @type {(unsaved: boolean) => void}
 */
export const useCloseWarning = () => {};
