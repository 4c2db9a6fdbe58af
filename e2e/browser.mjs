import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { chromium } from 'playwright-core';
import { serveDist } from '../scripts/server.mjs';
import { startingWith } from '../test/names.js';

const PHONE = { width: 390, height: 844 };

function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);
  const path = process.env.CHROMIUM ?? onPath;
  if (!path) throw new Error('Install Chromium, or set CHROMIUM to the path of its binary.');
  return path;
}

/** One message to the browser can't hold the largest journals. */
const SEEDED_AT_ONCE = 25000;

/** In the page. */
async function putEntries(json) {
  const request = indexedDB.open('journal', 1);
  request.onupgradeneeded = () => request.result.createObjectStore('entries');
  await new Promise((resolve) => (request.onsuccess = resolve));
  const batch = request.result.transaction('entries', 'readwrite');
  for (const [key, value] of JSON.parse(json)) batch.objectStore('entries').put(value, key);
  await new Promise((resolve) => (batch.oncomplete = resolve));
  request.result.close();
}

/** Writes entries into the database that the app will open. */
async function seed(page, url, entries) {
  await page.route('**/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="/icon.svg">' }),
  );
  await page.goto(`${url}blank`);
  const all = Object.entries(entries);
  for (let at = 0; at < all.length; at += SEEDED_AT_ONCE) {
    await page.evaluate(putEntries, JSON.stringify(all.slice(at, at + SEEDED_AT_ONCE)));
  }
}

/** Serves a web build and starts Chromium. */
export async function startBrowser(folder) {
  const { server, url } = await serveDist(0, folder);
  const launch = {
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
  };
  const browser = await chromium.launch(launch);

  /**
   * Opens the app in a fresh profile, which is held in memory unless it is `onDisk`, and `at`
   * another address if given. `beforeLoad` runs first in each page. `problems` collects errors and foreign requests.
   */
  async function open({ entries, onDisk, quota, beforeLoad, at = url, ...given } = {}) {
    // The service worker would copy the app into every profile, and count against its quota.
    const options = { viewport: PHONE, serviceWorkers: 'block', ...given };
    const context = await (onDisk
      ? chromium.launchPersistentContext('', { ...launch, ...options })
      : browser.newContext(options));
    context.setDefaultTimeout(15000);
    const problems = [];
    context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    context.on('weberror', (error) => problems.push(String(error.error())));
    context.on('request', (request) => {
      const address = request.url().replace(/^blob:/, '');
      if (!address.startsWith(new URL('/', at)) && !address.startsWith('data:'))
        problems.push(address);
    });
    if (beforeLoad) await context.addInitScript(beforeLoad);
    const page = await context.newPage();
    if (quota) {
      const limit = { origin: new URL(at).origin, quotaSize: quota };
      await (await context.newCDPSession(page)).send('Storage.overrideQuotaForOrigin', limit);
    }
    if (entries) await seed(page, at, entries);
    await page.goto(at);
    return { page, context, problems, url: at };
  }

  async function stop() {
    await browser.close();
    server.close();
  }
  return { open, stop, version: browser.version() };
}

/**
 * Starts one browser for a test file. Its `inBrowser` runs a test in a fresh profile, and fails it
 * on any console error or foreign request.
 */
export async function browserTests() {
  const browser = await startBrowser();
  after(browser.stop);
  const inBrowser = (name, options, steps) =>
    test(name, async () => {
      const session = await browser.open(options);
      try {
        await steps({ ...session, ...userOf(session.page) });
        assert.deepEqual(session.problems, []);
      } finally {
        await session.context.close();
      }
    });
  return { browser, inBrowser };
}

const tapsOn = new WeakMap();

/** What a user does, by the names that a screen reader gives. */
export function userOf(page) {
  const taps = () => tapsOn.get(page) ?? 0;
  const counted =
    (step) =>
    (...given) => {
      tapsOn.set(page, taps() + 1);
      return step(...given);
    };
  const find = (role, name) => page.getByRole(role, { name: startingWith(name) });
  return {
    find,
    /** How many taps the steps took on this page. A typed field counts as one. */
    async countTaps(steps) {
      const before = taps();
      await steps();
      return taps() - before;
    },
    // The last match is the one in a dialog, if one is open.
    tap: counted((name, role = 'button') => find(role, name).last().click()),
    tab: counted((name) => find('tab', name).click()),
    type: counted((name, text) => find('textbox', name).fill(text)),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    pours: () => page.getByTestId('pour-name').filter({ visible: true }).allTextContents(),
  };
}

/** Taps a button that opens the browser's file dialog, and answers it. */
export async function choose(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), userOf(page).tap(button)]);
  await chooser.setFiles(files);
}

/** Resolves once `check` does to true, and rejects after five seconds. */
export async function until(check, what = check) {
  for (let tries = 0; tries < 100; tries += 1) {
    if (await check()) return;
    await setTimeout(50);
  }
  throw new Error(`Never came true: ${what}`);
}

/** In the page. */
async function isStored(wanted) {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await done(indexedDB.open('journal'));
  const values = await done(database.transaction('entries').objectStore('entries').getAll());
  database.close();
  return values.some((value) => value.includes(wanted));
}

/** Resolves once the page's database holds a value with this text in it. */
export const stored = (page, text) =>
  until(() => page.evaluate(isStored, text), `${text} is stored`);
