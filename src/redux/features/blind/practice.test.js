import { aBottle, journalOf } from '../../../../test/records.js';
import { answers, seeded, withRound } from '../../../../test/rounds.js';
import { drawPractice, selectPractice } from './practice.js';
import { mixUpText } from './progress.js';

const aCask = (id, caskType, fields) => aBottle({ id, name: id, caskType, ...fields });
const port = aCask('port', 'Ruby port', { region: 'Highland' });
const bourbon = aCask('bourbon', 'Bourbon', { region: 'Islay' });

/** Port was twice taken for sherry, and Islay once for Highlands. */
function practiceIn(bottles) {
  let journal = journalOf({ bottles: [port, bourbon, ...bottles] });
  for (const id of ['1', '2']) {
    const guesses = { A: answers(null, 'sherry'), B: answers(id === '1' ? 'Highlands' : null) };
    journal = withRound(journal, [port, bourbon], { id, stage: 'revealed', guesses });
  }
  return selectPractice({ journal });
}

test('the commonest mix-up gets two open bottles of each side, and none that is both', () => {
  const practice = practiceIn([
    aCask('tawny', 'Tawny port'),
    aCask('both', 'Sherry, port finish'),
    aCask('oloroso', 'Oloroso'),
    aCask('px', 'PX'),
    aCask('sealed', 'Sherry', { status: 'sealed' }),
  ]);
  expect(mixUpText(practice.mixUp)).toBe('port taken for sherry, 2 times');
  expect(drawPractice(practice, seeded(1)).sort()).toEqual(['oloroso', 'port', 'px', 'tawny']);
});

test('a bottle is opened only where its side has no other', () => {
  const sealed = ['one', 'two'].map((id) => aCask(id, 'Sherry', { status: 'sealed' }));
  expect(drawPractice(practiceIn(sealed))).toEqual(['port', expect.stringMatching(/one|two/)]);
});

test.each([
  ['is missing', []],
  ['is kept sealed', [aCask('kept', 'Sherry', { status: 'sealed', keepSealed: true })]],
  ['is empty', [aCask('empty', 'Sherry', { levelPct: 0 })]],
  ['was only tried', [aCask('tried', 'Sherry', { owned: false })]],
])('if one side %s, the next mix-up is taken', (_, bottles) => {
  const practice = practiceIn(bottles);
  expect(mixUpText(practice.mixUp)).toBe('Islay taken for Highlands, once');
  expect(drawPractice(practice)).toEqual(['bourbon', 'port']);
});

test('there is nothing to practice before a wrong guess', () => {
  expect(selectPractice({ journal: journalOf({ bottles: [port, bourbon] }) })).toBeNull();
});
