import { entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { IPHONE, withShareSheet } from '../phones.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

/** In the page: a service worker with a newer one waiting. */
function withUpdate() {
  const registration = Object.assign(new EventTarget(), { active: {}, waiting: {} });
  Object.assign(navigator.serviceWorker ?? {}, { register: async () => registration });
}

export async function tour(walk) {
  await walk(
    entriesOf(),
    async (page, visit) => {
      await userOf(page).see('Safari erases');
      await visit('home-screen');
    },
    IPHONE,
  );
  await walk(
    sampleJournal(),
    async (page, visit) => {
      const { tap, see } = userOf(page);
      await see('1. Back up');
      await visit('home-screen-with-records');
      await page.evaluate(() => (window.sheet.isTapStale = true));
      await tap('Back up');
      await see('Ready to share');
      await visit('ready-to-share');
    },
    { ...IPHONE, beforeLoad: withShareSheet },
  );
  await walk(
    sampleJournal(),
    async (page, visit) => {
      const { tap, tab, see } = userOf(page);
      await see('A new version');
      await visit('update');
      await tap('Later');
      await tab('More');
      await tap('Install the app');
      await visit('install');
    },
    { beforeLoad: withUpdate },
  );
}
