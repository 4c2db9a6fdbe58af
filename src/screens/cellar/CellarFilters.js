import { Chip } from '../../components/forms/Chip';
import { SearchField } from '../../components/forms/Field';
import { Columns, Row } from '../../components/layout';
import { Select } from '../../components/forms/Select';
import { STATUSES } from '../../redux/bottles/kind';
import { capitalize, fold } from '../../redux/common/text';

/** @import { CellarFilter } from '../../redux/bottles/search' */

const STATUS_OPTIONS = [
  { value: null, title: 'Any status' },
  ...STATUSES.map((value) => ({ value, title: capitalize(value) })),
];

/** @param {{filter: CellarFilter, regions: string[], onChange: (filter: CellarFilter) => void}} props */
export function CellarFilters({ filter, regions, onChange }) {
  const { query, status = null, region = null, favorites } = filter;
  // The chosen region stays an option after its last bottle has gone.
  const chosen = regions.find((name) => fold(name) === fold(region)) ?? region;
  const offered = chosen && !regions.includes(chosen) ? [chosen, ...regions] : regions;
  return (
    <Columns>
      <SearchField
        label="Search the cellar"
        value={query}
        onChangeText={(text) => onChange({ ...filter, query: text })}
      />
      <Row wrap>
        <Select
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => onChange({ ...filter, status: value })}
        />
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
      </Row>
    </Columns>
  );
}
