import { useCallback, useMemo } from 'react';
import { Screen } from '../../components/Screen';
import { selectBottles } from '../../redux/bottles/selectors';
import { useAppSelector } from '../../redux/hooks';
import { newNoteLinks } from '../../redux/tastings/form';
import { BottleRow } from '../cellar/BottleRow';
import { BottleSearchList } from '../cellar/BottleSearchList';

/** @import { Bottle } from '../../redux/bottles/kind' */

const LIKELIEST_FIRST = ['open', 'sealed', 'empty'];

/** @param {import('../../navigation/routes').ScreenProps<'ChooseBottle'>} props */
export function ChooseBottleScreen({ navigation }) {
  const all = useAppSelector(selectBottles);
  const bottles = useMemo(
    () => LIKELIEST_FIRST.flatMap((status) => all.filter((bottle) => bottle.status === status)),
    [all],
  );
  const choose = useCallback(
    (/** @type {Bottle} */ bottle) => navigation.replace('TastingForm', newNoteLinks(bottle)),
    [navigation],
  );
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => <BottleRow bottle={bottle} onPress={choose} />,
    [choose],
  );
  return (
    <Screen modal title="What is in the glass?" onBack={navigation.goBack} scroll={false}>
      <BottleSearchList bottles={bottles} render={render} />
    </Screen>
  );
}
