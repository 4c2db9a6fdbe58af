import { WHEEL_AXES } from '../../records/kinds/tastings.js';
import { AXIS_OF_TERM, DESCRIPTORS } from './descriptors.js';
import { completePhrase, completions, namesIn, withoutTerm, withTerm } from './phrases.js';
import { SPIRIT_DESCRIPTORS } from './spirits.js';

test.each([
  ['', 'fig'],
  ['Wet wool ', 'Wet wool, fig'],
  ['Closed at first.', 'Closed at first. fig'],
  ['Neat:\n', 'Neat:\nfig'],
  ['With water:', 'With water: fig'],
])('adding "fig" to %j gives %j', (note, after) => {
  expect(withTerm(note, 'fig')).toBe(after);
});

test.each([
  ['With water: fig, tar', 'With water: tar'],
  ['Lovely! Fig', 'Lovely! '],
  ['fig', ''],
  ['Fig, tar', 'tar'],
  ['tar, fig, hay', 'tar, hay'],
  ['tar, fig. Opens up at 46.5%', 'tar. Opens up at 46.5%'],
  ['Lots of fig', 'Lots of '],
  ['a fig tree', 'a fig tree'],
])('taking "fig" out of %j gives %j', (note, after) => {
  expect(withoutTerm(note, 'fig')).toBe(after);
});

test('every descriptor is offered once, and can be picked and unpicked', () => {
  const terms = Object.values(DESCRIPTORS).flatMap(Object.values).flat();
  expect(new Set(terms).size).toBe(terms.length);
  for (const term of terms) {
    const picked = withTerm('My words', term);
    expect(namesIn(picked, terms)).toEqual([term]);
    expect(withoutTerm(picked, term)).toBe('My words');
  }
});

test('every term with an axis is a descriptor, and every axis has one', () => {
  const ofSpirits = Object.values(SPIRIT_DESCRIPTORS).flatMap(Object.values).flatMap(Object.keys);
  const terms = Object.values(DESCRIPTORS).flatMap(Object.values).flat().concat(ofSpirits);
  expect([...AXIS_OF_TERM.keys()].filter((term) => !terms.includes(term))).toEqual([]);
  expect([...new Set(AXIS_OF_TERM.values())]).toEqual(WHEEL_AXES);
});

test('a term with punctuation is picked and unpicked whole', () => {
  const term = 'St. John’s wort';
  const picked = `${withTerm('tar', term)}, hay`;
  expect(namesIn(picked, [term])).toEqual([term]);
  expect(withoutTerm(picked, term)).toBe('tar, hay');
});

test.each([
  ['Pea', 'pear drops'],
  ['tar, smo', 'tar, smoked bacon'],
  ['Lots of peat s', 'Lots of peat smoke'],
  ['With water: drop', 'With water: pear drops'],
  ['crem', 'Crème brûlée'],
  ['seaweed, sea', 'seaweed'],
])('the first completion of %j gives %j', (note, after) => {
  const terms = ['pear drops', 'peat smoke', 'smoked bacon', 'seaweed', 'Crème brûlée'];
  const { from, terms: found } = completions(note, terms);
  expect(completePhrase(note, from, found[0])).toBe(after);
});

test.each(['', 'pea, ', 'wet wool', 'pea '])('%j has no completion', (note) => {
  expect(completions(note, ['pear drops'])).toBeNull();
});
