import { useMemo } from 'react';
import { List } from '../../components/frames/List';
import { Screen } from '../../components/frames/Screen';
import { Text } from '../../components/Text';
import { plural } from '../../redux/common/text';
import { selectListedTastings } from '../../redux/features/dashboard/lists';
import {
  monthOf,
  MONTHS,
  selectDrams,
  selectMilestones,
} from '../../redux/features/dashboard/year';
import { useTastingRows } from '../shared/tastings/TastingRow';
import { useShownState } from '../shared/useShownState';

/** @import { TastingQuery } from '../../redux/features/dashboard/lists' */
/** @import { Tasting } from '../../redux/records/kinds/tastings' */
/** @import { State } from '../../redux/store' */

/** @type {(state: State, query: TastingQuery) => ((tasting: Tasting) => string | null) | undefined} */
function headingsFor(state, query) {
  if (query.list === 'drams') {
    const { months } = selectDrams(state, query.year);
    const titles = MONTHS.map((month, at) => `${month}: ${plural(months[at], 'dram')}`);
    return ({ date }) => titles[monthOf(date)];
  }
  if (query.list !== 'newDistilleries') return undefined;
  const { newDistilleries } = selectMilestones(state, query.year);
  const names = new Map(newDistilleries.map(({ tasting, distillery }) => [tasting.id, distillery]));
  return ({ id }) => names.get(id) ?? null;
}

/**
 * The tastings behind a figure.
 * @param {import('../../navigation/routes').ScreenProps<'CountedTastings'>} props
 */
export function CountedTastingsScreen({ navigation, route }) {
  const { title, query } = route.params;
  const state = useShownState();
  const tastings = useMemo(() => selectListedTastings(state, query), [query, state]);
  const sectionOf = useMemo(() => headingsFor(state, query), [query, state]);
  const render = useTastingRows(navigation, true);
  const noun = query.list === 'newDistilleries' ? 'first note' : 'note';
  const count = tastings.length ? plural(tastings.length, noun) : 'No note is left here.';
  return (
    <Screen title={title} onBack={navigation.goBack} scroll={false}>
      <List
        items={tastings}
        render={render}
        sectionOf={sectionOf}
        header={<Text tone="muted">{count}</Text>}
      />
    </Screen>
  );
}
