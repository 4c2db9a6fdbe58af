import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import axe from 'axe-core';
import { startBrowser } from './browser.mjs';
import { tour } from './tour.mjs';

const browser = await startBrowser();
after(browser.stop);

const LOOKS = [
  ...[
    [320, 568],
    [390, 844],
    [1024, 768],
  ].flatMap(([width, height]) =>
    ['light', 'dark'].map((colorScheme) => ({ viewport: { width, height }, colorScheme })),
  ),
  { viewport: { width: 390, height: 844 }, colorScheme: 'light', largeText: true },
];

/** What a phone's largest text setting does. Tab titles stop where the bar is full, as they do there. */
function doubleText() {
  for (const element of document.querySelectorAll('[dir="auto"], input, textarea')) {
    if (element.dataset.doubled) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = element.closest('[data-testid="tab-bar"]') ? innerWidth / 320 : 2;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.doubled = 'yes';
  }
}

function layoutFaults() {
  const faults = [];
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  for (const control of shown(
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox]',
  )) {
    const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
    if (Math.min(width, height) < 43.9) faults.push(`under 44 pt: ${nameOf(control)}`);
  }
  for (const text of shown('[dir="auto"]')) {
    const { left, right } = text.getBoundingClientRect();
    if ((left < 0 || right > innerWidth) && !scrollsSideways(text))
      faults.push(`off the screen: ${nameOf(text)}`);
  }
  return faults;
}

describe('every screen is accessible and fits', { concurrency: 2 }, () => {
  for (const { largeText, ...options } of LOOKS) {
    const look = `${options.viewport.width}-${largeText ? 'large-text' : options.colorScheme}`;
    test(
      look,
      { skip: process.env.LOOK && !process.env.LOOK.split(',').includes(look) },
      async () => {
        const faults = [];
        const problems = await tour(browser, options, async (page, screen) => {
          if (largeText) await page.evaluate(doubleText);
          // Lets fonts load, lists measure and the pressed state fade.
          await page.waitForTimeout(200);
          await page.screenshot({ path: `build/screenshots/${look}/${screen}.png` });
          if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
          const { violations } = await page.evaluate(() =>
            window.axe.run({ resultTypes: ['violations'] }),
          );
          const found = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)
            .concat(await page.evaluate(layoutFaults));
          faults.push(...found.map((fault) => `${screen}: ${fault}`));
        });
        assert.deepEqual([...faults, ...problems], []);
      },
    );
  }
});
