import { DESCRIPTORS } from './descriptors.js';
import { phrasesOf, togglePhrase } from './phrases.js';

test.each([
  ['', 'fig'],
  ['Wet wool ', 'Wet wool, fig'],
  ['Closed at first.', 'Closed at first. fig'],
  ['Neat:\n', 'Neat:\nfig'],
  ['a fig tree', 'a fig tree, fig'],
  ['fig', ''],
  ['Fig, tar', 'tar'],
  ['tar, fig, hay', 'tar, hay'],
  ['tar, fig. Opens up at 46.5%', 'tar. Opens up at 46.5%'],
])('toggling "fig" in %j gives %j', (note, after) => {
  expect(togglePhrase(note, 'fig')).toBe(after);
});

test('every descriptor is offered once, and can be picked and unpicked', () => {
  const terms = Object.values(DESCRIPTORS).flatMap(Object.values).flat();
  expect(new Set(terms).size).toBe(terms.length);
  for (const term of terms) {
    const picked = togglePhrase('My words', term);
    expect(phrasesOf(picked)).toContain(term);
    expect(togglePhrase(picked, term)).toBe('My words');
  }
});
