import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Screen } from '../../../../components/frames/Screen';
import { useScreenOn } from '../../../../components/useScreenOn';
import { selectRound } from '../../../../redux/features/blind/selectors';
import { selectPlayer } from '../../../../redux/features/blind/players';
import { useAppSelector } from '../../../../redux/hooks';
import { isBegun } from '../../../../redux/records/round/questions';
import { Missing } from '../../../shared/Missing';

/**
 * What is on the phone while it changes hands, so that nobody sees another's guesses.
 * @param {import('../../../../navigation/routes').ScreenProps<'BlindTurn'>} props
 */
export function TurnScreen({ navigation, route: { params } }) {
  const flight = useAppSelector((state) => selectRound(state, params.id));
  const player = useAppSelector((state) => flight && selectPlayer(state, flight, params.personId));
  useScreenOn();
  if (!flight || !player) return <Missing what="player" onBack={navigation.goBack} />;

  const { personId, name, answers } = player;
  const glass = Math.max(
    0,
    answers.findIndex((given) => !isBegun(given)),
  );
  return (
    <Screen modal title={flight.name} onBack={navigation.goBack}>
      <EmptyState
        title={personId ? `${name}’s turn` : 'The host’s turn'}
        text="Everyone else, look away."
      >
        <Button
          label="Start"
          about={name}
          onPress={() => navigation.replace('BlindGuess', { ...params, glass })}
        />
      </EmptyState>
    </Screen>
  );
}
