import { ageInWords } from './label.js';

test.each([
  ['Bunnahabhain 12', 12, true, '12 years'],
  ['Bunnahabhain 12', null, true, null],
  ['Ardbeg Ten', null, true, null],
  ['Some Bottler’s Secret 13', null, true, null],
  ['Ardbeg Uigeadail', null, true, 'NAS'],
  ['Glenfarclas 105 60%', null, true, 'NAS'],
  ['A’bunadh Batch 21', null, true, 'NAS'],
  ['Octomore 15.3', null, true, 'NAS'],
  ['Auchentoshan Three Wood', null, true, 'NAS'],
  ['Ardbeg Uigeadail', null, false, null],
])('%s with the age %s, owned: %s, reads %s', (name, ageYears, owned, words) => {
  expect(ageInWords({ name, ageYears, owned })).toBe(words);
});
