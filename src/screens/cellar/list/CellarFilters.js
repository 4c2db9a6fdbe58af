import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/forms/Chip';
import { Select } from '../../../components/forms/Select';
import { Row } from '../../../components/layout';
import { space, useIsWideWindow } from '../../../components/theme';
import { capitalize } from '../../../redux/common/text';
import { valuesInUse } from '../../../redux/features/cellar/search';
import { STATUSES } from '../../../redux/whisky/label';
import { regionKey } from '../../../redux/whisky/regions';

/** @import { Filter } from './useCellarList' */

/** @type {{value: Filter['status'], title: string}[]} */
const STATUS_OPTIONS = [
  { value: null, title: 'Any status' },
  { value: 'notEmpty', title: 'Hide empty' },
  ...STATUSES.map((value) => ({ value, title: capitalize(value) })),
];

/**
 * @param {object} props
 * @param {Filter} props.filter
 * @param {import('../../../redux/records/kinds/bottles').Bottle[]} props.bottles Those that it narrows.
 * @param {boolean} props.hasTried
 * @param {(filter: Filter) => void} props.onChange
 */
export function CellarFilters({ filter, bottles, hasTried, onChange }) {
  const wide = useIsWideWindow();
  const { status = null, region = null, favorites, tried } = filter;
  const regions = useMemo(() => valuesInUse(bottles, 'region'), [bottles]);
  // The chosen region stays an option after its last bottle has gone.
  const chosen =
    region && (regions.find((name) => regionKey(name) === regionKey(region)) ?? region);
  const offered = chosen && !regions.includes(chosen) ? [chosen, ...regions] : regions;

  const chips = (
    <Row wrap={wide}>
      {!tried && (
        <Select
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => onChange({ ...filter, status: value })}
        />
      )}
      <Select
        label="Region"
        options={[
          { value: null, title: 'Any region' },
          ...offered.map((value) => ({ value, title: value })),
        ]}
        value={chosen}
        onChange={(value) => onChange({ ...filter, region: value })}
      />
      <Chip
        role="checkbox"
        label="Favorites"
        selected={favorites}
        onPress={() => onChange({ ...filter, favorites: !favorites })}
      />
      {hasTried && (
        <Chip
          role="checkbox"
          label="Tried, not owned"
          selected={tried}
          instant={false}
          onPress={() => onChange({ ...filter, tried: !tried, status: null })}
        />
      )}
    </Row>
  );
  // On a phone they keep to one line, which runs to the screen's edges.
  return wide ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});
