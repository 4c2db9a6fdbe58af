import { format } from 'date-fns/format';
import { useCallback, useState } from 'react';
import { IconButton } from '../../../components/Button';
import { SearchField } from '../../../components/forms/Field';
import { Select } from '../../../components/forms/Select';
import { List } from '../../../components/frames/List';
import { TabTitle } from '../../../components/frames/Screen';
import { ArrowUpDownIcon, FunnelIcon, FunnelXIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { LiveText } from '../../../components/LiveText';
import { toDate } from '../../../redux/common/dates';
import { perText } from '../../../redux/common/memo';
import { plural } from '../../../redux/common/text';
import { isFiltering, NO_FILTER } from '../../../redux/features/tastings/filter';
import { useAppDispatch } from '../../../redux/hooks';
import { settingsChanged } from '../../../redux/records/journal/settings';
import { MOST_POURS } from '../../../redux/whisky/flights';
import { TastingRow } from '../../shared/tastings/TastingRow';
import { useSavedRow } from '../../shared/useSavedRow';
import { TastingFilters } from './TastingFilters';
import { UnfinishedNotes } from './UnfinishedNotes';

/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

/** Fewer notes than this are quicker to scroll through than to filter. */
const FILTERS_FROM = 15;

const monthTitle = perText((month) => format(toDate(`${month}-01`), 'MMMM yyyy'));

/** @param {Tasting} tasting */
const monthOf = ({ date }) => (date ? monthTitle(date.slice(0, 7)) : 'No date');

/** @type {{value: 'date' | 'rating', title: string}[]} */
const SORTS = [
  { value: 'date', title: 'Date' },
  { value: 'rating', title: 'Rating' },
];

/**
 * Every tasting, under a search, filters and a sort order that stay in reach.
 * @param {object} props
 * @param {ReturnType<typeof import('./useTastingList').useTastingList>} props.list
 * @param {import('react').ReactNode} props.action
 * @param {(id: string) => void} props.onOpen Keep it stable.
 * @param {(id: string) => void} [props.onSaved]
 * @param {string} [props.selectedId]
 */
export function SearchableTastings({ list, action, onOpen, onSaved, selectedId }) {
  const dispatch = useAppDispatch();
  const { typed, setTyped, query, filter, setFilter, sort, all, found, isNarrowed, isSearching } =
    list;
  const [areFiltersOpen, setFiltersOpen] = useState(false);
  const showsFilters = areFiltersOpen || isFiltering(filter);

  const savedId = useSavedRow(all, (saved) => {
    const moved = saved.filter(
      ({ record, old }) => old?.date !== record.date || old.rating !== record.rating,
    );
    // More than a flight's worth comes from an import or a restore.
    if (moved.length === 0 || moved.length > MOST_POURS) return undefined;
    const [{ record, old }] = moved;
    if (!old) {
      setTyped('');
      setFilter(NO_FILTER);
    }
    onSaved?.(record.id);
    return record;
  });

  const render = useCallback(
    (/** @type {Tasting} */ tasting) => (
      <TastingRow
        tasting={tasting}
        named
        query={query}
        selected={tasting.id === selectedId}
        onOpen={onOpen}
      />
    ),
    [onOpen, query, selectedId],
  );

  function toggleFilters() {
    setFiltersOpen(!showsFilters);
    setFilter(NO_FILTER);
  }

  const count = plural(all.length, 'note');
  const outcome = isSearching ? 'Searching…' : `${found.length} of ${count}`;
  const nothing = found.length === 0 && (
    <LiveText tone="muted" center role="status">
      {isSearching
        ? 'Looking through your notes…'
        : `No note matches. Try fewer ${isFiltering(filter) ? 'filters' : 'words'}.`}
    </LiveText>
  );
  return (
    <List
      items={found}
      render={render}
      sectionOf={sort === 'date' ? monthOf : undefined}
      resetKey={[sort, query, ...Object.values(filter)].join('|')}
      revealId={savedId}
      action={action}
      pinned={
        <>
          <Row wrap spread>
            <TabTitle title="Tastings" subtitle={isNarrowed ? outcome : count} />
            <Select
              label="Sort"
              neutral
              icon={ArrowUpDownIcon}
              options={SORTS}
              value={sort}
              onChange={(tastingSort) => dispatch(settingsChanged({ tastingSort }))}
            />
          </Row>
          <Row gap="xs">
            <Stack grow>
              <SearchField label="Search" value={typed} onChangeText={setTyped} />
            </Stack>
            {(showsFilters || all.length >= FILTERS_FROM) && (
              <IconButton
                label={showsFilters ? 'Clear filters' : 'Filter'}
                icon={showsFilters ? FunnelXIcon : FunnelIcon}
                onPress={toggleFilters}
              />
            )}
          </Row>
          {showsFilters && <TastingFilters filter={filter} onChange={setFilter} />}
        </>
      }
      header={isFiltering(filter) ? nothing : <UnfinishedNotes query={query} otherwise={nothing} />}
    />
  );
}
