import { aBottle, aTasting } from '../../../../test/records';
import { tastingCard } from './card';

const bottle = aBottle({ name: 'Stagg', abv: 65, style: 'bourbon', batch: '23B' });
const cardOf = (fields, parts) =>
  JSON.stringify(tastingCard({ tasting: aTasting(bottle, fields), unit: 'ml', bottle, ...parts }));

test('a card with no day is named after its bottle alone', () => {
  expect(cardOf({})).toContain('2025-06-14 Stagg');
  expect(cardOf({ date: null })).not.toMatch(/null|No date/);
});

test('a card gives style, batch and the strength in the user’s unit', () => {
  expect(cardOf({}, { strengthUnit: 'proof' })).toMatch(/Bourbon.*130 proof.*23B/);
});
