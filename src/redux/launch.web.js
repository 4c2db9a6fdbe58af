import { followInstall, protectStorage } from './device/install/browserInstall.js';
import { followServiceWorker, letUpdateIn } from './device/install/serviceWorker.js';
import { deferSharedCode } from './device/install/sharedCode.js';
import { browserDatabase } from './device/storage/browserDatabase.js';
import { claimJournal } from './device/storage/oneWindow.js';
import { heldElsewhere, loadStarted, selectIsSaved } from './device/storage/status.js';
import { openJournal } from './store.js';

/** Whether a form would ask before the window closes. */
const hasUnsavedForm = () => !window.dispatchEvent(new Event('beforeunload', { cancelable: true }));

/** Opens this browser's journal, once no other window holds it. */
export function launchJournal() {
  const database = browserDatabase(() => journal.saveNow());
  const journal = openJournal(database, { waitToStart: true });
  const { store } = journal;
  const isUnsaved = () =>
    store.getState().storage.phase === 'ready' && !selectIsSaved(store.getState());

  window.addEventListener('beforeunload', (event) => isUnsaved() && event.preventDefault());
  // A page that comes back from the browser's cache has lost its lock, and may be out of date.
  window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

  store.dispatch(followInstall());
  void store.dispatch(followServiceWorker());

  // Firefox asks the user, so this waits until there is something to keep.
  const stopAsking = store.subscribe(() => {
    if (!store.getState().journal.settings.ageConfirmed) return;
    stopAsking();
    void store.dispatch(protectStorage());
  });

  const takeOver = claimJournal({
    onElsewhere: (reason) => store.dispatch(heldElsewhere(reason)),
    onHeld() {
      // Not after a hand-over, when the other window is in the middle of loading its version.
      if (store.getState().storage.phase !== 'elsewhere') void letUpdateIn();
      store.dispatch(loadStarted());
      journal.start();
    },
    async reasonToStay() {
      await journal.saveNow();
      if (isUnsaved()) return 'The other window could not save its latest changes.';
      return hasUnsavedForm() ? 'The other window has a form open. Save or close it first.' : null;
    },
  });
  deferSharedCode();
  return { ...journal, takeOver };
}
