import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Columns, Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectBottlesById } from '../../redux/bottles/selectors';
import { notesFor, reasonsFor } from '../../redux/planner/advice';
import { planOf } from '../../redux/flights/flight';
import { flightEdited } from '../../redux/flights/kind';
import { THEMES } from '../../redux/planner/themes';
import { useAppSelector } from '../../redux/hooks';
import { joinFacts } from '../shared/joinFacts';
import { DeletePlan } from './DeletePlan';
import { PourCard } from './PourCard';
import { PourTasting } from './PourTasting';
import { Lines } from './ReportCards';

/**
 * A flight as it was poured. It is no longer scored against the cellar.
 * @param {object} props
 * @param {import('../../redux/flights/kind').Flight} props.flight
 * @param {import('../../navigation/routes').ScreenProps<'Plan'>['navigation']} props.navigation
 */
export function FinishedFlight({ flight, navigation }) {
  const dispatch = useDispatch();
  const bottlesById = useAppSelector(selectBottlesById);
  const { theme } = planOf(flight);
  const pours = planOf(flight).pours.map((pour) => ({
    ...pour,
    deleted: !bottlesById.has(pour.id),
  }));
  const reasons = reasonsFor(pours, theme);

  return (
    <Screen title={flight.name} onBack={navigation.goBack}>
      <Text tone="muted">{joinFacts('Done', THEMES[theme].title)}</Text>
      <Columns>
        <Stack gap="sm">
          {pours.map((pour, index) => (
            <PourCard key={pour.id} pour={pour} index={index} reason={reasons[index]} past>
              <PourTasting pour={pour} flightId={flight.id} navigation={navigation} />
            </PourCard>
          ))}
        </Stack>
        <Stack>
          <Lines title="Planner notes" lines={notesFor(pours, theme)} />
          <Button
            label="Reopen plan"
            kind="secondary"
            onPress={() => dispatch(flightEdited(flight.id, { status: 'draft' }))}
          />
          <DeletePlan flight={flight} onDeleted={navigation.goBack} />
        </Stack>
      </Columns>
    </Screen>
  );
}
