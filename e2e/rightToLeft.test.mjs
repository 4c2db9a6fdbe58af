import assert from 'node:assert/strict';
import { aBottle, aTasting, entriesOf } from '../test/records.js';
import { browserTests } from './browser.mjs';
import { printedBy } from './printing.mjs';

const { inBrowser } = await browserTests();

/** In the page: how far from the left the first of each text is drawn. */
const placesOf = (texts) =>
  texts.map((text) => {
    const nodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (!nodes.nextNode().data.includes(text));
    const range = new Range();
    const start = nodes.currentNode.data.indexOf(text);
    range.setStart(nodes.currentNode, start);
    range.setEnd(nodes.currentNode, start + text.length);
    return range.getBoundingClientRect().left;
  });

const bottle = aBottle({ name: 'Oban 14' });
const tasting = aTasting(bottle, { place: 'ויסקי בר', comment: 'טעים!\nBuy again.' });

inBrowser(
  'in a PDF, right-to-left text keeps its own punctuation and leaves its neighbours’',
  { entries: entriesOf({ bottles: [bottle], tastings: [tasting] }) },
  async (user) => {
    await user.tab('Tastings');
    await user.tap('Oban 14');
    await user.tap('Share');
    await user.tap('Place', 'checkbox');
    const { html } = await printedBy(user, 'Export PDF card');
    const sheet = await user.context.newPage();
    await sheet.setContent(html.replace(/@font-face\{.*?\}/g, ''));
    const [mark, word, buy, stop] = await sheet.evaluate(placesOf, ['!', 'טעים', 'Buy', '.']);
    assert.deepEqual([mark < word, buy < stop], [true, true]);
  },
);
