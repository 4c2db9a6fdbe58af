import { realCellar } from '../../../../test/records.js';
import { regionKey } from '../regions.js';
import { abvInName } from './numbersInName.js';
import { readName } from './readName.js';
import { allLabels } from './table.js';

const _ = undefined;

test.each([
  ['Lagavulin 16 43%', 'Lagavulin', 'Islay', 16, 43, 4],
  ['the glenlivet 12yo', 'Glenlivet', 'Speyside', 12, _, 0],
  ['Ardbeg Ten', 'Ardbeg', 'Islay', 10, _, 4],
  ['glengrant twenty-one', 'Glen Grant', 'Speyside', 21, _, 0],
  ['Ledaig 10 46,3 %', 'Tobermory', 'Islands', 10, 46.3, 3],
  ['Bruichladdich Octomore 15.3', 'Bruichladdich', 'Islay', _, _, 4],
  ['Octomore 10', 'Bruichladdich', 'Islay', _, _, 4],
  ['Glenfarclas 105', 'Glenfarclas', 'Speyside', _, _, 0],
  ['A’bunadh Batch 21', 'Aberlour', 'Speyside', _, _, 0],
  ['Longrow Red 2019', 'Springbank', 'Campbeltown', _, _, 3],
  ['Jack Daniels Old No. 7', "Jack Daniel's", 'Tennessee', _, _, 0],
  ['Maker’s 46', "Maker's Mark", 'Kentucky', _, _, 0],
  ['Rittenhouse 100 proof', 'Heaven Hill', 'Kentucky', _, 50, 0],
  ['Springbank 10 100 Proof', 'Springbank', 'Campbeltown', 10, _, 1],
  ['Kilchoman 100% Islay 12th Edition', 'Kilchoman', 'Islay', _, _, _],
  ['Kilchoman Machir Bay Islay Single Malt', 'Kilchoman', 'Islay', _, _, 4],
  ['Balvenie 14 Caribbean Cask', 'Balvenie', 'Speyside', 14, _, 0],
  ['Macallan Double Cask 12', 'Macallan', 'Speyside', 12, _, 0],
  ['Laphroaig Quarter Cask 70cl', 'Laphroaig', 'Islay', _, _, 4],
  ['The Glenlivet Cask Strength', 'Glenlivet', 'Speyside', _, _, 0],
  ['Signatory Caol Ila 2010', 'Caol Ila', 'Islay', _, _, 3],
  ['G&M Caol Ila 2010/21 cask #12', 'Caol Ila', 'Islay', _, _, 3],
  ['Aberlour-Glenlivet 8', 'Aberlour', 'Speyside', 8, _, 0],
  ['Penderyn ex-Laphroaig Quarter Cask', 'Penderyn', 'Wales', _, _, _],
  ['Glenlivet Islay Cask Finish', 'Glenlivet', 'Speyside', _, _, _],
  ['Port Ellen cask', _, _, _, _, _],
  ['Mystery malt, Port Ellen cask', _, _, _, _, _],
  ['Caol Ila & Mortlach', _, _, _, _, _],
  ['Balvenie 14 Week of Peat', 'Balvenie', 'Speyside', 14, _, _],
  ['Benriach The Smoky Twelve', 'Benriach', 'Speyside', 12, _, _],
  ['Caol Ila 15 Unpeated', 'Caol Ila', 'Islay', 15, _, 0],
  ['Bunnahabhain 12', 'Bunnahabhain', 'Islay', 12, _, _],
  ['Bunnahabhain Mòine', 'Bunnahabhain', 'Islay', _, _, 3],
  ['Jura Seven Wood', 'Jura', 'Islands', _, _, _],
  ['Douglas Laing Big Peat', _, 'Islay', _, _, 4],
  ['Johnnie Walker Blue Ghost and Rare Port Ellen', _, 'Scotland', _, _, _],
  ['Singleton of Dufftown 12', 'Dufftown', 'Speyside', 12, _, 0],
  ['Nikka Yoichi', 'Yoichi', 'Japan', _, _, 2],
  ['サントリー白州１２年 43％', 'Hakushu', 'Japan', 12, 43, 1],
  ['Lot No. 40', 'Hiram Walker', 'Canada', _, _, 0],
  ['Hampden 8 years', 'Hampden', 'Jamaica', 8, _, _],
  ['Monkey 47', _, 'Germany', _, _, _],
  ['Bardstown Bourbon Château de Laubade', _, _, _, _, _],
  ['Ardbeg Gin', 'Ardbeg', 'Islay', _, _, _],
  ['Smoke Wagon Bourbon 116.8 proof', _, _, _, 58.4, _],
  ['Fortaleza Still Strength 92 proof', 'Fortaleza', 'Jalisco', _, 46, _],
  ['constructor', _, _, _, _, _],
  ['', _, _, _, _, _],
])('%s', (name, distillery, region, ageYears, abv, peatLevel) => {
  const { spiritType, style, ...facts } = readName(name);
  expect(facts).toEqual({ distillery, region, ageYears, abv, peatLevel });
  expect(Object.values(facts)).not.toContain(undefined);
});

