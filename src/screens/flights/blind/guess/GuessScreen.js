import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch } from 'react-redux';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Screen } from '../../../../components/frames/Screen';
import { NotebookPenIcon } from '../../../../components/icons';
import { Columns, Row, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { radius, usePaint } from '../../../../components/theme';
import { Touchable } from '../../../../components/Touchable';
import { optionFor } from '../../../../redux/features/blind/choices';
import {
  selectAnswers,
  selectChoices,
  selectRound,
} from '../../../../redux/features/blind/selectors';
import { blindNoteLinks } from '../../../../redux/features/tastings/blindNotes';
import { useAppSelector } from '../../../../redux/hooks';
import { guessChanged } from '../../../../redux/records/kinds/guesses';
import { countAnswered, QUESTIONS } from '../../../../redux/records/round/questions';
import { takesGuesses } from '../../../../redux/records/round/round';
import { lettersOf } from '../../../../redux/whisky/flights';
import { Missing } from '../../../shared/Missing';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { EndButton } from '../round/EndButton';
import { useNoteSummary } from '../round/useNoteSummary';
import { QuestionChoices } from './QuestionChoices';

/** @import { Answers } from '../../../../redux/records/round/questions' */
/** @import { BlindFlight } from '../../../../redux/records/round/round' */

/**
 * The round's glasses under the thumb, each with a dot for every guess made.
 * @param {{letters: string[], answers: import('../../../../redux/records/round/questions').Answers[],
 *   glass: number, onChange: (glass: number) => void}} props
 */
function GlassTabs({ letters, answers, glass, onChange }) {
  const { fill } = usePaint();
  return (
    <Row gap="xs" role="tablist" aria-label="Glasses" style={styles.tabs}>
      {letters.map((letter, at) => {
        const selected = at === glass;
        const made = selected ? fill.onAccent : fill.accent;
        return (
          <Touchable
            key={letter}
            instant
            role="tab"
            aria-label={`Glass ${letter}, ${countAnswered(answers[at])} of ${QUESTIONS.length} guessed`}
            aria-selected={selected}
            onPress={() => onChange(at)}
            style={[styles.tab, selected ? fill.accent : fill.surface]}
          >
            <Text variant="heading" tone={selected ? 'onAccent' : 'ink'}>
              {letter}
            </Text>
            <View style={styles.dots}>
              {QUESTIONS.map(({ field }) => (
                <View
                  key={field}
                  style={answers[at][field] ? [styles.dot, made] : [styles.blank, fill.outline]}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** @param {import('../../../../navigation/routes').ScreenProps<'BlindGuess'>} props */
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
    (/** @type {Partial<Answers>} */ fields) => dispatch(guessChanged(flight.id, letter, fields)),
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
            variant="secondary"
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

const styles = StyleSheet.create({
  tabs: { width: '100%' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 7, borderRadius: radius.field },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  blank: { width: 2, height: 2, marginHorizontal: 1.5, borderRadius: radius.round },
});
