import { useCallback, useEffect } from 'react';
import { Screen, TabTitle } from '../../../components/frames/Screen';
import { useInitialSelector } from '../../../redux/hooks';
import { selectJournal } from '../../../redux/records/journal/visible';
import { ListAndDetail, useHasRoomForDetail } from '../../shared/ListAndDetail';
import { BatchButtons } from './BatchButtons';
import { CellarList } from './CellarList';
import { EmptyCellar } from './EmptyCellar';
import { SelectedShelf } from './SelectedShelf';
import { useCellarList } from './useCellarList';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * For the screen that the app starts on: reopens the form that was open when the app was ended.
 * @param {Pick<import('../../../navigation/routes').Navigation, 'navigate'>} navigation
 */
function useResumeBottleForm({ navigate }) {
  const resumeId = useInitialSelector((state) => selectJournal(state).unfinishedBottles.at(0)?.id);
  useEffect(() => {
    if (resumeId) navigate('BottleForm', { resumeId });
  }, [navigate, resumeId]);
}

/**
 * @param {import('../../../navigation/routes').ScreenProps<'Cellar'>
 *   & {Detail: import('react').ComponentType<{bottle: Bottle}>}} props A tablet's `Detail` is handed
 *   in, so that its code need not load before the list is drawn.
 */
export function CellarScreen({ navigation, Detail }) {
  useResumeBottleForm(navigation);
  const wide = useHasRoomForDetail();
  const state = useCellarList();
  const { selection, detail, choose } = state;
  const open = useCallback(
    (/** @type {Bottle} */ { id }) => (wide ? choose(id) : navigation.navigate('Bottle', { id })),
    [choose, navigation, wide],
  );

  if (state.isBlank) {
    return (
      <Screen>
        <TabTitle title="Cellar" />
        <EmptyCellar />
      </Screen>
    );
  }
  const list = (
    <Screen
      scroll={false}
      footer={selection.ids && <BatchButtons bottles={selection.bottles} onDone={selection.stop} />}
    >
      <CellarList list={state} onOpen={open} />
    </Screen>
  );
  if (!wide) return list;
  const bottle = detail && <Detail key={detail.id} bottle={detail} />;
  return (
    <ListAndDetail
      list={list}
      detail={selection.ids ? <SelectedShelf bottles={selection.bottles} /> : bottle}
    />
  );
}