test.each([
  ['Hampden 8 Jamaican Rum', 'rum', _],
  ['Appleton 12', 'rum', _],
  ['Ron Abuelo Añejo', 'rum', _],
  ['Neisson Rhum Agricole Blanc', 'rum', 'Agricole'],
  ['Some Rum Cask Strength', 'rum', _],
  ['Doorly’s 12 Bourbon Cask', 'rum', _],
  ['Fortaleza Blanco Tequila', 'agave', 'Blanco'],
  ['El Tesoro Extra Añejo', 'agave', 'Extra añejo'],
  ['G4 Reposado', 'agave', 'Reposado'],
  ['Ilegal Mezcal Reposado', 'agave', 'Mezcal'],
  ['Darroze Bas-Armagnac 1995', 'brandy', 'Armagnac'],
  ['Isle of Harris Gin', 'gin', _],
  ['Plymouth Gin Navy Strength', 'gin', 'Navy strength'],
  ['Elijah Craig Bourbon Barrel Proof', 'whisky', 'Bourbon'],
  ['Four Roses High Rye Bourbon', 'whisky', 'Bourbon'],
  ['Angel’s Envy Rye finished in Caribbean rum casks', 'whisky', 'Rye'],
  ['Lot 40 Rye', 'whisky', 'Rye'],
  ['Glenfiddich 21 Rum Cask Single Malt', 'whisky', 'Single malt'],
  ['Springbank 15 Rum', 'whisky', _],
  ['Kavalan Solist Bourbon', 'whisky', _],
  ['Kilchoman Mezcal Finish', 'whisky', _],
  ['Secret Speyside ex-bourbon', _, _],
  ['Secret Islay Bourbon & Sherry Casks', _, _],
  ['Secret Orkney 15 Cognac Finish', _, _],
  ['Silver Seal Original', _, _],
])('%s is %s, %s', (name, spiritType, style) => {
  const facts = readName(name);
  expect([facts.spiritType, facts.style]).toEqual([spiritType, style]);
});

test.each([
  ['16 Year Old', 'Lagavulin Distillery', { region: 'Islay', ageYears: 16, peatLevel: 4 }],
  ['Port Charlotte 10', 'Bruichladdich', { peatLevel: 3 }],
  ['Red', 'Longrow', { distillery: 'Springbank', peatLevel: 3 }],
  ['Ardbeg cask', 'Glen Moray', { distillery: 'Glen Moray', region: 'Speyside' }],
  ['Talisker 10', 'Diageo', { region: 'Islands' }],
])('%s from %s', (name, distillery, facts) => {
  expect(readName(name, distillery)).toMatchObject(facts);
});

test.each([
  ['Uigeadail (54.2%)', 54.2],
  ['Oban 14, 43 % vol', 43],
  ['Oban 14 ABV 43', 43],
  ['GlenDronach 12 43% sherry cask', 43],
  ['Bulleit 95% rye 45%', 45],
  ['Ardbeg 46% ABV 70cl', 46],
  ['51% rye', _],
  ['60% bourbon, 40% sherry', _],
  ['100% Islay', _],
  ['100 proof', _],
  ['40% or 43%', _],
])('the ABV in "%s" is %s', (name, abv) => expect(abvInName(name)).toBe(abv));

test.each([false, true])('the real cellar, with its distilleries given: %s', (given) => {
  const differences = realCellar().flatMap((bottle) => {
    const facts = readName(bottle.name, given ? bottle.distillery : null);
    const ageIsInName = new RegExp(` (${bottle.ageYears}|Ten)( |$)`).test(bottle.name);
    expect(facts.distillery).toBe(
      bottle.distillery
        .replace(/^The | Distillery$/, '')
        .replace(/Longrow|Hazelburn/, 'Springbank'),
    );
    expect(facts.region).toBe(bottle.region);
    expect(facts.ageYears).toBe(ageIsInName ? bottle.ageYears : undefined);
    expect(facts.abv).toBeUndefined();
    return facts.peatLevel === bottle.peatLevel ? [] : [bottle.name];
  });
  expect(differences).toEqual(['Springbank 12 Cask Strength Batch 24']);
});

test('the table has 250 makers or more, no name twice, and each is found by its name', () => {
  const labels = allLabels();
  const keys = labels.map(([key]) => key);
  expect(keys.filter((key, at) => keys.indexOf(key) < at)).toEqual([]);
  const makers = [...new Set(labels.map(([, { maker }]) => maker))];
  expect(makers.length).toBeGreaterThanOrEqual(250);
  for (const { name, isDistillery, region } of makers) {
    expect(name).toMatch(/^[^*+=~#:,]+$/);
    const { distillery, ageYears, region: found } = readName(name);
    expect([name, distillery, ageYears, found]).toEqual([name, isDistillery ? name : _, _, region]);
  }
  const regions = new Set(makers.map(({ region }) => region));
  expect(new Set([...regions].map(regionKey)).size).toBe(regions.size);
});

test.each([
  ['Eagle Rare 10', 'Bourbon'],
  ['Maker’s Mark', 'Bourbon'],
  ['Wild Turkey 101 Rye', 'Rye'],
  ['Buffalo Trace Thomas H. Handy', _],
  ['Woodford Reserve Wheat', _],
  ['Glenlivet 12 Heaven Hill Larceny Cask', _],
  ['Del Maguey Vida', 'Mezcal'],
])('the brand in "%s" tells the style %s', (name, style) => {
  expect(readName(name).style).toBe(style);
});
