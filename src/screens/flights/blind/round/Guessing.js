import { Button } from '../../../../components/Button';
import { Disclosure } from '../../../../components/Disclosure';
import { HandIcon } from '../../../../components/icons';
import { Columns, Stack } from '../../../../components/layout';
import { Touchable } from '../../../../components/Touchable';
import { optionFor } from '../../../../redux/features/blind/choices';
import { selectAnswers, selectChoices } from '../../../../redux/features/blind/selectors';
import { useAppSelector } from '../../../../redux/hooks';
import { countAnswered, QUESTIONS } from '../../../../redux/records/round/questions';
import { lettersOf } from '../../../../redux/whisky/flights';
import { joinFacts } from '../../../shared/joinFacts';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { PourCard } from '../../parts/PourCard';
import { EndButton } from './EndButton';
import { HowToPour } from './HowToPour';
import { Preparation } from './Preparation';
import { RoundFrame } from './RoundFrame';
import { useNoteSummary } from './useNoteSummary';

/**
 * A glass with the guesses made so far, which leads to them.
 * @param {import('./RoundFrame').StageProps & {glass: number, onPress: () => void}} props
 */
function GlassCard({ flight, glass, onPress }) {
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

/** @param {import('./RoundFrame').StageProps} props */
export function Guessing({ flight }) {
  const navigation = useAppNavigation();
  const { id, round } = flight;
  const answers = useAppSelector((state) => selectAnswers(state, id));
  const letters = lettersOf(round.lineup.length);
  const guess = (/** @type {number} */ glass) => navigation.navigate('BlindGuess', { id, glass });
  const open = letters.findIndex((_, glass) => countAnswered(answers[glass]) < QUESTIONS.length);

  return (
    <RoundFrame
      flight={flight}
      footer={
        open < 0 ? (
          <EndButton flight={flight} />
        ) : (
          <>
            <EndButton flight={flight} variant="secondary" />
            <Button label="Continue" about="guessing" grow onPress={() => guess(open)} />
          </>
        )
      }
    >
      <Columns>
        <Stack gap="sm">
          {letters.map((letter, glass) => (
            <GlassCard key={letter} flight={flight} glass={glass} onPress={() => guess(glass)} />
          ))}
        </Stack>
        <Disclosure title="Pouring" note="The lineup, the checklist and the mat">
          <Stack gap="sm">
            <HowToPour flight={flight} />
            {round.way === 'helper' && (
              <Button
                label="Hand over to the helper"
                variant="secondary"
                icon={HandIcon}
                onPress={() => navigation.navigate('BlindKey', { id })}
              />
            )}
            <Preparation flight={flight} />
          </Stack>
        </Disclosure>
      </Columns>
    </RoundFrame>
  );
}
