import { execFileSync } from 'node:child_process';
import { aBottle, realCellar } from '../../../../test/records.js';
import { assessLineup, proposeLineup } from '../../flights/planner.js';
import { notesFor, tasksFor } from './advice.js';
import { cellarGap } from './gaps.js';

const having = (key, ...values) => values.map((value) => aBottle({ [key]: value }));

test('two spellings of one whisky are not poured together', () => {
  const cellar = ['Lagavulin 16', 'Lagavulin 16 Year Old', 'Oban 14'].map((name) =>
    aBottle({ name, abv: 43, peatLevel: 0, status: name === 'Oban 14' ? 'sealed' : 'open' }),
  );
  expect(proposeLineup(cellar, 'gentleIntro', 2).map(({ name }) => name)).toContain('Oban 14');
});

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
    'Needs 2 more regions: the cellar has only Campbeltown, Islay, Kentucky and Speyside.',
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

test('in plain Node, it takes bottles and arguments as 0.1.0 documents them', () => {
  const script = `
    import { assessLineup, proposeLineup } from './src/redux/flights/planner.js';
    const bottles = [3, 0, 1, 1].map((peatLevel, at) => ({
      id: 'b' + at, name: 'Bottle ' + at, distillery: null, region: null, caskType: null,
      abv: 46, peatLevel, levelPct: at ? 50 : 5, status: 'open',
    }));
    const pours = proposeLineup(bottles, 'peatLadder', 3, new Map([['b2', '2025-01-01']]));
    console.log(JSON.stringify([pours.map(({ id }) => id), assessLineup(pours, 'peatLadder')]));`;
  const flags = ['--no-warnings', '--input-type=module', '--eval', script];
  const [ids, assessment] = JSON.parse(execFileSync(process.execPath, flags));
  expect(ids).toEqual(['b1', 'b3', 'b0']);
  expect(assessment).toEqual({
    readiness: 90,
    status: 'ready',
    checks: [
      { result: 'pass', text: 'Each pour is peatier than the one before.' },
      { result: 'pass', text: 'No pour is missing its bottle.' },
    ],
    gaps: ['Bottle 0 may not pour: only 5% is left.'],
    deductions: [{ points: 10, reason: 'Bottle 0 is below 10%' }],
  });
});

test('at one strength, the less peated is poured first, and unknown peat last', () => {
  const bottles = [...having('peatLevel', null, 4, 0, 2), aBottle({ abv: 40, peatLevel: 3 })];
  const pours = proposeLineup(bottles, 'openBottleRescue', 5);
  expect(pours.map(({ peatLevel }) => peatLevel)).toEqual([3, 0, 2, 4, null]);
});

test.each(['peatLadder', 'gentleIntro'])(
  '%s proposes no unknown peat, and warns on it',
  (theme) => {
    const bottles = having('peatLevel', 0, 1, null);
    expect(proposeLineup(bottles, theme, 3)).toEqual(bottles.slice(0, 2));
    expect(assessLineup(bottles, theme)).toMatchObject({
      readiness: 95,
      checks: [{ result: 'warn', text: `No peat level is recorded for ${bottles[2].name}.` }, {}],
    });
  },
);

test.each([
  [{ levelPct: 15 }, { people: 8, pourMl: 20 }, '105 ml left, 160 needed'],
  [{ levelPct: 22.85 }, { people: 8, pourMl: 20 }, '159 ml left, 160 needed'],
  [{ levelPct: 15 }, { people: 4, pourMl: 29.5735, unit: 'oz' }, '3.55 oz left, 4 needed'],
  [{ levelPct: 20 }, { people: 7, pourMl: 20 }, undefined],
  [{ levelPct: 9 }, { people: 2, pourMl: 30 }, undefined],
  [{ levelPct: 9.99 }, { people: 1, pourMl: 30 }, 'only 9% is left'],
  [{ levelPct: 50, volumeMl: 50 }, { people: 1, pourMl: 30 }, undefined],
  [{ levelPct: 0, poured: true }, { people: 8, pourMl: 20 }, undefined],
  [{ owned: false }, { people: 50, pourMl: 200 }, undefined],
])('%j for %j may not pour: %s', (fields, serving, why) => {
  const pours = [aBottle({ name: 'Oban', ...fields }), ...having('owned', false, false)];
  expect(assessLineup(pours, null, serving)).toMatchObject({
    readiness: why ? 90 : 100,
    gaps: why ? [`Oban may not pour: ${why}.`] : [],
    checks: [{ result: 'pass' }],
  });
});

test('a guest’s bottle is never sealed, and the checklist has glasses for everyone', () => {
  const pours = [
    aBottle({ name: 'Theirs', status: 'sealed', owned: false }),
    aBottle({ name: 'Mine', status: 'sealed' }),
  ];
  expect(tasksFor(pours, null, { people: 8 }).map(({ text }) => text)).toEqual([
    'Set out 16 glasses: 2 each for 8 people',
    'Lay out a measure, so that the bottles go round',
    'Fill a jug with still water',
    'Open Mine',
  ]);
  expect(assessLineup(pours, 'openBottleRescue').checks[0].text).toBe('Still sealed: Mine.');
});

test('a gap names the terms that hold bottles back', () => {
  const bottles = [aBottle(), aBottle({ levelPct: 15 }), aBottle({ status: 'sealed' })];
  expect(cellarGap(bottles, 'proofLadder', 3, { people: 8, pourMl: 20, openOnly: true })).toBe(
    'Needs 2 more bottles with something left to pour. Bottles with under 160 ml are left out. ' +
      'Sealed bottles are left out.',
  );
});
