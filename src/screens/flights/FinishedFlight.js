import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Columns, Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { flightReopened } from '../../redux/flights/done';
import { selectFlightTastings, selectPlanOfFlight } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { reasonsFor } from '../../redux/planner/advice';
import { MatButton } from '../pdf/MatButton';
import { joinFacts } from '../shared/joinFacts';
import { CompareButton } from './CompareButton';
import { DeletePlan } from './DeletePlan';
import { flightFacts } from './flightFacts';
import { PourCard } from './PourCard';
import { PourTasting } from './PourTasting';
import { Ranking } from './Ranking';
import { RenamePlan } from './RenamePlan';

/**
 * A flight as it was poured. It is no longer scored against the cellar, and shows no levels.
 * @param {object} props
 * @param {import('../../redux/flights/kind').Flight} props.flight
 * @param {() => void} props.onBack
 * @param {() => void} props.onDeleted
 */
export function FinishedFlight({ flight, onBack, onDeleted }) {
  const dispatch = useDispatch();
  const plan = useAppSelector((state) => selectPlanOfFlight(state, flight));
  const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
  const { pours, theme } = plan;
  const reasons = reasonsFor(pours, theme === 'openBottleRescue' ? null : theme);

  return (
    <Screen
      title={flight.name}
      onBack={onBack}
      actions={<RenamePlan flight={flight} />}
      footer={<CompareButton id={flight.id} kind="primary" grow />}
    >
      <Text tone="muted">{joinFacts('Done', flightFacts(flight, tastings))}</Text>
      <Columns>
        <Ranking pours={pours} tastings={tastings} />
        <Stack gap="sm">
          {pours.map((pour, index) => (
            <PourCard key={pour.id} pour={pour} index={index} reason={reasons[index]} past>
              <PourTasting pour={pour} flightId={flight.id} />
            </PourCard>
          ))}
          <MatButton flight={flight} pours={pours} />
          <Button
            label="Reopen plan"
            kind="quiet"
            onPress={() => dispatch(flightReopened(flight))}
          />
          <DeletePlan flight={flight} onDeleted={onDeleted} />
        </Stack>
      </Columns>
    </Screen>
  );
}
