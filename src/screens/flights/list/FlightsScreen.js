import { useCallback } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Segments } from '../../../components/forms/Segments';
import { List } from '../../../components/frames/List';
import { Screen, TabTitle } from '../../../components/frames/Screen';
import { PlusIcon, UsersIcon } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { selectCompared } from '../../../redux/features/flights/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { FLIGHT_KINDS } from '../../../redux/records/kinds/flights';
import { selectPeople } from '../../../redux/records/selectors/people';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { BlindSegment } from '../blind/list/BlindSegment';
import { PlannedSegment } from './PlannedSegment';
import { SavedPlanRow } from './SavedPlanRow';

/** @import { Flight } from '../../../redux/records/kinds/flights' */

/** @param {{header: import('react').ReactNode}} props */
function ComparativeSegment({ header }) {
  const navigation = useAppNavigation();
  const all = useAppSelector(selectCompared);
  const open = useCallback(
    (/** @type {{id: string}} */ { id }) => navigation.navigate('Compare', { id }),
    [navigation],
  );
  const render = useCallback(
    (/** @type {Flight} */ flight) => <SavedPlanRow flight={flight} onPress={open} />,
    [open],
  );
  const start = (
    <Button
      label="New comparison"
      icon={PlusIcon}
      onPress={() => navigation.navigate('NewLineup', { kind: 'comparative' })}
    />
  );

  return (
    <Screen scroll={false}>
      <List
        items={all}
        render={render}
        header={header}
        action={all.length > 0 && start}
        footer={
          all.length === 0 && (
            <EmptyState
              title="Taste side by side"
              text="Pick two to six bottles. Their notes line up in columns, and their flavor wheels lie on top of each other."
            >
              {start}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const OPTIONS = FLIGHT_KINDS.map((value) => ({ value, title: capitalize(value) }));
const BODIES = { planned: PlannedSegment, comparative: ComparativeSegment, blind: BlindSegment };

/** @param {import('../../../navigation/routes').ScreenProps<'Flights'>} props */
export function FlightsScreen({ navigation, route }) {
  const segment = route.params?.segment ?? 'planned';
  const hasPeople = useAppSelector((state) => selectPeople(state).length > 0);
  const Body = BODIES[segment];
  return (
    <Body
      header={
        <>
          <Row wrap spread style={{ alignItems: 'flex-end' }}>
            <TabTitle title="Flights" />
            {hasPeople && (
              <Button
                label="People"
                variant="quiet"
                icon={UsersIcon}
                onPress={() => navigation.navigate('People')}
              />
            )}
          </Row>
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
