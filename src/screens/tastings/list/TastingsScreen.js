import { useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, TabTitle } from '../../../components/frames/Screen';
import { PlusIcon } from '../../../components/icons';
import { useAppSelector } from '../../../redux/hooks';
import { selectTasting, selectTastings } from '../../../redux/records/selectors/tastings';
import { ListAndDetail, useHasRoomForDetail } from '../../shared/ListAndDetail';
import { SearchableTastings } from './SearchableTastings';
import { TastingDetail } from './TastingDetail';
import { UnfinishedNotes } from './UnfinishedNotes';

/** @param {import('../../../navigation/routes').ScreenProps<'Tastings'>} props */
export function TastingsScreen({ navigation }) {
  const wide = useHasRoomForDetail();
  const [chosenId, choose] = useState(/** @type {string | null} */ (null));
  const newest = useAppSelector((state) => selectTastings(state).at(0));
  const chosen = useAppSelector((state) => (chosenId ? selectTasting(state, chosenId) : undefined));
  const push = useCallback(
    (/** @type {string} */ id) => navigation.navigate('Tasting', { id }),
    [navigation],
  );
  const start = (
    <Button
      label="Start tasting"
      icon={PlusIcon}
      onPress={() => navigation.navigate('ChooseBottle')}
    />
  );

  if (!newest) {
    return (
      <Screen>
        <TabTitle title="Tastings" />
        <UnfinishedNotes />
        <EmptyState
          title="No tastings yet"
          text="Pour a dram, at home or at a bar. A name and a rating make a note."
        >
          {start}
        </EmptyState>
      </Screen>
    );
  }
  if (!wide) {
    return (
      <Screen scroll={false}>
        <SearchableTastings action={start} onOpen={push} />
      </Screen>
    );
  }
  const shown = chosen ?? newest;
  return (
    <ListAndDetail
      list={
        <Screen scroll={false}>
          <SearchableTastings
            action={start}
            selectedId={shown.id}
            onOpen={choose}
            onSaved={choose}
          />
        </Screen>
      }
      detail={<TastingDetail tasting={shown} />}
    />
  );
}
