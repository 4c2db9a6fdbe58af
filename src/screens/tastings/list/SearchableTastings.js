import { format } from 'date-fns/format';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { SearchField } from '../../../components/forms/Field';
import { Select } from '../../../components/forms/Select';
import { List } from '../../../components/frames/List';
import { TabTitle } from '../../../components/frames/Screen';
import { ArrowUpDownIcon } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { toDate } from '../../../redux/common/dates';
import { perText } from '../../../redux/common/memo';
import { plural } from '../../../redux/common/text';
import { filterTastings, noteSearchForm } from '../../../redux/features/tastings/search';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottlesById } from '../../../redux/records/selectors/bottles';
import { selectTastings, selectTastingsByRating } from '../../../redux/records/selectors/tastings';
import { MOST_POURS } from '../../../redux/whisky/flights';
import { TastingRow } from '../../shared/tastings/TastingRow';
import { usePrecomputed } from '../../shared/usePrecomputed';
import { useSavedRow } from '../../shared/useSavedRow';
import { UnfinishedNotes } from './UnfinishedNotes';

/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

/** The search gets ready once the list has been drawn and left alone for this long. */
const IDLE_MS = 400;

const monthTitle = perText((month) => format(toDate(`${month}-01`), 'MMMM yyyy'));

const SORTS = [
  {
    title: 'Date',
    select: selectTastings,
    sectionOf: (/** @type {Tasting} */ { date }) =>
      date ? monthTitle(date.slice(0, 7)) : 'No date',
  },
  { title: 'Rating', select: selectTastingsByRating, sectionOf: undefined },
];
const SORT_OPTIONS = SORTS.map((sort) => ({ value: sort, title: sort.title }));

/**
 * Every tasting, under a search and a sort order that stay in reach.
 * @param {object} props
 * @param {import('react').ReactNode} props.action
 * @param {(id: string) => void} props.onOpen Keep it stable.
 * @param {(id: string) => void} [props.onSaved]
 * @param {string} [props.selectedId]
 */
export function SearchableTastings({ action, onOpen, onSaved, selectedId }) {
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState(SORTS[0]);
  const query = typed.trim();
  const all = useAppSelector(sort.select);
  const bottlesById = useAppSelector(selectBottlesById);
  const { isReady } = usePrecomputed(all, noteSearchForm, query ? 0 : IDLE_MS);
  const found = useMemo(
    () => (query ? filterTastings(isReady ? all : [], query, bottlesById) : all),
    [all, bottlesById, isReady, query],
  );

  const savedId = useSavedRow(all, (saved) => {
    const moved = saved.filter(
      ({ record, old }) => old?.date !== record.date || old.rating !== record.rating,
    );
    // More than a flight's worth comes from an import or a restore.
    if (moved.length === 0 || moved.length > MOST_POURS) return undefined;
    const [{ record, old }] = moved;
    if (!old) setTyped('');
    onSaved?.(record.id);
    return record;
  });

  // Beside the results of a search, another note would be taken for one of them.
  const isOutsideResults = selectedId && query && !found.some(({ id }) => id === selectedId);
  const firstMatch = isOutsideResults ? found.at(0)?.id : undefined;
  useEffect(() => {
    if (firstMatch) onOpen(firstMatch);
  }, [firstMatch, onOpen]);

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

  const count = plural(all.length, 'note');
  const outcome = isReady ? `${found.length} of ${count}` : 'Searching…';
  return (
    <List
      items={found}
      render={render}
      sectionOf={sort.sectionOf}
      resetKey={`${sort.title}|${query}`}
      revealId={savedId}
      action={action}
      pinned={
        <>
          <Row wrap spread>
            <TabTitle title="Tastings" subtitle={query ? outcome : count} />
            <Select
              label="Sort"
              neutral
              icon={ArrowUpDownIcon}
              options={SORT_OPTIONS}
              value={sort}
              onChange={setSort}
            />
          </Row>
          <SearchField label="Search" value={typed} onChangeText={setTyped} />
        </>
      }
      header={!query && <UnfinishedNotes />}
      footer={
        found.length === 0 && (
          <Text tone="muted" center role="status">
            {isReady ? 'No note matches. Try fewer words.' : 'Looking through your notes…'}
          </Text>
        )
      }
    />
  );
}
