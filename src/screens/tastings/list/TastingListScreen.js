import { useMemo } from 'react';
import { List } from '../../../components/frames/List';
import { Screen } from '../../../components/frames/Screen';
import { Text } from '../../../components/Text';
import { plural } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { selectTastings } from '../../../redux/records/selectors/tastings';
import { useTastingRows } from '../../shared/tastings/TastingRow';

/**
 * The tastings of some bottles, newest first.
 * @param {import('../../../navigation/routes').ScreenProps<'TastingList'>} props
 */
export function TastingListScreen({ navigation, route }) {
  const { title, bottleIds } = route.params;
  const all = useAppSelector(selectTastings);
  const tastings = useMemo(() => {
    const wanted = new Set(bottleIds);
    return all.filter(({ bottleId }) => wanted.has(bottleId ?? ''));
  }, [all, bottleIds]);
  const render = useTastingRows(navigation, true);
  const count = tastings.length ? plural(tastings.length, 'note') : 'No note is left here.';
  return (
    <Screen title={title} onBack={navigation.goBack} scroll={false}>
      <List items={tastings} render={render} header={<Text tone="muted">{count}</Text>} />
    </Screen>
  );
}
