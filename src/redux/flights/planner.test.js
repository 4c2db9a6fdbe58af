import { aBottle, realCellar } from '../../../test/records.js';
import { notesFor, tasksFor } from '../planner/advice.js';
import { cellarGap } from '../planner/gaps.js';
import { assessLineup, proposeLineup } from './planner.js';

const having = (key, ...values) => values.map((value) => aBottle({ [key]: value }));

test.each([
  ['regionContrast', having('region', 'Islay', 'Jura', 'Japan'), 'pass', 100],
  ['regionContrast', having('region', 'Islay', null, null), 'warn', 95],
  ['regionContrast', having('region', 'Islay', ' ISLÁY', null), 'fail', 85],
  ['regionContrast', having('region', 'Highland', 'Highlands', 'Islay'), 'fail', 85],
  ['regionContrast', having('region', 'Ireland', 'Irish', 'Islay'), 'fail', 85],
  ['caskContrast', having('caskType', 'Hogshead', 'Hogsheads', 'PX'), 'fail', 85],
  ['caskContrast', having('caskType', 'Bourbon', 'PX', 'Undisclosed casks'), 'warn', 95],
  ['caskContrast', having('caskType', 'Bourbon', 'PX', 'Acacia'), 'pass', 100],
  ['caskContrast', having('caskType', 'Bourbon', 'PX', 'Bourbon and PX'), 'pass', 100],
  ['caskContrast', having('caskType', 'Bourbon', 'PX', null), 'warn', 95],
  ['caskContrast', having('caskType', 'Oloroso', 'PX', 'Fino'), 'fail', 85],
  ['peatLadder', having('peatLevel', 0, 4), 'pass', 90],
  ['peatLadder', having('peatLevel', 2, 2, 1), 'fail', 85],
  ['proofLadder', having('abv', 60.1, 62.1, 64.1), 'pass', 100],
  ['proofLadder', having('abv', 46, 47.9, 40), 'warn', 95],
  ['openBottleRescue', having('levelPct', 10, 9, 1), 'pass', 80],
  ['openBottleRescue', having('status', 'open', 'sealed', 'sealed'), 'fail', 85],
  ['openBottleRescue', having('levelPct', 50, 0, 0), 'pass', 65],
  ['gentleIntro', having('abv', 40, 43, 46), 'pass', 100],
  ['gentleIntro', having('abv', 40, 43, 46.1), 'fail', 85],
  ['gentleIntro', having('peatLevel', 0, 2), 'fail', 75],
])('case %#: %s', (theme, pours, result, readiness) => {
  const assessment = assessLineup(pours, theme);
  expect(assessment.checks[0].result).toBe(result);
  expect(assessment).toMatchObject({ readiness, status: readiness >= 80 ? 'ready' : 'draft' });
});

test('fewer than two pours have a gap and no score', () => {
  expect(assessLineup([aBottle()], 'peatLadder')).toMatchObject({
    readiness: null,
    gaps: [expect.any(String)],
  });
  expect(proposeLineup([], 'proofLadder', 3)).toEqual([]);
});

test('a Proof Ladder takes a warning over a bottle that may not pour', () => {
  const bottles = [...having('abv', 40, 41, 50), aBottle({ abv: 45, levelPct: 5 })];
  expect(proposeLineup(bottles, 'proofLadder', 3).map(({ abv }) => abv)).toEqual([40, 41, 50]);
});

test('Cask Contrast finds separate casks behind hundreds of open mixed ones', () => {
  const woods = ['bourbon', 'sherry', 'port', 'rum', 'cognac', 'stout'];
  const mixed = woods.flatMap((a) => woods.filter((b) => a < b).map((b) => `${a} and ${b}`));
  const bottles = [
    ...Array.from({ length: 600 }, (_, at) =>
      aBottle({ caskType: mixed[at % 15], distillery: `D${at % 41}` }),
    ),
    ...woods.map((caskType) => aBottle({ caskType, status: 'sealed' })),
  ];
  expect(
    proposeLineup(bottles, 'caskContrast', 6)
      .map(({ caskType }) => caskType)
      .sort(),
  ).toEqual([...woods].sort());
});

test('Cask Contrast takes an overlap and a sealed bottle before a cask that names no wood', () => {
  const bottles = [
    ...having('caskType', 'Undisclosed casks', 'Bourbon', 'Sherry'),
    aBottle({ caskType: 'Bourbon and sherry', status: 'sealed' }),
  ];
  expect(proposeLineup(bottles, 'caskContrast', 3)).not.toContain(bottles[0]);
  expect(proposeLineup(bottles, 'caskContrast', 4)).toContain(bottles[0]);
});

test.each([
  ['Port', 'No cask family appears twice'],
  ['Undisclosed casks', 'No cask family is known for Third'],
  [null, 'No cask family is known for Third'],
])('beside bourbon and sherry, %s gives the note "%s"', (caskType, note) => {
  const pours = [...having('caskType', 'Bourbon', 'PX'), aBottle({ name: 'Third', caskType })];
  expect(notesFor(pours, 'caskContrast')[0]).toMatch(note);
});

test('a gap counts each region and cask once, in the user’s words', () => {
  expect(cellarGap(having('region', 'Irish', 'Ireland'), 'regionContrast', 2)).toBe(
    'Needs 1 more region: the cellar has only Irish.',
  );
  expect(cellarGap(having('caskType', 'Hogsheads', 'hogshead', 'PX'), 'caskContrast', 3)).toBe(
    'Needs 1 more cask type: the cellar has only Hogsheads and sherry.',
  );
});

test('between equal bottles, Cask Contrast pours casks of one named family', () => {
  expect(proposeLineup(realCellar(), 'caskContrast', 3).map(({ caskType }) => caskType)).toEqual([
    'New charred American oak',
    'Ex-bourbon casks',
    'Spanish Oloroso sherry butts',
  ]);
});

test.each([
  [
    'regionContrast',
    6,
    'Needs 2 more regions: the cellar has only Islay, Speyside, Campbeltown and Kentucky.',
  ],
  ['peatLadder', 6, 'Peat has five levels, so a ladder ends at five pours.'],
  ['peatLadder', 5, undefined],
])('the real cellar’s gap for %s at %d', (theme, size, gap) => {
  expect(cellarGap(realCellar(), theme, size)).toBe(gap);
});

test('the checklist and notes follow the pours', () => {
  const tasks = (pours) =>
    tasksFor(pours, 'proofLadder')
      .map(({ text }) => text)
      .join('\n');
  const strong = [
    aBottle({ name: 'Ardbeg', peatLevel: 4 }),
    aBottle({ name: 'Stagg', abv: 55.1, status: 'sealed' }),
  ];
  expect(tasks(strong)).toMatch(/2 glasses.*pipette.*Open Stagg/s);
  expect(tasks(having('abv', 40, 46, 55))).not.toMatch(/pipette|Open/);
  expect(notesFor(strong, 'proofLadder').join()).toMatch('The smoke of Ardbeg will linger');
});
