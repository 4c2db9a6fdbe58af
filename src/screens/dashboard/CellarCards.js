import { Button } from '../../components/Button';
import { BarList } from '../../components/charts/BarList';
import { ColumnChart } from '../../components/charts/ColumnChart';
import { BottleWineIcon, ClockIcon, DropletIcon } from '../../components/icons';
import { Card } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { today } from '../../redux/common/dates';
import { selectFading, selectSpread, selectStock } from '../../redux/features/dashboard/cellar';
import { labelInUnit } from '../../redux/features/dashboard/groups';
import { countInWords } from '../../redux/features/cellar/labels';
import { selectSettings, selectStrengthUnit } from '../../redux/records/journal/settings';
import { selectHasBottles } from '../../redux/records/selectors/bottles';
import { strengthNoun } from '../../redux/whisky/strengthWords';
import { useShowMore } from '../shared/useShowMore';
import { useLists } from './useLists';

/** @import { Bottle } from '../../redux/records/kinds/bottles' */
/** @import { State } from '../../redux/store' */

/**
 * A trait's groups as bars, and the bar of the bottles that don't say, if there are any.
 * @param {State} state
 * @param {'Region' | 'ABV'} trait
 * @param {string} unknownLabel
 */
function useBars(state, trait, unknownLabel) {
  const { showBottles } = useLists();
  const { strengthUnit } = selectSettings(state);
  const { groups, unknown } = selectSpread(state)[trait];
  /** @param {{key: string | null, label: string, bottles: Bottle[]}} group */
  const barOf = ({ key, label, bottles }) => ({
    label,
    value: bottles.length,
    onPress: () => showBottles(label, { list: 'spread', trait, key }),
  });
  return {
    bars: groups.map((group) =>
      barOf({ ...group, label: labelInUnit(trait, group.label, strengthUnit) }),
    ),
    rest: unknown.length ? [barOf({ key: null, label: unknownLabel, bottles: unknown })] : [],
  };
}

/** @param {{state: State}} props */
export function RegionsCard({ state }) {
  const name = 'Bottles by region';
  const { bars, rest } = useBars(state, 'Region', 'No region');
  const { shown, more } = useShowMore(bars, name);
  if (bars.length === 0) return null;
  return (
    <Card title="Regions" gap="xs">
      <BarList name={name} bars={[...shown, ...rest]} />
      {more}
    </Card>
  );
}

/** @param {{state: State}} props */
export function StrengthCard({ state }) {
  const { bars, rest } = useBars(state, 'ABV', 'Strength unknown');
  if (bars.every(({ value }) => value === 0)) return null;
  return (
    <Card title="Strength" gap="xs">
      <ColumnChart name={`Bottles by ${strengthNoun(selectStrengthUnit(state))}`} columns={bars} />
      {rest.map(({ label, value, onPress }) => (
        <Button key={label} label={`${label}: ${value}`} variant="quiet" onPress={onPress} />
      ))}
    </Card>
  );
}

/** @param {{state: State}} props */
export function HealthCard({ state }) {
  const { showBottles } = useLists();
  if (!selectHasBottles(state)) return null;
  const { low, longOpen } = selectFading(state, today());
  const flags = /** @type {const} */ ([
    ['longOpen', 'Open for over two years', ClockIcon, longOpen],
    ['low', `Below ${selectSettings(state).lowLevelPct}%`, DropletIcon, low],
    ['empty', 'Empty and still listed', BottleWineIcon, selectStock(state).empty],
  ]).filter(([, , , bottles]) => bottles.length > 0);
  return (
    <Card title="Cellar health" gap="xs">
      {flags.map(([list, title, icon, bottles]) => (
        <MenuRow
          key={list}
          icon={icon}
          title={title}
          note={countInWords(bottles)}
          onPress={() => showBottles(title, { list })}
        />
      ))}
      {flags.length === 0 && <Text tone="muted">No bottle is low, empty or long open.</Text>}
    </Card>
  );
}
