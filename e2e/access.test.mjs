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
  const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] *, input, textarea')];
  // Every size is read as it was drawn before any is set, or a span would inherit a doubled one.
  for (const element of texts) {
    element.drawn ??= { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    Object.assign(element.style, element.drawn);
  }
  const sizes = texts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = element.closest('[data-testid="tab-bar"]') ? innerWidth / 320 : 2;
    const scaled = (size) => (size === 'normal' ? size : `${parseFloat(size) * scale}px`);
    return { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) };
  });
  texts.forEach((element, at) => Object.assign(element.style, sizes[at]));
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

  function* brokenWords(text) {
    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    const range = new Range();
    while (nodes.nextNode()) {
      for (const { 0: word, index } of nodes.currentNode.data.matchAll(/[\p{L}\d]{2,}/gu)) {
        range.setStart(nodes.currentNode, index);
        range.setEnd(nodes.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) yield word;
      }
    }
  }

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
    for (const word of brokenWords(text)) faults.push(`broken over two lines: ${word}`);
  }
  for (const hidden of document.querySelectorAll('[style*="display: none"]')) {
    if (hidden.offsetHeight > 0 && getComputedStyle(hidden).position !== 'absolute')
      faults.push(`hidden, but leaves a gap: ${nameOf(hidden).slice(0, 40)}`);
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
          if (largeText) {
            await page.evaluate(doubleText);
            // A part that measures its text may answer with new text.
            await page.waitForTimeout(100);
            await page.evaluate(doubleText);
          }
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
