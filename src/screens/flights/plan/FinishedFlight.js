import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/frames/Screen';
import { Columns, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { flightReopened } from '../../../redux/features/flights/done';
import {
  selectFlightTastings,
  selectPlanOfFlight,
} from '../../../redux/features/flights/selectors';
import { reasonsFor } from '../../../redux/features/planner/advice';
import { useAppSelector } from '../../../redux/hooks';
import { MatButton } from '../../pdf/PdfButtons';
import { joinFacts } from '../../shared/joinFacts';
import { CompareButton } from '../parts/CompareButton';
import { flightFacts } from '../parts/facts';
import { PourCard } from '../parts/PourCard';
import { PourTasting } from '../parts/PourTasting';
import { Ranking } from '../parts/Ranking';
import { RenamePlan } from '../parts/RenamePlan';
import { DeletePlan } from './DeletePlan';

/**
 * A flight as it was poured. It is no longer scored against the cellar, and shows no levels.
 * @param {object} props
 * @param {import('../../../redux/records/kinds/flights').Flight} props.flight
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
      footer={<CompareButton id={flight.id} variant="primary" grow />}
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
            variant="quiet"
            onPress={() => dispatch(flightReopened(flight))}
          />
          <DeletePlan flight={flight} onDeleted={onDeleted} />
        </Stack>
      </Columns>
    </Screen>
  );
}
