import { Touchable } from '../../../components/Touchable';
import { optionFor } from '../../../redux/blind/choices';
import { QUESTIONS } from '../../../redux/blind/questions';
import { lettersOf } from '../../../redux/blind/round';
import { selectAnswers, selectChoices } from '../../../redux/blind/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { PourCard } from '../../flights/PourCard';
import { joinFacts } from '../../shared/joinFacts';
import { useNoteSummary } from '../useNoteSummary';

/**
 * A glass with the guesses made so far, which leads to them.
 * @param {import('./RoundFrame').StageProps & {glass: number, onPress: () => void}} props
 */
export function GlassCard({ flight, glass, onPress }) {
  const letter = lettersOf(flight.round.lineup.length)[glass];
  const choices = useAppSelector((state) => selectChoices(state, flight));
  const answers = useAppSelector((state) => selectAnswers(state, flight.id)[glass]);
  const note = useNoteSummary(flight.id, letter);
  const guesses = joinFacts(
    ...QUESTIONS.map(({ id, field }) => optionFor(id, choices[id], answers[field])?.title),
  );
  return (
    <Touchable onPress={() => onPress()}>
      <PourCard
        letter={letter}
        reason={joinFacts(guesses ? `You guess ${guesses}` : 'No guesses yet', note)}
      />
    </Touchable>
  );
}
