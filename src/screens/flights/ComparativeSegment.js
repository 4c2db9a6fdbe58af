import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PlusIcon } from '../../components/icons';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { selectComparative } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useAppNavigation } from '../shared/useAppNavigation';
import { SavedPlanRow } from './SavedPlanRow';

/** @import { Flight } from '../../redux/flights/kind' */

/** @param {{header: import('react').ReactNode}} props */
export function ComparativeSegment({ header }) {
  const navigation = useAppNavigation();
  const { all } = useAppSelector(selectComparative);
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
