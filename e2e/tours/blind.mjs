import { aBottle, aTasting, entriesOf, journalOf, realCellar } from '../../test/records.js';
import { answers, withRound } from '../../test/rounds.js';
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

export async function tour(walk) {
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
