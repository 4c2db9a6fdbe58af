import { useCallback } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, TabTitle } from '../../../components/frames/Screen';
import { PlusIcon } from '../../../components/icons';
import { ListAndDetail, useDetail, useHasRoomForDetail } from '../../shared/ListAndDetail';
import { SearchableTastings } from './SearchableTastings';
import { TastingDetail } from './TastingDetail';
import { UnfinishedNotes } from './UnfinishedNotes';
import { useTastingList } from './useTastingList';

/** @param {import('../../../navigation/routes').ScreenProps<'Tastings'>} props */
export function TastingsScreen({ navigation }) {
  const wide = useHasRoomForDetail();
  const list = useTastingList();
  const [shown, choose] = useDetail(list.found);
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

  if (list.all.length === 0) {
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
        <SearchableTastings list={list} action={start} onOpen={push} />
      </Screen>
    );
  }
  return (
    <ListAndDetail
      list={
        <Screen scroll={false}>
          <SearchableTastings
            list={list}
            action={start}
            selectedId={shown?.id}
            onOpen={choose}
            onSaved={choose}
          />
        </Screen>
      }
      detail={shown && <TastingDetail tasting={shown} />}
    />
  );
}
