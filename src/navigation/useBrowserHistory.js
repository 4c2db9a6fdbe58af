/**
 * Props for the navigation container that tie it to the browser's Back button. A phone needs none.
 * @type {() => object}
 */
export const useBrowserHistory = () => ({});
