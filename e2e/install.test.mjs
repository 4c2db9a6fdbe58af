import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { aBottle, entriesOf } from '../test/records.js';
import { filesOfZip } from '../test/zip.js';
import { backUp, pick } from './backups.mjs';
import { browserTests, userOf } from './browser.mjs';
import { attach, sidewaysJpeg } from './photoFiles.mjs';
import { pickFiles } from './pickFiles.mjs';
import { printedBy } from './printing.mjs';
import { hostSite, publishNext } from './site.mjs';
import { asInstalled, IPHONE } from './phones.mjs';

const { browser, inBrowser } = await browserTests();

const isServedByWorker = (page) =>
  page.waitForFunction(() =>
    navigator.serviceWorker.controller?.scriptURL.startsWith(location.href),
  );

/** A first visit, with an empty journal, until all of the app is on the device. */
async function visit(t, at, options) {
  const session = await browser.open({ at, serviceWorkers: 'allow', ...options });
  t.after(() => session.context.close());
  await userOf(session.page).tap('Yes');
  await isServedByWorker(session.page);
  return session;
}

/** Closes the window and opens another. */
async function relaunch(page) {
  const [context, url] = [page.context(), page.url()];
  await page.close();
  const next = await context.newPage();
  await next.goto(url);
  return next;
}

async function addBottle(page, name, photo) {
  const { tap, type, find, see } = userOf(page);
  await tap('Add bottle');
  await type('Name', name);
  await type('ABV', '43');
  if (photo) {
    await attach(page, photo);
    await find('button', 'Remove photo').waitFor();
  }
  await tap('Save');
  await see('Bottle added');
}

/** What happens when the user comes back to the app. Resolves to how the download ended. */
const lookForUpdate = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const found = new Promise((resolve) => (registration.onupdatefound = resolve));
    document.dispatchEvent(new Event('visibilitychange'));
    await found;
    const worker = registration.installing;
    await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker.state;
  });

const hasTitle = (page, title) => page.waitForFunction((t) => document.title === t, title);

test('Chromium can install it under a path', async (t) => {
  const { url } = await hostSite(t);
  const { context, page, problems } = await visit(t, url, { onDisk: true });
  const devtools = await context.newCDPSession(page);
  assert.deepEqual(await devtools.send('Page.getInstallabilityErrors'), {
    installabilityErrors: [],
  });
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  assert.deepEqual([errors, manifest.id, manifest.scope, problems], [[], url, url, []]);
});

test('after one visit, everything works with the server gone', async (t) => {
  const site = await hostSite(t);
  const first = await visit(t, site.url);
  site.stop();
  const page = await relaunch(first.page);
  const { tap, tab, type, see } = userOf(page);

  await pickFiles(page, 'Import', { 'cellar.csv': 'Name,ABV\nJura 10,40\n' });
  await tap('Import now');
  await tap('Done');
  await addBottle(page, 'Oban 14', await sidewaysJpeg(page));

  await tab('Tastings');
  await tap('Start tasting');
  await type('Search', 'Talisker 10');
  await tap('Taste ‘Talisker 10’');
  await tap('90 points');
  await tap('Save');
  await see('Tasting saved');
  await tap('Talisker 10');
  await tap('Share');
  const card = await printedBy({ page, tap }, 'Export PDF card');
  assert.deepEqual(card.fonts, ['loaded', 'loaded']);
  await tap('Cancel');

  await tab('More');
  const { buffer } = await backUp(page);
  assert.equal(filesOfZip(buffer).filter(({ name }) => name.endsWith('.jpg')).length, 2);
  await pick(page, 'Restore', buffer);
  await see('Nothing to restore');
  await tap('Done');
  await tap('Install the app');
  await see('Works offline');
  assert.deepEqual(first.problems, []);
});

test('journals at the root and under two paths stay apart, and all open offline', async (t) => {
  const site = await hostSite(t, ['', 'a', 'b']);
  const { context, page: atRoot, problems } = await visit(t, site.origin);
  await addBottle(atRoot, 'At the root');
  const pages = { 'At the root': atRoot };
  for (const path of ['a', 'b']) {
    const page = (pages[`Under ${path}`] = await context.newPage());
    await page.goto(`${site.origin}${path}/`);
    await userOf(page).tap('Yes');
    await addBottle(page, `Under ${path}`);
    await isServedByWorker(page);
  }
  site.stop();
  for (const [name, page] of Object.entries(pages)) {
    await page.goto(`${page.url()}index.html?from=mail`);
    await userOf(page).see(name);
    await userOf(page).see('1 bottle');
  }
  assert.deepEqual(problems, []);
});

