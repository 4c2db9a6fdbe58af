import { aBottle, after, aRecord, journalOf, shown } from '../../../../test/records.js';
import { afterReveal, answers, withRound } from '../../../../test/rounds.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { flightEdited, flights } from '../../records/kinds/flights.js';
import { people } from '../../records/kinds/people.js';
import { toText } from '../share/shareable.js';
import { selectNames, whoWasRight } from './breakdown.js';
import { selectProgress, selectRound } from './selectors.js';
import { shareableReveal } from './shareable.js';
import { guessesLocked, nextGlassShown } from './steps.js';
import { selectBlindRecord, selectLeaderboard, verdictOf, winnersOf } from './table.js';

const ardbeg = aBottle({ name: 'Ardbeg Ten', region: 'Islay', caskType: 'Bourbon', ageYears: 10 });
const scapa = aBottle({ name: 'Scapa', region: 'Orkney', abv: 40 });
const guests = ['Anna', 'Ben', 'Cat', 'Dev'].map((name) => aRecord('people', { id: name, name }));
const start = journalOf({ bottles: [ardbeg, scapa], people: guests });

const OWN = { A: answers('Islay', 'sherry'), B: answers('Islands') };
const GUESSES = {
  Anna: { A: answers('Islay', 'bourbon', 'from46', 'from10', ardbeg) },
  Ben: { A: answers('Islay'), B: answers('Orkney', 'sherry', 'under46', 'nas', scapa) },
  Cat: { A: answers('Japan') },
};
const play = (options, journal = start) =>
  withRound(journal, [ardbeg, scapa], {
    stage: 'revealed',
    date: '2026-01-25',
    people: 5,
    guestIds: guests.map(({ id }) => id),
    guesses: OWN,
    guestGuesses: GUESSES,
    ...options,
  });
const roundIn = (journal) => selectRound({ journal }, 'round');
const boardIn = (journal) => selectLeaderboard({ journal }, roundIn(journal));
const standingsIn = (journal) =>
  boardIn(journal).map(({ place, name, points, most }) => `${place} ${name} ${points}/${most}`);

describe('the leaderboard', () => {
  test('ranks whoever guessed, and equal points share a place', () => {
    const journal = play();
    expect(standingsIn(journal)).toEqual([
      '1 Anna 10/18',
      '1 Ben 10/18',
      '3 Host 4/18',
      '4 Cat 0/18',
    ]);
    expect(verdictOf(winnersOf(boardIn(journal)))).toBe('Anna and Ben share first place');
  });

  test('says in few words who got each fact', () => {
    const board = boardIn(play());
    expect(whoWasRight(board, 0, 'region')).toEqual({ count: 3, who: 'All but Cat' });
    expect(whoWasRight(board.slice(0, 3), 0, 'region').who).toBe('Everyone');
    expect(whoWasRight(board, 1, 'region').who).toBe('Ben and you');
    expect(whoWasRight(board, 1, 'cask')).toEqual({ count: 0, who: 'Nobody' });
  });

  test('is empty before the reveal', () => {
    expect(boardIn(play({ stage: 'guessing' }))).toEqual([]);
  });

  test('has no winner without a point', () => {
    const guestGuesses = { Anna: GUESSES.Cat, Cat: GUESSES.Cat };
    expect(winnersOf(boardIn(play({ guesses: {}, guestGuesses })))).toEqual([]);
  });

  test('stays as it was revealed when a bottle is edited or a name leaves the evening', () => {
    const journal = play();
    const later = after(
      journal,
      bottleEdited(ardbeg.id, { region: 'Japan' }),
      flightEdited('round', { guestIds: ['Cat'] }),
    );
    expect(standingsIn(later)).toEqual(standingsIn(journal));
  });

  test('loses a person who is deleted', () => {
    expect(standingsIn(after(play(), people.deleted('Anna')))[0]).toBe('1 Ben 10/18');
  });
});

describe('the owner’s progress', () => {
  const progressIn = (journal) => selectProgress({ journal });

  test('is the same with and without the guests’ guesses', () => {
    const alone = progressIn(play({ guestIds: [], guestGuesses: {} }));
    expect(alone.score.points).toBe(4);
    expect(progressIn(play())).toEqual(alone);
  });

  test.each([['host'], ['helper']])('is untouched by a round that they sit out: %s', (way) => {
    const before = play({ id: 'earlier' });
    const journal = play({ way, guesses: {} }, before);
    expect(progressIn(journal)).toEqual(progressIn(before));
    expect(boardIn(journal).map(({ name }) => name)).toEqual(['Anna', 'Ben', 'Cat']);
  });
});

describe('glass by glass', () => {
  const showNext = (journal) => after(journal, nextGlassShown(roundIn(journal)));
  const first = showNext(play({ stage: 'guessing', notes: { A: { rating: '90' } } }));

  test('counts only the glasses that have been named, and saves no note yet', () => {
    expect(standingsIn(first)).toEqual(['1 Anna 10/10', '2 Host 2/10', '2 Ben 2/10', '4 Cat 0/10']);
    expect(shown(first).tastings).toEqual([]);
    expect(flights.isValid(first.flights[0])).toBe(true);
  });

  test('stops at the last glass, never goes back, and ends as any reveal does', () => {
    const last = showNext(showNext(first));
    expect(roundIn(last).round.shown).toBe(2);
    expect(after(last, guessesLocked(roundIn(last)))).toBe(last);
    expect(roundIn(afterReveal(last)).round).toEqual(roundIn(play()).round);
  });

  test('can’t start before every number is entered', () => {
    const journal = play({ way: 'solo', stage: 'guessing' });
    expect(showNext(journal)).toBe(journal);
  });
});

test('a guest’s record sums their revealed rounds, latest first', () => {
  const second = { id: 'second', date: '2026-02-25', guestGuesses: { Ben: GUESSES.Cat } };
  const journal = play({ id: 'open', stage: 'guessing' }, play(second, play()));
  expect(selectBlindRecord({ journal }, 'Ben')).toMatchObject({
    score: { points: 10, most: 36 },
    wins: 1,
    rounds: [
      { flight: { id: 'second' }, place: 2, players: 2 },
      { flight: { id: 'round' }, place: 1, players: 4 },
    ],
  });
  expect(selectBlindRecord({ journal }, 'Dev')).toBeNull();
});

test('a shared leaderboard names the guests only if asked to', () => {
  const journal = play();
  const flight = roundIn(journal);
  const names = selectNames({ journal }, flight);
  const textOf = (withNames) => toText(shareableReveal(flight, boardIn(journal), names, withNames));
  expect(textOf(true)).toBe(`Friday blind
2 glasses, tasted blind

Leaderboard:
1. Anna: 10/18
1. Ben: 10/18
3. Host: 4/18
4. Cat: 0/18

In the glasses:
A. Ardbeg Ten
B. Scapa

25 Jan 2026`);
  expect(textOf(false)).toBe(textOf(true).replace(/Anna|Ben|Cat/g, 'Guest'));
});
