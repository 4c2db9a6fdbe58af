import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListChecksIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { isSecret, tastingOfPour } from '../../redux/flights/flight';
import {
  selectFlight,
  selectFlightTastings,
  selectPlanOfFlight,
} from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { joinFacts } from '../shared/joinFacts';
import { Missing } from '../shared/Missing';
import { useAppNavigation } from '../shared/useAppNavigation';
import { CompareColumns } from './CompareColumns';
import { CompareWheels } from './CompareWheels';
import { flightFacts } from './flightFacts';
import { MarkDone } from './MarkDone';
import { Ranking } from './Ranking';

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

/** @param {{flight: import('../../redux/flights/kind').Flight}} props */
function Comparison({ flight }) {
  const navigation = useAppNavigation();
  const plan = useAppSelector((state) => selectPlanOfFlight(state, flight));
  const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
  const { id, kind, status } = flight;
  const columns = plan.pours.map((pour) => ({ pour, tasting: tastingOfPour(tastings, pour) }));
  const rated = columns.filter(({ tasting }) => tasting).length;
  const progress = status === 'done' ? 'Done' : `${rated} of ${columns.length} rated`;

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
        rated > 0 && <MarkDone flight={flight} plan={plan} kind="primary" grow />
      }
    >
      <Text tone="muted">{joinFacts(progress, flightFacts(flight, tastings))}</Text>
      {status === 'done' && rated > 1 && <Ranking pours={plan.pours} tastings={tastings} />}
      <CompareColumns columns={columns} flightId={id} />
      <CompareWheels columns={columns} />
    </Screen>
  );
}
