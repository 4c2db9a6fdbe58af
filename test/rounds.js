// Plays blind rounds with the app's own actions, for Jest, the browser tests and the benchmark.
import { revealAction } from '../src/redux/features/blind/reveal.js';
import { roundStarted } from '../src/redux/features/blind/steps.js';
import { journalReducer } from '../src/redux/records/journal/reducer.js';
import { flightEdited } from '../src/redux/records/kinds/flights.js';
import { guessChanged } from '../src/redux/records/kinds/guesses.js';
import { guestGuessChanged } from '../src/redux/records/kinds/scores.js';
import {
  blankTastingForm,
  unfinishedNoteKept,
} from '../src/redux/records/kinds/unfinishedNotes.js';
import { lettersOf } from '../src/redux/whisky/flights.js';

/** Answers in the order in which they are asked. */
export const answers = (region, cask, abv, age, bottle) => ({
  guessRegion: region ?? null,
  guessCask: cask ?? null,
  guessAbvBand: abv ?? null,
  guessAgeBand: age ?? null,
  guessBottleId: bottle?.id ?? null,
});

export const afterReveal = (journal, id = 'round') =>
  journalReducer(journal, revealAction({ journal }, id));

/**
 * The journal with a round whose glasses A, B… hold `poured`. `guesses` and `notes` are by letter,
 * and `guestGuesses` by person and then letter.
 * On one's own, the numbers are entered only from the lock on.
 */
export function withRound(journal, poured, options = {}) {
  const { stage = 'guessing', guesses = {}, guestGuesses = {}, notes = {}, ...given } = options;
  const setUp = { id: 'round', name: 'Friday blind', way: 'helper', surprise: false, ...given };
  const start = roundStarted({ date: null, people: 1, pourMl: 30, ...setUp }, poured);
  const { round } = start.payload.fields;
  const key = poured.map(({ id }) => round.lineup.findIndex((facts) => facts.id === id));
  const isKnown = round.way !== 'solo' || stage === 'locked' || stage === 'revealed';
  const played = [
    start,
    flightEdited(setUp.id, {
      round: {
        ...round,
        key: isKnown ? key : round.key,
        stage: stage === 'revealed' ? 'guessing' : stage,
      },
    }),
    ...lettersOf(poured.length).flatMap((letter) => [
      guesses[letter] && guessChanged(setUp.id, letter, guesses[letter]),
      notes[letter] &&
        unfinishedNoteKept({
          id: `${setUp.id}-note-${letter}`,
          flightId: setUp.id,
          glass: letter,
          form: { ...blankTastingForm(), ...notes[letter] },
        }),
    ]),
    ...Object.entries(guestGuesses).flatMap(([personId, byLetter]) =>
      Object.entries(byLetter).map(([pour, given]) =>
        guestGuessChanged({ flightId: setUp.id, personId, pour }, given),
      ),
    ),
  ]
    .filter(Boolean)
    .reduce(journalReducer, journal);
  return stage === 'revealed' ? afterReveal(played, setUp.id) : played;
}

/** Random numbers from 0 to 1 that are the same on every run (mulberry32). */
export function seeded(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let bits = Math.imul(seed ^ (seed >>> 15), seed | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}
