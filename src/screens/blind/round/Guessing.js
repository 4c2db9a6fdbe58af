import { Button } from '../../../components/Button';
import { Disclosure } from '../../../components/Disclosure';
import { HandIcon } from '../../../components/icons';
import { Columns, Stack } from '../../../components/layout';
import { countAnswered, QUESTIONS } from '../../../redux/blind/questions';
import { lettersOf } from '../../../redux/blind/round';
import { selectAnswers } from '../../../redux/blind/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { EndButton } from './EndButton';
import { GlassCard } from './GlassCard';
import { HowToPour } from './HowToPour';
import { Preparation } from './Preparation';
import { RoundFrame } from './RoundFrame';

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
            <EndButton flight={flight} kind="secondary" />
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
                kind="secondary"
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
