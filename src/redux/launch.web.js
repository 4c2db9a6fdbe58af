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

  // Otherwise the browser may evict the journal when the disk runs low. Firefox asks the user, so
  // this waits until there is something to keep.
  const stopAsking = store.subscribe(() => {
    if (!store.getState().journal.settings.ageConfirmed) return;
    stopAsking();
    navigator.storage?.persist?.();
  });

  const takeOver = claimJournal({
    onElsewhere: (reason) => store.dispatch(heldElsewhere(reason)),
    onHeld() {
      store.dispatch(loadStarted());
      journal.start();
    },
    async reasonToStay() {
      await journal.saveNow();
      if (isUnsaved()) return 'The other window could not save its latest changes.';
      return hasUnsavedForm() ? 'The other window has a form open. Save or close it first.' : null;
    },
  });
  return { ...journal, takeOver };
}
