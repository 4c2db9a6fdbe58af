import { realCellar } from '../../../test/records.js';
import { CASK_FAMILIES, readCask } from './casks.js';

const IN_THE_CELLAR = {
  'Ex-bourbon casks': 'bourbon',
  'Ex-bourbon and ex-Oloroso sherry casks': 'bourbon sherry',
  'Ex-bourbon and new French oak casks': 'bourbon new oak',
  'Ex-bourbon and other oak casks': 'bourbon',
  'Undisclosed casks (secret recipe)': '',
  'Refill sherry casks and refill French oak wine casks': 'sherry wine',
  'Ex-Cognac casks': 'brandy',
  'First-fill ex-bourbon and ex-Oloroso sherry casks': 'bourbon sherry',
  'Ex-bourbon and ex-sherry casks': 'bourbon sherry',
  '60% bourbon, 40% sherry casks': 'bourbon sherry',
  '100% Oloroso sherry casks': 'sherry',
  '65% port, 25% bourbon, 5% rum, 5% sherry casks': 'bourbon sherry port rum',
  '90% sherry, 10% port casks': 'sherry port',
  'Ex-bourbon casks, Pinot Noir barriques': 'bourbon wine',
  'Double cask: ex-bourbon and ex-Oloroso sherry': 'bourbon sherry',
  'Spanish Oloroso sherry butts': 'sherry',
  'Oloroso sherry casks': 'sherry',
  'First-fill Oloroso sherry casks': 'sherry',
  'Ex-bourbon casks, Caribbean rum casks': 'bourbon rum',
  'Ex-bourbon casks, IPA beer casks': 'bourbon beer',
  'Somerset Pomona casks': '',
  'First-fill ex-bourbon barrel': 'bourbon',
  'Ex-bourbon casks, Port pipes': 'bourbon port',
  'New charred American oak': 'new oak',
};

const familiesOf = (text) => readCask(text).families.join(' ');

test('every cask of the real cellar', () => {
  const casks = realCellar().map(({ caskType }) => [caskType, familiesOf(caskType)]);
  expect(Object.fromEntries(casks)).toEqual(IN_THE_CELLAR);
});

test.each([
  ['Portuguese oak', ''],
  ['Portuguese red wine', 'wine'],
  ['Ex-Port Ellen casks', ''],
  ['PortWood', 'port'],
  ['Tawny port wine pipes', 'port'],
  ['Porter barrels', 'beer'],
  ['Barley wine', 'beer'],
  ['PEDRO XIMÉNEZ', 'sherry'],
  ['P.X. finish', 'sherry'],
  ['Fino/Manzanilla', 'sherry'],
  ['Sherrywood', 'sherry'],
  ['Madeira wine drums', 'Madeira'],
  ['Sauternes', 'wine'],
  ['STR barriques', 'wine'],
  ['Grande Champagne cognac', 'brandy'],
  ['Brandy de Jerez', 'brandy'],
  ['Rhum agricole', 'rum'],
  ['Virgin oak', 'new oak'],
  ['Charred new American white oak barrels', 'new oak'],
  ['New Zealand pinot noir in French oak', 'wine'],
  ['Bourbon + Côte Rôtie finish', 'bourbon wine'],
  ['Rivesaltes', 'wine'],
  ['Redwine', 'wine'],
  ['Sassicaia', 'wine'],
  ['Châteauneuf-du-Pape', 'wine'],
  ['St. Émilion', 'wine'],
  ['Rotweinfass', 'wine'],
  ['Pineau des Charentes', 'wine'],
  ['Moscatel de Setúbal', 'wine'],
  ['xérès', 'sherry'],
  ['Pedro Ximinez', 'sherry'],
  ['Olorosso', 'sherry'],
  ['Sherryfässer', 'sherry'],
  ['シェリー樽とミズナラ', 'sherry Mizunara'],
  ['Portwein', 'port'],
  ['Ruby port wine', 'port'],
  ['Madeira fortified wine', 'Madeira'],
  ['Château de Laubade Armagnac', 'brandy'],
  ['Ruby ale', 'beer'],
  ['New charred 53-gallon American oak', 'new oak'],
  ['New, heavily charred barrels', 'new oak'],
  ['New Zealand oak', ''],
  ['New York rye barrels', ''],
  ['Japanese oak', 'Mizunara'],
  ['Refill American oak hogshead', ''],
])('%s names "%s"', (text, families) => expect(familiesOf(text)).toBe(families));

test('casks compare by their set of families, or else as text', () => {
  const same = (a, b) => readCask(a).key === readCask(b).key;
  expect(same('First-fill ex-bourbon barrel', 'Bourbon')).toBe(true);
  expect(same('Bourbon + Oloroso', 'Ex-sherry and ex-bourbon casks')).toBe(true);
  expect(same('Bourbon + Oloroso', 'Bourbon')).toBe(false);
  expect(same('Acácia  wood', ' acacia wood')).toBe(true);
  expect(same('Acacia', 'Chestnut')).toBe(false);
  expect(same('Hogshead', 'Hogsheads')).toBe(true);
  expect(same('Refill butts', 'Re-fill butt')).toBe(true);
  expect(same('Acacia casks', 'Acacia')).toBe(true);
  expect(same('Casks', null)).toBe(false);
});

test.each([
  ['Undisclosed casks (secret recipe)', false],
  ['Refill hogsheads', false],
  ['Oak', false],
  [null, false],
  ['Somerset Pomona casks', true],
  ['French oak', true],
  ['PX', true],
])('%s names a wood: %s', (text, named) => expect(readCask(text).namesWood).toBe(named));

test('each of the ten families is read from its own name', () => {
  expect(CASK_FAMILIES).toHaveLength(10);
  expect(CASK_FAMILIES.map(familiesOf)).toEqual(CASK_FAMILIES);
});
