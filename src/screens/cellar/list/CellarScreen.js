import { useCallback, useEffect, useState } from 'react';
import { Screen } from '../../../components/frames/Screen';
import { useAppSelector, useInitialSelector } from '../../../redux/hooks';
import { selectJournal } from '../../../redux/records/journal/visible';
import { selectBottle } from '../../../redux/records/selectors/bottles';
import { ListAndDetail, useHasRoomForDetail } from '../../shared/ListAndDetail';
import { BottleDetail } from '../bottle/BottleDetail';
import { CellarList } from './CellarList';
import { EmptyCellar } from './EmptyCellar';
import { NO_FILTER, useCellarList } from './useCellarList';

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

/** @param {import('../../../navigation/routes').ScreenProps<'Cellar'>} props */
export function CellarScreen({ navigation }) {
  useResumeBottleForm(navigation);
  const wide = useHasRoomForDetail();
  const [chosenId, setChosenId] = useState(/** @type {string | null} */ (null));
  const list = useCellarList(setChosenId);
  const { cellar, tried, items, filter, setFilter } = list;
  const chosen = useAppSelector((state) => (wide ? selectBottle(state, chosenId) : undefined));
  const open = useCallback(
    (/** @type {Bottle} */ { id }) =>
      wide ? setChosenId(id) : navigation.navigate('Bottle', { id }),
    [navigation, wide],
  );

  if (cellar.length === 0 && !filter.tried) {
    return (
      <EmptyCellar
        tried={tried.length}
        onShowTried={() => setFilter({ ...NO_FILTER, tried: true })}
      />
    );
  }
  if (!wide) {
    return (
      <Screen scroll={false}>
        <CellarList {...list} onOpen={open} />
      </Screen>
    );
  }

  // Beside the results of a search, another bottle would be taken for one of them.
  const isOutsideResults = filter.query.trim() && !items.some(({ id }) => id === chosenId);
  const firstMatch = isOutsideResults ? items.find((item) => 'owned' in item) : undefined;
  const shown = firstMatch ?? chosen ?? (filter.tried ? tried : cellar)[0];
  // Kept, so that the detail does not turn to another bottle when an edit moves this one.
  if (shown.id !== chosenId) setChosenId(shown.id);
  return (
    <ListAndDetail
      list={
        <Screen scroll={false}>
          <CellarList {...list} selectedId={shown.id} onOpen={open} />
        </Screen>
      }
      detail={<BottleDetail key={shown.id} bottle={shown} />}
    />
  );
}
