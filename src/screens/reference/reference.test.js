import { screen } from '@testing-library/react-native';
import { isOffered, launchWith, shows, tab, tap } from '../../../test/app';
import { aBottle, aTasting } from '../../../test/records';
import { CASK_FAMILIES } from '../../redux/whisky/casks';
import { FAMILY_PAGES } from '../../redux/whisky/reference/families';
import { PAGES } from '../../redux/whisky/reference/pages';

const oloroso = aBottle({ name: 'Glendronach 15', caskType: 'Oloroso & PX' });
const both = aBottle({ name: 'Ardbeg Uigeadail', caskType: 'Ex-bourbon and sherry', levelPct: 0 });
const port = aBottle({ name: 'Quinta Ruban', caskType: 'Ruby port pipes' });
const plain = aBottle({ name: 'Port Charlotte 10', caskType: 'Refill hogshead' });
const JOURNAL = {
  bottles: [oloroso, both, port, plain],
  tastings: [
    aTasting(oloroso, { rating: 90 }),
    aTasting(oloroso, { rating: 87 }),
    aTasting(both, { rating: 80 }),
    aTasting(plain, { rating: 10 }),
  ],
};

async function openReference(records) {
  await launchWith(records);
  await tab('More');
  await tap('Cask reference');
}

test('every cask family has a page, and every link leads to another page', () => {
  expect(FAMILY_PAGES.map(({ id }) => id)).toEqual([...CASK_FAMILIES]);
  for (const { id, related } of Object.values(PAGES)) {
    expect(Object.keys(PAGES).filter((other) => other !== id)).toEqual(
      expect.arrayContaining(related),
    );
  }
});

test('the index lists every page, and a topic shows all its sections', async () => {
  await openReference();
  expect(Object.values(PAGES).filter(({ title }) => !shows(title))).toEqual([]);
  await tap('Color and chill filtering');
  expect(shows('plain caramel, E150a')).toBe(true);
  expect(shows('Below about 46% ABV')).toBe(true);
  expect(shows('In your journal')).toBe(false);
});

test('sizes are in litres, and a page leads on and back', async () => {
  await openReference();
  await tap('Cask sizes');
  expect(screen.getByLabelText('Butt: 500 litres')).toBeTruthy();
  expect(screen.getByLabelText('Octave: 45–68 litres')).toBeTruthy();
  await tap('Sherry casks');
  expect(shows('Nothing yet. A bottle shows here when its cask names sherry.')).toBe(true);
  await tap('Back');
  expect(shows('What they hold')).toBe(true);
});

test('a family’s page has its bottles, and the mean of their tastings', async () => {
  await openReference(JOURNAL);
  await tap('Sherry casks');
  expect(shows('2 bottles · average rating 85.7 from 3 tastings')).toBe(true);
  expect(isOffered('Ardbeg Uigeadail')).toBe(true);
  expect(isOffered('Quinta Ruban')).toBe(false);

  await tap('Glendronach 15');
  expect(isOffered('Start tasting')).toBe(true);
  await tap('Back');
  await tap('Back');
  await tap('Bourbon casks');
  expect(shows('1 bottle · average rating 80 from 1 tasting')).toBe(true);
});

test('bottles that were never tasted have no rating', async () => {
  await openReference(JOURNAL);
  await tap('Port casks');
  expect(shows('1 bottle · no tastings yet')).toBe(true);
  expect(isOffered('Port Charlotte 10')).toBe(false);
});

test('a bottle’s cask leads to each family that it names, and back', async () => {
  await launchWith(JOURNAL);
  await tap('Glendronach 15');
  expect(isOffered('Bourbon casks')).toBe(false);
  await tap('Sherry casks');
  await tap('Ardbeg Uigeadail');
  await tap('Bourbon casks');
  expect(shows(PAGES.bourbon.intro)).toBe(true);
  await tap('Back');
  expect(isOffered('Sherry casks')).toBe(true);
});
