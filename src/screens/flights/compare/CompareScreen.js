import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/frames/Screen';
import { ListChecksIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { useScreenOn } from '../../../components/useScreenOn';
import { joinFacts } from '../../../redux/common/text';
import { isSecret, tastingOfPour } from '../../../redux/features/flights/flight';
import {
  selectFlight,
  selectFlightTastings,
  selectPlanOfFlight,
  selectPoured,
} from '../../../redux/features/flights/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { MOST_POURS } from '../../../redux/whisky/flights';
import { Missing } from '../../shared/Missing';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { flightFacts } from '../parts/facts';
import { MarkDone } from '../parts/MarkDone';
import { Ranking } from '../parts/Ranking';
import { TableScores } from '../parts/TableScores';
import { CompareColumns } from './CompareColumns';
import { CompareWheels } from './CompareWheels';

/** @param {{route: {params: {id: string}}}} props */
export function CompareScreen({ route }) {
  const { goBack } = useAppNavigation();
  const flight = useAppSelector((state) => selectFlight(state, route.params.id));
  if (!flight) return <Missing what="flight" onBack={goBack} />;
  if (!isSecret(flight)) return <Comparison key={flight.id} flight={flight} />;
  return (
    <Screen>
      <EmptyState title="Not revealed yet" text="A blind round can be compared after its reveal.">
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

/** @param {{flight: import('../../../redux/records/kinds/flights').Flight}} props */
function Comparison({ flight }) {
  const navigation = useAppNavigation();
  const plan = useAppSelector((state) => selectPlanOfFlight(state, flight));
  const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
  const { id, kind, status } = flight;
  const pours = useAppSelector((state) => selectPoured(state, flight)).slice(0, MOST_POURS);
  const columns = pours.map((pour) => ({ pour, tasting: tastingOfPour(tastings, pour) }));
  const rated = columns.filter(({ tasting }) => tasting).length;
  const progress = status === 'done' ? 'Done' : `${rated} of ${columns.length} rated`;

  useScreenOn(status !== 'done');

  return (
    <Screen
      title={flight.name}
      onBack={navigation.goBack}
      actions={
        kind === 'comparative' && (
          <IconButton
            label="Open the plan"
            icon={ListChecksIcon}
            onPress={() => navigation.navigate('Plan', { id }, { pop: true })}
          />
        )
      }
      footer={
        status !== 'done' &&
        rated > 0 && <MarkDone flight={flight} plan={plan} variant="primary" grow />
      }
    >
      <Text tone="muted">{joinFacts(progress, flightFacts(flight, tastings))}</Text>
      {status === 'done' && rated > 1 && <Ranking flight={flight} />}
      <CompareColumns columns={columns} flight={flight} />
      <TableScores flight={flight} />
      <CompareWheels columns={columns} />
    </Screen>
  );
}
