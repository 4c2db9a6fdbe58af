import { browserName } from '../storage/browserName.js';
import { installChanged, selectInstall } from './status.js';

/** @import { Thunk } from '../../store.js' */

/** Every browser there is WebKit. An iPad calls itself a Mac, but no Mac has a touch screen. */
const isIos = () =>
  /iPhone|iPad|iPod/.test(navigator.userAgent) ||
  (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0);

/** @type {{prompt: () => Promise<unknown>} | undefined} */
let installDialog;

/**
 * Asks the browser not to erase the journal when the disk runs low. Firefox asks the user.
 * @returns {Thunk<Promise<void>>}
 */
export const protectStorage = () => async (dispatch, getState) => {
  // In a tab there, the week without a visit still counts.
  if (selectInstall(getState()).needsHomeScreen) return;
  if (await navigator.storage?.persist?.()) dispatch(installChanged({ isProtected: true }));
};

/** @returns {Thunk<void>} */
export const followInstall = () => (dispatch) => {
  const isInstalled =
    matchMedia('(display-mode: standalone)').matches || Object(navigator).standalone === true;
  dispatch(
    installChanged({
      inBrowser: true,
      isInstalled,
      needsHomeScreen: isIos() && !isInstalled,
      isProtected: isIos() && isInstalled,
    }),
  );
  addEventListener('beforeinstallprompt', (event) => {
    installDialog = Object(event);
    dispatch(installChanged({ canInstall: true }));
  });
  addEventListener('appinstalled', () => {
    dispatch(installChanged({ isInstalled: true, canInstall: false }));
    void dispatch(protectStorage());
  });
};

/**
 * Opens the browser's dialog, which serves once.
 * @returns {Thunk<void>}
 */
export const install = () => (dispatch) => {
  installDialog?.prompt().catch(() => {});
  dispatch(installChanged({ canInstall: false }));
};

const PUT_OFF_MS = 7 * 24 * 3600 * 1000;
const putOffKey = () => browserName('home screen put off');

/** Whether the user chose to stay in the browser within the last week. */
export const isHomeScreenPutOff = () =>
  Date.now() - Number(localStorage.getItem(putOffKey())) < PUT_OFF_MS;

export function putOffHomeScreen() {
  try {
    localStorage.setItem(putOffKey(), String(Date.now()));
  } catch {
    // On a full disk, the next launch asks again.
  }
}
