import { aRecord, journalOf } from '../../../../test/records.js';
import { WHEEL_AXES } from '../../records/kinds/tastings.js';
import { selectChipGroups } from './chips.js';
import { selectTermsOfNote, selectWheelFromWords } from './usage.js';

const own = ['St. John’s wort', 'Funk'].map((term) => aRecord('terms', { term, axis: 'floral' }));
const state = { journal: journalOf({ terms: own }) };
const noteOf = (texts) => ({ nose: '', palate: '', finish: '', ...texts });
const termsIn = (texts) => selectTermsOfNote(state)(noteOf(texts)).map(({ term }) => term);

test.each([
  ['Lots of Peat-smoke, then raisins and peaches', ['peat smoke', 'raisin', 'peach']],
  ['black cherries; heather honey', ['black cherry', 'heather honey']],
  ['a tart start, spearmint', []],
  ['peat, smoke', ['peat', 'smoke']],
  ['tar, st. john’s wort and funk, tar', ['tar', 'St. John’s wort', 'Funk']],
  ['No peat smoke at all', []],
  ['Not a single trace of iodine', []],
  ['no peat smoke, iodine or tar. Honey', ['honey']],
  ['no peat smoke, honey, fig', ['honey', 'fig']],
  ['There isn’t much tar but plenty of honey', ['honey']],
  ['Without water: fig', ['fig']],
  ['Without water I get fig', ['fig']],
  ['no smoke – fig', ['fig']],
  ['Not bad, with honey', ['honey']],
  ['No shortage of toffee', ['toffee']],
  ['not only fig', ['fig']],
  ['No idea why this one reminds me of hay', ['hay']],
  ['The iodine is gone, peat-free, rose', ['rose']],
  ['takes a long time', []],
])('the nose %j mentions %j', (nose, terms) => {
  expect(termsIn({ nose })).toEqual(terms);
});

test('a term counts in any step, and once', () => {
  const note = noteOf({ palate: 'peat smoke', finish: 'long, peat smoke' });
  expect(termsIn(note)).toEqual(['peat smoke', 'long']);
  const { wheel } = selectWheelFromWords(state, note);
  expect(wheel).toEqual(WHEEL_AXES.map((axis) => (axis === 'peaty' ? 2 : 0)));
});

test.each([
  ['whisky', ['peat smoke', 'malted barley'], ['molasses', 'cooked agave']],
  ['rum', ['molasses', 'banana'], ['peat smoke', 'cooked agave']],
  ['agave', ['cooked agave'], ['peat smoke', 'malted barley', 'molasses']],
  ['brandy', ['rancio'], ['peat smoke']],
  ['gin', ['juniper'], ['peat smoke']],
])('the chips for %s', (spirit, offered, left) => {
  const terms = selectChipGroups(state, 'nose', spirit).flatMap((group) => group.terms);
  expect([...offered, ...left].filter((term) => terms.includes(term))).toEqual(offered);
  expect(terms.filter((term) => /^funk$/i.test(term))).toEqual(['Funk']);
});