test('an update waits behind a half-written note, and keeps it', async (t) => {
  const site = await hostSite(t);
  const { page, problems } = await visit(t, site.url);
  const { find, tap, tab, type, see } = userOf(page);
  await tab('Tastings');
  await tap('Start tasting');
  await type('Search', 'Oban 14');
  await tap('Taste ‘Oban 14’');
  await tab('Nose');
  await type('Nose', 'Orange peel and a hi');

  await publishNext(site.folder, 'Next');
  assert.equal(await lookForUpdate(page), 'installed');
  assert.equal(await find('textbox', 'Nose').inputValue(), 'Orange peel and a hi');
  assert.equal(await find('button', 'Update').count(), 0);
  await tap('Cancel');
  await tap('Keep for later');

  // The host no longer has this version's backup code.
  await tab('More');
  await backUp(page);
  assert.equal(await page.title(), 'Whisky Journal');

  await see('A new version is ready');
  await tap('Update');
  await hasTitle(page, 'Next');
  await tap('Continue');
  assert.equal(await find('textbox', 'Nose').inputValue(), 'Orange peel and a hi');
  assert.deepEqual(problems, []);
});

test('an update that is put off comes with the next launch, but not with a second window', async (t) => {
  const site = await hostSite(t);
  const { context, page } = await visit(t, site.url);
  await publishNext(site.folder, 'Next');
  await page.reload();
  await userOf(page).tap('Later');

  const other = await context.newPage();
  await other.goto(site.url);
  await userOf(other).see('open in another window');
  await addBottle(page, 'Oban 14');
  assert.equal(await page.title(), 'Whisky Journal');

  await other.close();
  await page.reload();
  await hasTitle(page, 'Next');
});

test('a window that waits for the journal starts again on the update too', async (t) => {
  const site = await hostSite(t);
  const { context, page } = await visit(t, site.url);
  await publishNext(site.folder, 'Next');
  const other = await context.newPage();
  await other.goto(site.url);
  await userOf(other).see('open in another window');
  await userOf(page).tap('Update');
  await Promise.all([page, other].map((window) => hasTitle(window, 'Next')));
});

test('a half-downloaded update leaves the old version working, and is fetched again', async (t) => {
  const site = await hostSite(t);
  const { page } = await visit(t, site.url);
  const script = (await publishNext(site.folder, 'Next')).find((path) => /index-/.test(path));
  const whole = readFileSync(script);
  writeFileSync(script, whole.subarray(0, 1000));
  assert.equal(await lookForUpdate(page), 'redundant');

  const next = await relaunch(page);
  await addBottle(next, 'Oban 14');
  assert.equal(await next.title(), 'Whisky Journal');

  writeFileSync(script, whole);
  await next.reload();
  await userOf(next).tap('Update');
  await hasTitle(next, 'Next');
  await userOf(next).see('Oban 14');
});

inBrowser(
  'an iPhone is led to its Home Screen before the first record',
  IPHONE,
  async ({ page, find, tap, tab, see }) => {
    await tap('Yes');
    await see('Safari erases');
    await see('Choose Add to Home Screen');
    assert.equal(await find('button', 'Back up').count(), 0);
    await tap('Continue in the browser');
    await page.waitForTimeout(100);
    await page.reload();
    await tab('More');
    await see('Storage is not protected');
    await tap('Install the app');
    await see('Choose Add to Home Screen');
  },
);

const lastWeek = new Date(Date.now() - 8 * 24 * 3600 * 1000).toISOString();
const entries = entriesOf({ bottles: [aBottle({ name: 'Oban 14', updatedAt: lastWeek })] });

inBrowser(
  'records move to an iPhone’s Home Screen by a backup',
  { ...IPHONE, entries },
  async ({ page, see }) => {
    await see('3. Restore');
    const { buffer } = await backUp(page);
    await see('no changes since');

    const installed = await browser.open({ ...IPHONE, beforeLoad: asInstalled });
    const user = userOf(installed.page);
    await user.tap('Yes');
    await pick(installed.page, 'Restore a backup', buffer);
    await user.tap('Restore now');
    await user.tap('Done');
    await user.see('Oban 14');
    await user.tab('More');
    await user.see('Storage is protected');
    await installed.context.close();
  },
);

inBrowser(
  'the browser’s install is offered, and a backup is asked for weekly until the storage is protected',
  {
    entries,
    beforeLoad: () =>
      Object.assign(navigator.storage ?? {}, { persist: async () => Boolean(window.granted) }),
  },
  async ({ page, tap, tab, see }) => {
    await tab('Dashboard');
    await see('Time for a backup');
    await page.evaluate(() => {
      async function prompt() {
        window.granted = true;
        dispatchEvent(new Event('appinstalled'));
      }
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
    await tab('More');
    await tap('Install the app');
    await tap('Install');
    await see('Storage is protected');
    await tab('Dashboard');
    await page.getByText('Time for a backup').waitFor({ state: 'detached' });
  },
);
