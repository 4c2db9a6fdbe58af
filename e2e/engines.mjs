// A short journey in the other two browser engines. WebKit's automated window is a private one.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { hostSite } from './site.mjs';
import { drive, firefox, patiently, webKit } from './webDriver.mjs';

/** In the page: the next file dialog is answered with this picture. */
function willChoose(base64) {
  const choice = new DataTransfer();
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  choice.items.add(new File([bytes], 'bottle.png', { type: 'image/png' }));
  HTMLInputElement.prototype.dispatchEvent = function (event) {
    if (this.type === 'file' && event.type === 'click') this.files = choice.files;
    return EventTarget.prototype.dispatchEvent.call(
      this,
      this.files?.length ? new Event('change') : event,
    );
  };
}

async function startBottleWithPhoto({ tap, type, evaluate }) {
  await tap('Add bottle');
  await type('Name', 'Oban 14');
  await type('ABV', '43');
  await evaluate(willChoose, readFileSync('public/icon-512.png', 'base64'));
  await tap('Choose photo');
}

/** In the page: the print dialog is replaced by a note of how the fonts stood. */
function notePrinting() {
  const replaceDialog = ({ target: frame }) => {
    if (!frame.srcdoc) return;
    frame.contentWindow.print = () => {
      window.fonts = [...frame.contentDocument.fonts].map(({ status }) => status);
    };
  };
  document.addEventListener('load', replaceDialog, { capture: true });
}

const downloadsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((path) => basename(path))
    .filter((name) => /^(\w+\.csv|whisky-journal.*\.zip)$/.test(name));

for (const [name, engine] of Object.entries({ WebKit: webKit(), Firefox: firefox() })) {
  test(`${name}: a journal is kept, printed and backed up with the server gone`, async (t) => {
    const site = await hostSite(t);
    const user = await drive(t, engine);
    const { goto, tap, type, see, evaluate, waitFor } = user;
    await goto(site.url);
    await tap('Yes');
    await startBottleWithPhoto(user);
    await see('Remove photo');
    await tap('Save');
    await see('Bottle added');
    await waitFor(() => Boolean(navigator.serviceWorker.controller));

    site.stop();
    await goto('about:blank');
    await goto(site.url);
    await waitFor(() => document.querySelector('[data-testid=photo-thumb] img')?.naturalWidth);
    await tap('Tastings');
    await tap('Start tasting');
    await type('Search', 'Jura 10');
    await tap('Taste ‘Jura 10’');
    await tap('90 points');
    await tap('Save');
    await see('Tasting saved');

    await tap('More');
    await tap('Export CSV');
    await tap('Back up');
    await see('Backup made');
    await patiently(async () => downloadsIn(user.home).length === 3, 'all three files arrive');

    await tap('Tastings');
    await tap('Jura 10');
    await evaluate(notePrinting);
    await tap('Share');
    await tap('Export PDF card');
    assert.deepEqual(await waitFor(() => window.fonts), ['loaded', 'loaded']);
  });
}

test('Firefox: a photo that would be stored as noise is refused', async (t) => {
  const site = await hostSite(t);
  const user = await drive(t, firefox({ 'privacy.resistFingerprinting': true }));
  await user.goto(site.url);
  await user.tap('Yes');
  await startBottleWithPhoto(user);
  await user.see('scrambles pictures');
});
