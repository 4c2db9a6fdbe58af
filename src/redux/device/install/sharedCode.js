// It sets up the loader that is wrapped here.
import 'expo';

/**
 * Expo loads the code that several lazy chunks share at launch, which needs none of it. The build
 * turns that script's tag into a `meta`, and this loads it ahead of the first chunk instead.
 */
export function deferSharedCode() {
  const shared = document.querySelector('meta[name="shared-code"]')?.getAttribute('content');
  const metro = /** @type {{__loadBundleAsync: (path: string) => Promise<void>}} */ (
    /** @type {unknown} */ (globalThis)
  );
  // It loads each path only once.
  const load = metro.__loadBundleAsync;
  if (shared) metro.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}
