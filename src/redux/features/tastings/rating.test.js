import { rangeOf } from './rating.js';

test.each([
  [0, 'Poor'],
  [59, 'Poor'],
  [60, 'Weak'],
  [74, 'Fair'],
  [75, 'Decent'],
  [84, 'Good'],
  [85, 'Great'],
  [94, 'Superb'],
  [100, 'Sublime'],
])('%i is called %s', (rating, word) => expect(rangeOf(rating).word).toBe(word));
