import { listWords } from '../../common/text.js';
import { countAnswered, isBegun, QUESTIONS } from '../../records/round/questions.js';
import { lettersOf } from '../../whisky/flights.js';
import { selectBlindNote } from '../tastings/blindNotes.js';
import { problemOfNote } from '../tastings/form.js';
import { selectAnswers } from './selectors.js';
import { listPlayers, selectIsForTable, selectPlayers } from './players.js';

/** @import { BlindFlight } from '../../records/round/round.js' */
/** @import { State } from '../../store.js' */

/** @type {(state: State, flight: BlindFlight) => string | false} */
function missingGuesses(state, flight) {
  if (selectIsForTable(state, flight)) {
    const behind = selectPlayers(state, flight).filter(({ answers }) => !answers.every(isBegun));
    return behind.length > 0 && `${listPlayers(behind)} left out at least one glass.`;
  }
  const answers = selectAnswers(state, flight.id);
  const letters = lettersOf(flight.round.lineup.length).filter(
    (_, glass) => countAnswered(answers[glass]) < QUESTIONS.length,
  );
  return letters.length > 0 && `You left out guesses for ${listWords(letters)}.`;
}

/**
 * What to know before the guesses and notes are fixed, in sentences.
 * @type {(state: State, flight: BlindFlight) => string[]}
 */
export function selectLooseEnds(state, flight) {
  const badNotes = lettersOf(flight.round.lineup.length).map((letter) => {
    const note = selectBlindNote(state, flight.id, letter);
    const problem = note && problemOfNote(note.form);
    return problem && `Glass ${letter}’s note can’t be saved yet: ${problem}`;
  });
  return [missingGuesses(state, flight), ...badNotes].flatMap((sentence) => sentence || []);
}
