import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/forms/Chip';
import { Select } from '../../../components/forms/Select';
import { Row } from '../../../components/layout';
import { space, useIsWideWindow } from '../../../components/theme';
import { capitalize } from '../../../redux/common/text';
import { regionsInUse, VALUE_KEYS, valuesInUse } from '../../../redux/features/cellar/search';
import { SPIRIT_TYPES, STATUSES } from '../../../redux/whisky/label';

/** @import { Filter } from './useCellarList' */

/** @type {{value: Filter['status'], title: string}[]} */
const STATUS_OPTIONS = [
  { value: null, title: 'Any status' },
  { value: 'notEmpty', title: 'Hide empty' },
  ...STATUSES.map((value) => ({ value, title: capitalize(value) })),
  { value: 'sample', title: 'Samples' },
];

/**
 * A filter by the user's own words. The chosen one stays an option after its last bottle has gone.
 * @param {object} props
 * @param {string} props.label
 * @param {string[]} props.inUse
 * @param {(text: string) => string} props.keyOf What all spellings of one value share.
 * @param {string | null | undefined} props.value
 * @param {(value: string | null) => void} props.onChange
 */
function TextFilter({ label, inUse, keyOf, value, onChange }) {
  const chosen = value ? (inUse.find((text) => keyOf(text) === keyOf(value)) ?? value) : null;
  const offered = chosen && !inUse.includes(chosen) ? [chosen, ...inUse] : inUse;
  if (offered.length === 0) return null;
  return (
    <Select
      label={label}
      options={[
        { value: null, title: `Any ${label.toLowerCase()}` },
        ...offered.map((text) => ({ value: text, title: text })),
      ]}
      value={chosen}
      onChange={onChange}
    />
  );
}

/**
 * A filter is offered only if the cellar gives it something to do.
 * @param {object} props
 * @param {Filter} props.filter
 * @param {import('../../../redux/records/kinds/bottles').Bottle[]} props.bottles Those that it narrows.
 * @param {boolean} props.hasTried
 * @param {(filter: Filter) => void} props.onChange
 */
export function CellarFilters({ filter, bottles, hasTried, onChange }) {
  const wide = useIsWideWindow();
  const { status = null, spirit = null, favorites, tried } = filter;
  const { regions, locations, spirits, hasSamples } = useMemo(
    () => ({
      regions: regionsInUse(bottles),
      locations: valuesInUse(bottles, 'location'),
      spirits: new Set(bottles.map(({ spiritType }) => spiritType)),
      hasSamples: bottles.some(({ owned, sample }) => owned && sample),
    }),
    [bottles],
  );

  const chips = (
    <Row wrap={wide}>
      {!tried && (
        <Select
          label="Status"
          options={STATUS_OPTIONS.filter(
            ({ value }) => value !== 'sample' || hasSamples || value === status,
          )}
          value={status}
          onChange={(value) => onChange({ ...filter, status: value })}
        />
      )}
      <TextFilter
        label="Region"
        inUse={regions}
        keyOf={VALUE_KEYS.region}
        value={filter.region}
        onChange={(region) => onChange({ ...filter, region })}
      />
      <Chip
        role="checkbox"
        label="Favorites"
        selected={favorites}
        onPress={() => onChange({ ...filter, favorites: !favorites })}
      />
      <TextFilter
        label="Location"
        inUse={locations}
        keyOf={VALUE_KEYS.location}
        value={filter.location}
        onChange={(location) => onChange({ ...filter, location })}
      />
      {(spirit || spirits.size > 1) && (
        <Select
          label="Spirit"
          options={[
            { value: null, title: 'Any spirit' },
            ...SPIRIT_TYPES.filter((type) => spirits.has(type) || type === spirit).map((value) => ({
              value,
              title: capitalize(value),
            })),
          ]}
          value={spirit}
          onChange={(value) => onChange({ ...filter, spirit: value })}
        />
      )}
      {hasTried && (
        <Chip
          role="checkbox"
          label="Tried, not owned"
          selected={tried}
          onPress={() => onChange({ ...filter, tried: !tried, status: null, location: null })}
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
