import { dilute } from './dilution.js';

const to = (target, current = '60', strengthUnit = 'abv') =>
  dilute({ pour: '30', current, target }, { volumeUnit: 'ml', strengthUnit });

test('20% is the weakest target, and is allowed', () => {
  expect(to('20').waterMl).toBe(60);
  expect(to('19.99').errors.target).toBe('Target ABV must be 20% or more.');
});

test('the target must be under the current strength, not equal to it', () => {
  expect(to('60').errors.target).toBe('Target ABV must be under the current 60%.');
  expect(to('59.99').waterMl).toBeCloseTo(0.005);
});

test('proof is read as a setting, and as a typed unit', () => {
  expect([to('90', '120', 'proof').waterMl, to('45', '120 proof').waterMl]).toEqual([10, 10]);
  expect(to('130', '120', 'proof').errors.target).toBe(
    'Target proof must be under the current 120.',
  );
});
