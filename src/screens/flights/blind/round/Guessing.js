import { Button } from '../../../../components/Button';
import { Disclosure } from '../../../../components/Disclosure';
import { Columns, Stack } from '../../../../components/layout';
import { Touchable } from '../../../../components/Touchable';
import { joinFacts } from '../../../../redux/common/text';
import { optionFor } from '../../../../redux/features/blind/choices';
import { selectAnswers, selectChoices } from '../../../../redux/features/blind/selectors';
import {
  furthestBehind,
  selectIsForTable,
  selectPlayers,
} from '../../../../redux/features/blind/players';
import { useAppSelector } from '../../../../redux/hooks';
import { countAnswered, QUESTIONS } from '../../../../redux/records/round/questions';
import { lettersOf } from '../../../../redux/whisky/flights';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { PourCard } from '../../parts/PourCard';
import { TableScores } from '../../parts/TableScores';
import { Players } from '../table/Players';
import { EndButton } from './EndButton';
import { HowToPour } from './HowToPour';
import { KeyButton } from './KeyButton';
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

/**
 * @param {import('./RoundFrame').StageProps & {onContinue?: () => void, children: import('react').ReactNode}} props
 *   Without `onContinue`, nothing is left to guess.
 */
function GuessingFrame({ flight, onContinue, children }) {
  return (
    <RoundFrame
      flight={flight}
      footer={
        <>
          <EndButton flight={flight} variant={onContinue && 'secondary'} />
          {onContinue && <Button label="Continue" about="guessing" grow onPress={onContinue} />}
        </>
      }
    >
      <Columns>
        <Stack gap="sm">
          {children}
          <TableScores flight={flight} />
        </Stack>
        <Disclosure title="Pouring" note="The lineup, the checklist and the mat">
          <Stack gap="sm">
            <HowToPour flight={flight} />
            {flight.round.way !== 'solo' && <KeyButton flight={flight} variant="secondary" />}
            <Preparation flight={flight} />
          </Stack>
        </Disclosure>
      </Columns>
    </RoundFrame>
  );
}

/** @param {import('./RoundFrame').StageProps} props */
function GuessingAlone({ flight }) {
  const navigation = useAppNavigation();
  const { id, round } = flight;
  const answers = useAppSelector((state) => selectAnswers(state, id));
  const letters = lettersOf(round.lineup.length);
  const guess = (/** @type {number} */ glass) => navigation.navigate('BlindGuess', { id, glass });
  const open = letters.findIndex((_, glass) => countAnswered(answers[glass]) < QUESTIONS.length);
  return (
    <GuessingFrame flight={flight} onContinue={open < 0 ? undefined : () => guess(open)}>
      {letters.map((letter, glass) => (
        <GlassCard key={letter} flight={flight} glass={glass} onPress={() => guess(glass)} />
      ))}
    </GuessingFrame>
  );
}

/** @param {import('./RoundFrame').StageProps} props */
function GuessingAtTable({ flight }) {
  const navigation = useAppNavigation();
  const players = useAppSelector((state) => selectPlayers(state, flight));
  const next = furthestBehind(players);
  /** @param {{personId: string | null}} player */
  const passTo = ({ personId }) => navigation.navigate('BlindTurn', { id: flight.id, personId });
  return (
    <GuessingFrame flight={flight} onContinue={next && (() => passTo(next))}>
      <Players players={players} onPick={passTo} />
    </GuessingFrame>
  );
}

/** @param {import('./RoundFrame').StageProps} props */
export function Guessing({ flight }) {
  const isForTable = useAppSelector((state) => selectIsForTable(state, flight));
  return isForTable ? <GuessingAtTable flight={flight} /> : <GuessingAlone flight={flight} />;
}
