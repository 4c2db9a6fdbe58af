import { useCallback, useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Screen } from '../../../../components/frames/Screen';
import { NotebookPenIcon } from '../../../../components/icons';
import { Columns, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { useScreenOn } from '../../../../components/useScreenOn';
import { optionFor } from '../../../../redux/features/blind/choices';
import { selectChoices, selectRound } from '../../../../redux/features/blind/selectors';
import {
  nextPlayer,
  playerGuessed,
  selectIsForTable,
  selectPlayer,
  selectPlayers,
} from '../../../../redux/features/blind/players';
import { blindNoteLinks } from '../../../../redux/features/tastings/blindNotes';
import { useAppSelector } from '../../../../redux/hooks';
import { QUESTIONS } from '../../../../redux/records/round/questions';
import { takesGuesses } from '../../../../redux/records/round/round';
import { lettersOf } from '../../../../redux/whisky/flights';
import { Missing } from '../../../shared/Missing';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { EndButton } from '../round/EndButton';
import { useNoteSummary } from '../round/useNoteSummary';
import { GlassTabs } from './GlassTabs';
import { QuestionChoices } from './QuestionChoices';

/** @import { Player } from '../../../../redux/features/blind/players' */
/** @import { Answers } from '../../../../redux/records/round/questions' */
/** @import { BlindFlight } from '../../../../redux/records/round/round' */

/** @param {import('../../../../navigation/routes').ScreenProps<'BlindGuess'>} props */
export function GuessScreen({ navigation, route: { params } }) {
  const flight = useAppSelector((state) => selectRound(state, params.id));
  const player = useAppSelector((state) => flight && selectPlayer(state, flight, params.personId));
  if (!flight || !player)
    return <Missing what={flight ? 'player' : 'round'} onBack={navigation.goBack} />;
  if (takesGuesses(flight.round))
    return <Guesses flight={flight} player={player} first={params.glass} />;
  return (
    <Screen>
      <EmptyState title="Your guesses are fixed">
        <Button label="Back to the round" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

/** @param {{flightId: string, letter: string}} props */
function NoteSummary({ flightId, letter }) {
  const note = useNoteSummary(flightId, letter);
  return (
    <Text variant="label" tone="accent">
      {note}
    </Text>
  );
}

/** @param {{flightId: string, letter: string}} props */
function NotesButton({ flightId, letter }) {
  const navigation = useAppNavigation();
  const links = useAppSelector((state) => blindNoteLinks(state, flightId, letter), shallowEqual);
  return (
    <Button
      label="Notes"
      about={`glass ${letter}`}
      variant="secondary"
      icon={NotebookPenIcon}
      onPress={() => navigation.navigate('TastingForm', links)}
    />
  );
}

/**
 * Covers a player's guesses, and asks for the next player.
 * @param {{flight: BlindFlight, personId: string | null, isLastGlass: boolean}} props
 */
function DoneButton({ flight, personId, isLastGlass }) {
  const navigation = useAppNavigation();
  const next = useAppSelector((state) => nextPlayer(selectPlayers(state, flight), personId));
  return (
    <Button
      label="Done"
      variant={isLastGlass ? 'primary' : 'secondary'}
      grow={isLastGlass}
      onPress={() =>
        next
          ? navigation.replace('BlindTurn', { id: flight.id, personId: next.personId })
          : navigation.goBack()
      }
    />
  );
}

/** @param {{flight: BlindFlight, player: Player, first: number}} props */
function Guesses({ flight, player: { personId, name, answers }, first }) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const choices = useAppSelector((state) => selectChoices(state, flight));
  const isForTable = useAppSelector((state) => selectIsForTable(state, flight));
  useScreenOn();
  // Next starts a glass from its top. A letter keeps the place, to ask one thing of every glass.
  const [{ glass, page }, setPlace] = useState({ glass: first, page: 0 });
  const letters = lettersOf(flight.round.lineup.length);
  const [letter, next] = letters.slice(glass);

  const guess = useCallback(
    (/** @type {Partial<Answers>} */ fields) =>
      dispatch(playerGuessed(flight.id, personId, letter, fields)),
    [dispatch, flight.id, personId, letter],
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
      title={isForTable ? `Glass ${letter} · ${name}` : `Glass ${letter}`}
      page={page}
      onBack={navigation.goBack}
      modal
      actions={!personId && <NoteSummary flightId={flight.id} letter={letter} />}
      footer={
        <>
          <GlassTabs
            letters={letters}
            answers={answers}
            glass={glass}
            onChange={(to) => setPlace({ glass: to, page })}
          />
          {!personId && <NotesButton flightId={flight.id} letter={letter} />}
          {isForTable && <DoneButton flight={flight} personId={personId} isLastGlass={!next} />}
          {next ? (
            <Button
              label="Next glass"
              about={next}
              grow
              onPress={() => setPlace({ glass: glass + 1, page: page + 1 })}
            />
          ) : (
            !isForTable && <EndButton flight={flight} onEnd={navigation.goBack} />
          )}
        </>
      }
    >
      <Columns>
        <Stack gap="lg">{questions.slice(0, 3)}</Stack>
        <Stack gap="lg">{questions.slice(3)}</Stack>
      </Columns>
      <Text variant="small" tone="muted">
        Any guess can be left out, and a second tap takes one back.
      </Text>
    </Screen>
  );
}
