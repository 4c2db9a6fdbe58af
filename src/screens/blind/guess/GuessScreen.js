import { useCallback, useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NotebookPenIcon } from '../../../components/icons';
import { Columns, Stack } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { optionFor } from '../../../redux/blind/choices';
import { guessed } from '../../../redux/blind/kind';
import { QUESTIONS } from '../../../redux/blind/questions';
import { lettersOf, takesGuesses } from '../../../redux/blind/round';
import { selectAnswers, selectChoices, selectRound } from '../../../redux/blind/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { blindNoteLinks } from '../../../redux/unfinishedNotes/blindNotes';
import { Missing } from '../../shared/Missing';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { EndButton } from '../round/EndButton';
import { useNoteSummary } from '../useNoteSummary';
import { GlassTabs } from './GlassTabs';
import { QuestionChoices } from './QuestionChoices';

/** @import { Answers } from '../../../redux/blind/questions' */
/** @import { BlindFlight } from '../../../redux/blind/round' */

/** @param {import('../../../navigation/routes').ScreenProps<'BlindGuess'>} props */
export function GuessScreen({ navigation, route: { params } }) {
  const flight = useAppSelector((state) => selectRound(state, params.id));
  if (!flight) return <Missing what="round" onBack={navigation.goBack} />;
  if (takesGuesses(flight.round)) return <Guesses flight={flight} first={params.glass} />;
  return (
    <Screen>
      <EmptyState title="Your guesses are fixed">
        <Button label="Back to the round" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

/** @param {{flight: BlindFlight, first: number}} props */
function Guesses({ flight, first }) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const choices = useAppSelector((state) => selectChoices(state, flight));
  const answers = useAppSelector((state) => selectAnswers(state, flight.id));
  // Next starts a glass from its top. A letter keeps the place, to ask one thing of every glass.
  const [{ glass, page }, setPlace] = useState({ glass: first, page: 0 });
  const letters = lettersOf(flight.round.lineup.length);
  const [letter, next] = letters.slice(glass);
  const note = useNoteSummary(flight.id, letter);
  const noteLinks = useAppSelector(
    (state) => blindNoteLinks(state, flight.id, letter),
    shallowEqual,
  );

  const guess = useCallback(
    (/** @type {Partial<Answers>} */ fields) => dispatch(guessed(flight.id, letter, fields)),
    [dispatch, flight.id, letter],
  );

  const questions = QUESTIONS.map((question) => (
    <QuestionChoices
      key={question.id}
      question={question}
      options={choices[question.id]}
      chosen={optionFor(question.id, choices[question.id], answers[glass][question.field])}
      onGuess={guess}
      elsewhere={
        question.id === 'bottle'
          ? (id) => letters.filter((_, at) => at !== glass && answers[at].guessBottleId === id)
          : undefined
      }
    />
  ));

  return (
    <Screen
      title={`Glass ${letter}`}
      page={page}
      onBack={navigation.goBack}
      modal
      actions={
        <Text variant="label" tone="accent">
          {note}
        </Text>
      }
      footer={
        <>
          <GlassTabs
            letters={letters}
            answers={answers}
            glass={glass}
            onChange={(to) => setPlace({ glass: to, page })}
          />
          <Button
            label="Notes"
            about={`glass ${letter}`}
            kind="secondary"
            icon={NotebookPenIcon}
            onPress={() => navigation.navigate('TastingForm', noteLinks)}
          />
          {next ? (
            <Button
              label="Next glass"
              about={next}
              grow
              onPress={() => setPlace({ glass: glass + 1, page: page + 1 })}
            />
          ) : (
            <EndButton flight={flight} onEnd={navigation.goBack} />
          )}
        </>
      }
    >
      <Columns>
        <Stack gap="lg">{questions.slice(0, 3)}</Stack>
        <Stack gap="lg">{questions.slice(3)}</Stack>
      </Columns>
      <Text variant="small" tone="muted">
        Guesses are kept as you go. Any can be left out, and a second tap takes one back.
      </Text>
    </Screen>
  );
}
