import { guestGuessChanged } from '../../src/redux/records/kinds/scores.js';
import { aPastEvening, idsOf, peopleNamed, scoresOf } from '../../test/club.js';
import { aFlight, after, aTasting, journalOf } from '../../test/records.js';
import { answers, withRound } from '../../test/rounds.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

const people = peopleNamed('Anna', 'Ben', 'Cara', 'Dev', 'Eilidh MacGillivray', 'Femi', 'Gus');

function aClub({ bottles, tastings }) {
  const pours = [0, 11, 19, 14, 22, 26].map((at) => bottles[at]);
  const past = aPastEvening(pours, people, { name: 'February club night' });
  const rows = people.map((_, guest) =>
    pours.map((_, at) =>
      guest === 3 && at > 3 ? null : 78 + ((guest * 5 + at * at * 7 + guest * at) % 17),
    ),
  );
  const own = [89, 84, 91].map((rating, at) => aTasting(pours[at], { rating, flightId: past.id }));
  const journal = journalOf({
    bottles,
    people,
    flights: [past, aFlight(pours, { theme: null, name: 'March club night' })],
    scores: scoresOf(past, people, idsOf(pours), rows),
    tastings: [...tastings, ...own],
  });
  const seat = { flightId: 'round', personId: people[0].id, pour: 'A' };
  return after(
    withRound(journal, pours.slice(0, 2), { stage: 'revealed', date: '2025-01-10' }),
    guestGuessChanged(seat, answers('Islay', 'bourbon', 'from46', 'nas', pours[0])),
  );
}

export async function tour(walk) {
  await walk(sampleJournal(aClub), async (page, visit) => {
    const { find, tap, tab, type } = userOf(page);
    await tab('Flights');
    await visit('club-flights');
    await tap('March club night');
    await tap('The evening');
    await tap('Same as last time');
    await visit('club-evening');
    await tap('Done');
    await tap('Save changes');
    await visit('club-plan');
    await tap('Enter scores');
    await type('Anna: Ardbeg Ten', '86.5');
    await type('Ben: Ardbeg Ten', '875');
    await visit('club-scores');
    await type('Ben: Ardbeg Ten', '87');
    await tab('By person');
    await visit('club-scores-by-person');
    await tap('Name the guests');
    await visit('club-guests');
    await tap('Done');
    await tap('Done');
    await tap('The result');
    await visit('club-result');
    await tap('Back');
    await tap('Back');

    await tap('February club night');
    await visit('club-past-evening');
    await find('button', 'Share').first().click();
    await tap('Names', 'checkbox');
    await visit('club-share');
    await tap('Cancel');
    await tab('Yours');
    await visit('club-own-ranking');
    await find('button', 'Gus').scrollIntoViewIfNeeded();
    await visit('club-favorites');
    await tap('Back');
    await tap('People');
    await visit('club-people');
    await tap('Anna');
    await visit('club-person');
    await tap('Join with');
    await visit('club-join');
  });
}
