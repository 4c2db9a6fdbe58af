import { Segments } from '../../components/forms/Segments';
import { TabTitle } from '../../components/Screen';
import { capitalize } from '../../redux/common/text';
import { FLIGHT_KINDS } from '../../redux/flights/kind';
import { BlindSegment } from '../blind/BlindSegment';
import { ComparativeSegment } from './ComparativeSegment';
import { PlannedSegment } from './PlannedSegment';

const OPTIONS = FLIGHT_KINDS.map((value) => ({ value, title: capitalize(value) }));
const BODIES = { planned: PlannedSegment, comparative: ComparativeSegment, blind: BlindSegment };

/** @param {import('../../navigation/routes').ScreenProps<'Flights'>} props */
export function FlightsScreen({ navigation, route }) {
  const segment = route.params?.segment ?? 'planned';
  const Body = BODIES[segment];
  return (
    <Body
      header={
        <>
          <TabTitle title="Flights" />
          <Segments
            label="Kind of flight"
            options={OPTIONS}
            value={segment}
            onChange={(next) => navigation.setParams({ segment: next })}
          />
        </>
      }
    />
  );
}
