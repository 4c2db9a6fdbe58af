// The service worker keeps one version's files. A newer one waits beside it until the window that
// holds the journal lets it in, since that window may yet load a part of its own version.
import { installChanged } from './status.js';

/** @import { Thunk } from '../../store.js' */

const workerUrl = () => new URL('service-worker.js', location.href).href;

/** Under a path, the worker of an app at the root answers until this app has its own. */
const isOwn = (/** @type {ServiceWorker | null | undefined} */ worker) =>
  worker?.scriptURL === workerUrl();

/** @returns {Thunk<Promise<boolean>>} Saves, and says whether all would outlive a reload. */
const canReload =
  () =>
  async (_dispatch, _getState, { saveNow }) => {
    await saveNow();
    return dispatchEvent(new Event('beforeunload', { cancelable: true }));
  };

/**
 * Keeps the app's files for use offline, and looks for a new version whenever the app comes up.
 * @returns {Thunk<Promise<void>>}
 */
export const followServiceWorker = () => async (dispatch) => {
  // Plain http has none, except on this computer.
  const { serviceWorker } = navigator;
  let isServed = isOwn(serviceWorker?.controller);
  dispatch(installChanged({ worksOffline: isServed }));

  serviceWorker?.addEventListener('controllerchange', async () => {
    const isReplaced = isServed;
    isServed = isOwn(serviceWorker.controller);
    dispatch(installChanged({ worksOffline: isServed }));
    if (isReplaced && (await dispatch(canReload()))) location.reload();
  });

  const registration = await serviceWorker?.register(workerUrl()).catch(() => {});
  if (!registration) return;
  function report() {
    const { active, waiting, installing } = /** @type {ServiceWorkerRegistration} */ (registration);
    installing?.addEventListener('statechange', report, { once: true });
    if (active) dispatch(installChanged({ worksOffline: true }));
    if (active && waiting) dispatch(installChanged({ hasUpdate: true }));
  }
  report();
  registration.addEventListener('updatefound', report);
  // An installed app may stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
};

/** Lets a waiting version in, if there is one. Every window then starts again on it. */
export async function letUpdateIn() {
  const registration = await navigator.serviceWorker?.getRegistration().catch(() => {});
  const waiting = registration?.active ? registration.waiting : null;
  if (!isOwn(waiting)) return false;
  waiting?.postMessage({ type: 'SKIP_WAITING' });
  return true;
}

/** @returns {Thunk<Promise<boolean>>} False if that would lose something unsaved. */
export const update = () => async (dispatch) => {
  if (!(await dispatch(canReload()))) return false;
  if (!(await letUpdateIn()) || !isOwn(navigator.serviceWorker.controller)) location.reload();
  return true;
};
