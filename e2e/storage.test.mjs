import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { browserTests, stored, userOf } from './browser.mjs';

const { inBrowser } = await browserTests();

const oban = aBottle({ name: 'Oban 14' });
const entries = entriesOf({ bottles: [oban, aBottle({ name: 'Jura 10' })] });
const ELSEWHERE = 'open in another window';

async function anotherWindow({ context, url }) {
  const page = await context.newPage();
  await page.goto(url);
  const user = userOf(page);
  await user.see(ELSEWHERE);
  return { page, ...user };
}

async function devtoolsOf({ context, page, url }) {
  const session = await context.newCDPSession(page);
  return (method, options) => session.send(method, { origin: new URL(url).origin, ...options });
}

const isFavorite = (page, name) => userOf(page).find('checkbox', `Favorite: ${name}`).isChecked();

inBrowser(
  'format 1 with 20,000 tastings opens whole, before and after it is stored as today’s format',
  {
    entries: (() => {
      const old = JSON.parse(readFileSync('test/fixtures/format-1.json'));
      for (let at = 0; at < 20000; at += 1) {
        old[`tasting:m${at}`] = old['tasting:t000005'].replace('t000005', `m${at}`);
      }
      return old;
    })(),
  },
  async ({ page, tap, tab, see }) => {
    for (let launch = 0; launch < 2; launch += 1) {
      await tap('Later');
      await see('3 bottles');
      await tab('Tastings');
      await see(/20,?003 notes/);
      await stored(page, '"levelAt":null');
      assert.equal(await page.getByText('could not be read').count(), 0);
      await page.reload();
    }
  },
);

for (const [where, setUp] of Object.entries({
  'with Web Locks': () => {},
  'on plain http': () => delete Navigator.prototype.locks,
})) {
  inBrowser(
    `one window holds the journal, and another takes it over ${where}`,
    { entries },
    async (first) => {
      await first.context.addInitScript(setUp);
      await first.page.reload();
      await first.see('2 bottles');
      const [second, third] = [await anotherWindow(first), await anotherWindow(first)];

      await first.tap('Favorite: Oban', 'checkbox');
      await third.tap('Use here');
      await first.see(ELSEWHERE);
      await third.tap('Favorite: Jura', 'checkbox');
      await second.see(ELSEWHERE);

      await first.tap('Use here');
      await third.see(ELSEWHERE);
      assert.deepEqual(
        [await isFavorite(first.page, 'Oban'), await isFavorite(first.page, 'Jura')],
        [true, true],
      );
    },
  );
}

inBrowser(
  'on plain http, a window that answers late keeps the journal',
  { entries },
  async (first) => {
    await first.context.addInitScript(() => delete Navigator.prototype.locks);
    await first.page.reload();
    await first.see('2 bottles');
    await first.page.evaluate(() => {
      const { postMessage } = BroadcastChannel.prototype;
      BroadcastChannel.prototype.postMessage = function late(message) {
        BroadcastChannel.prototype.postMessage = postMessage;
        setTimeout(() => this.postMessage(message), 1000);
      };
    });
    const second = await anotherWindow(first);
    await second.see(ELSEWHERE);
    await first.see('2 bottles');
  },
);

inBrowser(
  'a window with a changed form keeps the journal, until it closes',
  { entries },
  async (first) => {
    await first.tap('Add bottle');
    await first.type('Name', 'Talisker');
    const second = await anotherWindow(first);
    await second.tap('Use here');
    await second.see('has a form open');
    assert.equal(await first.find('textbox', 'Name').inputValue(), 'Talisker');
    await first.page.close();
    await second.see('2 bottles');
  },
);

inBrowser(
  'a lost connection is opened again on Retry, and closing asks until then',
  { entries },
  async (app) => {
    await app.see('2 bottles');
    await app.page.evaluate(() => {
      const { transaction } = IDBDatabase.prototype;
      IDBDatabase.prototype.transaction = function closed(...given) {
        IDBDatabase.prototype.transaction = transaction;
        this.close();
        return transaction.apply(this, given);
      };
    });
    const asksToClose = () =>
      app.page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
    await app.tap('Favorite: Oban', 'checkbox');
    await app.see('not saved yet');
    assert.equal(await asksToClose(), true);
    await app.tap('Retry');
    await stored(app.page, '"favorite":true');
    assert.equal(await asksToClose(), false);
  },
);

inBrowser('closing asks while a save is still under way', { entries }, async ({ find }) => {
  const asked = await find('checkbox', 'Favorite: Oban').evaluate((star) => {
    star.click();
    return !dispatchEvent(new Event('beforeunload', { cancelable: true }));
  });
  assert.equal(asked, true);
});

inBrowser('a store that is cleared under the app can be written back', { entries }, async (app) => {
  await app.see('2 bottles');
  await (
    await devtoolsOf(app)
  )('Storage.clearDataForOrigin', { storageTypes: 'indexeddb' });
  await app.see('has been cleared');
  await app.tap('Favorite: Oban', 'checkbox');
  await app.tap('Write it back');
  await stored(app.page, 'Jura 10');
  await app.page.reload();
  await app.see('2 bottles');
  assert.equal(await isFavorite(app.page, 'Oban'), true);
});

const bulky = Array.from({ length: 100 }, () =>
  aTasting(oban, { nose: randomBytes(9000).toString('hex') }),
);

inBrowser(
  'a full quota is named, and emptying Recently deleted still frees space',
  { entries: entriesOf({ bottles: [oban, aBottle({ name: 'Jura 10' })], tastings: bulky }) },
  async (app) => {
    const devtools = await devtoolsOf(app);
    await devtools('Storage.overrideQuotaForOrigin', { quotaSize: 1000 });
    // For half a minute, Chromium goes by the room that it last found.
    await app.page.waitForTimeout(31000);
    await app.tap('Favorite: Jura', 'checkbox');
    await app.see('The storage is full');
    await app.tap('Oban 14');
    await app.tap('Delete bottle');
    await app.tap('Delete with');
    await app.tab('More');
    await app.tap('Recently deleted');
    await app.tap('Empty');
    await app.tap('Erase');
    await app.page.waitForTimeout(500);
    app.page.once('dialog', (dialog) => dialog.accept());
    await app.page.reload();
    await app.see('1 bottle');
  },
);

inBrowser('the browser is asked to keep the journal', {}, async ({ context, page, tap }) => {
  await context.addInitScript(() => (navigator.storage.persist = () => (window.asked = true)));
  await page.reload();
  await tap('Yes');
  assert.equal(await page.evaluate(() => window.asked), true);
});
