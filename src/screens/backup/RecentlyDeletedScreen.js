import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/frames/List';
import { Screen } from '../../components/frames/Screen';
import { TrashIcon } from '../../components/icons';
import { Card } from '../../components/layout';
import { Dialog } from '../../components/overlays/Dialog';
import { useToast } from '../../components/overlays/Toast';
import { Text } from '../../components/Text';
import { plural } from '../../redux/common/text';
import {
  daysLeft,
  selectRecentlyDeleted,
} from '../../redux/features/recentlyDeleted/recentlyDeleted';
import { bringBack, emptyRecentlyDeleted } from '../../redux/features/recentlyDeleted/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { KEPT_DAYS } from '../../redux/records/kinds/deletions';
import { DeletedRow } from './DeletedRow';

/** @import { DeletedItem } from '../../redux/features/recentlyDeleted/recentlyDeleted' */

/** @param {import('../../navigation/routes').ScreenProps<'RecentlyDeleted'>} props */
export function RecentlyDeletedScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const show = useToast();
  const items = useAppSelector(selectRecentlyDeleted);
  const [asking, setAsking] = useState(false);

  const render = useCallback(
    (/** @type {DeletedItem} */ item) => (
      <Card>
        <DeletedRow
          item={item}
          note={`${plural(Math.max(1, daysLeft(item)), 'day')} left`}
          label="Bring back"
          onPress={async () => {
            if (await dispatch(bringBack(item))) show({ text: `Brought back ${item.title}` });
          }}
        />
      </Card>
    ),
    [dispatch, show],
  );

  async function empty() {
    if (await dispatch(emptyRecentlyDeleted())) show({ text: 'Erased for good' });
  }

  return (
    <Screen title="Recently deleted" onBack={navigation.goBack} scroll={items.length === 0}>
      {items.length === 0 ? (
        <EmptyState
          title="Nothing here"
          text={`What you delete waits here for ${KEPT_DAYS} days. So do words, photos and scores that a restore or a join replaces.`}
        />
      ) : (
        <List
          items={items}
          render={render}
          header={<Text tone="muted">{`After ${KEPT_DAYS} days, each of these is erased.`}</Text>}
          action={
            <Button
              label="Empty"
              variant="danger"
              icon={TrashIcon}
              onPress={() => setAsking(true)}
            />
          }
        />
      )}
      {asking && (
        <Dialog
          title={`Erase ${plural(items.length, 'item')} for good?`}
          message="Their words and photos leave this device, and will be in no later backup."
          actions={[{ label: 'Erase', variant: 'danger', onPress: empty }]}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
