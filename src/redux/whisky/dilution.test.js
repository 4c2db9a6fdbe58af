import { dilute } from './dilution.js';

const to = (target) => dilute({ pour: '30', current: '60', target }, 'ml');

test('20% is the weakest target, and is allowed', () => {
  expect(to('20').waterMl).toBe(60);
  expect(to('19.99').errors.target).toBe('Target ABV must be 20% or more.');
});

test('the target must be under the current strength, not equal to it', () => {
  expect(to('60').errors.target).toBe('Target ABV must be under the current 60%.');
  expect(to('59.99').waterMl).toBeCloseTo(0.005);
});
