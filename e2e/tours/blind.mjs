import {
  aBottle,
  aRecord,
  aTasting,
  entriesOf,
  journalOf,
  realCellar,
} from '../../test/records.js';
import { answers, seeded, withRound } from '../../test/rounds.js';
import { userOf } from '../browser.mjs';

const cellar = realCellar();
const bare = aBottle({ name: 'Adelphi Breath of the Isles', abv: 57.8 });
const longWord = aBottle({ name: 'Bunnahabhain 12' });

/** Three rounds played, and two under way. */
function playedJournal() {
  const tastings = [0, 11, 19].map((at) => aTasting(cellar[at], { rating: 80 + (at % 9) }));
  let journal = journalOf({ bottles: [...cellar, bare], tastings });
  for (const [at, date] of ['2025-09-05', '2025-10-03', '2025-11-07'].entries()) {
    const poured = [cellar[0], cellar[[11, 19, 5][at]], bare];
    journal = withRound(journal, poured, {
      id: `past${at}`,
      name: `Club night ${at + 1}`,
      date,
      stage: 'revealed',
      guesses: {
        A: answers('Islay', at ? 'bourbon' : 'sherry', 'from46', 'from10', poured[0]),
        B: answers('Speyside', 'port', 'under46', null, at ? poured[1] : bare),
        C: answers('Islands', null, at > 1 ? 'over55' : 'over60', 'nas'),
      },
      notes: { A: { rating: String(86 + at) }, B: at > 1 ? { nose: 'fig' } : { rating: '84' } },
    });
  }
  const six = [3, 9, 14, 19, 22, 27].map((at) => cellar[at]);
  journal = withRound(journal, six, {
    id: 'six',
    name: 'Six unseen',
    surprise: true,
    stage: 'pouring',
  });
  return withRound(journal, six, { id: 'own', name: 'Alone', way: 'solo', stage: 'pouring' });
}

const GUESTS = ['Anna', 'Ben', 'Catriona Ross-Fraser', 'Dev', 'Eilidh', 'Femi', 'Gus'];

/** A club of eight, of whom the last two have yet to guess. */
function clubJournal() {
  const people = GUESTS.map((name) => aRecord('people', { name }));
  const six = [19, 3, 27, 9, 22, 14].map((at) => cellar[at]);
  const random = seeded(5);
  const oneOf = (choices) => choices[Math.floor(random() * choices.length)];
  const aSheet = () =>
    Object.fromEntries(
      six.map((bottle, glass) => [
        'ABCDEF'[glass],
        answers(
          oneOf([bottle.region, 'Islay']),
          oneOf(['bourbon', 'sherry']),
          oneOf(['under46', 'from46']),
          oneOf(['nas', 'from10']),
          oneOf([bottle, six[1]]),
        ),
      ]),
    );
  return withRound(journalOf({ bottles: cellar, people }), six, {
    name: 'January club night',
    people: 8,
    guestIds: people.map(({ id }) => id),
    guesses: aSheet(),
    guestGuesses: Object.fromEntries(people.slice(0, -2).map(({ id }) => [id, aSheet()])),
  });
}

async function clubNight(page, visit) {
  const { tap, tab } = userOf(page);
  await tab('Flights');
  await tab('Blind');
  await tap('New blind round');
  await tap('The evening');
  await tap('Same as last time');
  await tap('Done');
  await tap('I pour', 'radio');
  await visit('blind-table-set-up');
  await tap('Back');
  await tap('January club night');
  await visit('blind-table');
  await tap('Continue');
  await visit('blind-table-turn');
  await tap('Start');
  await tap('Islay', 'radio');
  await visit('blind-table-guess');
  await tap('Cancel');
  await tap('Reveal');
  await visit('blind-table-question');
  await tap('Glass by glass');
  await tap('Reveal glass B');
  await visit('blind-table-revealing');
  for (const letter of 'CDEF') await tap(`Reveal glass ${letter}`);
  await tap('See the result');
  await visit('blind-table-leaderboard');
  await tap(/ Anna /);
  await visit('blind-table-sheet');
  await tap('Cancel');
  // The first scroll draws the lower cards.
  for (const at of [0, 1]) await page.getByTestId('pour-name').nth(at).scrollIntoViewIfNeeded();
  await visit('blind-table-glasses');
  await tap('Share');
  await visit('blind-table-share');
}

export async function tour(walk) {
  await walk(entriesOf(clubJournal()), clubNight);

  await walk(entriesOf({ bottles: [...cellar, bare, longWord] }), async (page, visit) => {
    const { tap, tab } = userOf(page);
    await tab('Flights');
    await tab('Blind');
    await visit('blind-empty');
    await tap('New blind round');
    await visit('blind-set-up');
    await tap('Surprise me');
    await visit('blind-surprise');
    await tap('Pick them myself');
    for (const name of ['Aberlour', 'Adelphi', 'Bunnahabhain']) await tap(name, 'checkbox');
    await tap('Use these');
    await visit('blind-chosen');
    await tap('Fill in');
    await visit('blind-fill-in');
  });

  await walk(entriesOf(playedJournal()), async (page, visit) => {
    const { find, tap, tab, see } = userOf(page);
    await tap('Later');
    await tab('Flights');
    await tab('Blind');
    await visit('blind-rounds');
    await page.getByText('Commonest mix-ups').scrollIntoViewIfNeeded();
    await visit('blind-progress');
    await tap('All 3 past rounds');
    await visit('blind-past-rounds');
    await tap('Club night 3');
    await visit('blind-reveal');
    await tap('Lower the levels');
    await visit('blind-levels');
    await tap('Not now');
    await tap('Back');
    await tap('Back');

    await tap('Six unseen');
    await visit('blind-pouring');
    await tap('Hand over');
    await visit('blind-hand-over');
    await find('button', 'Hold to see').hover();
    await page.mouse.down();
    await page.getByTestId('key-line').first().waitFor();
    await visit('blind-key');
    await page.mouse.up();
    await tap('Done pouring');
    await tap('Choose from the cellar');
    await visit('blind-guess-cellar');
    await tap('Cancel');
    await tap('Cancel');
    await tap('Back');

    await tap('Alone');
    await visit('blind-pouring-alone');
    await tap('Start guessing');
    for (const name of ['Islay', 'Sherry']) await tap(name, 'radio');
    await visit('blind-guess');
    await tap(cellar[3].name, 'radio');
    await tab('Glass B');
    await visit('blind-guess-bottle');
    await tap('Cancel');
    await visit('blind-guessing');
    await tap('Lock guesses');
    await visit('blind-lock');
    await tap('Lock guesses');
    await tap('Under glass A 3', 'radio');
    await tap('Reveal');
    await see('Enter this glass’s number');
    await visit('blind-numbers');
  });
}
