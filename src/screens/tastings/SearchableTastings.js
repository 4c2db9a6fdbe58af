import { format } from 'date-fns/format';
import { useCallback, useEffect, useState } from 'react';
import { SearchField } from '../../components/forms/Field';
import { Select } from '../../components/forms/Select';
import { ArrowUpDownIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { List } from '../../components/List';
import { TabTitle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toDate } from '../../redux/common/dates';
import { perText } from '../../redux/common/memo';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { selectTastings, selectTastingsByRating } from '../../redux/tastings/selectors';
import { useOnceShown } from '../shared/useOnceShown';
import { useOnSaved } from '../shared/useOnSaved';
import { TastingRow } from './TastingRow';
import { UnfinishedNotes } from './UnfinishedNotes';
import { useNoteSearch } from './useNoteSearch';

/** @import { Tasting } from '../../redux/tastings/kind' */

const monthTitle = perText((month) => format(toDate(`${month}-01`), 'MMMM yyyy'));

const SORTS = [
  {
    title: 'Date',
    select: selectTastings,
    sectionOf: (/** @type {Tasting} */ { date }) => monthTitle(date.slice(0, 7)),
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
  const [savedId, setSavedId] = useOnceShown();
  const query = typed.trim();
  const all = useAppSelector(sort.select);
  const { found, done } = useNoteSearch(all, query);

  useOnSaved('tastings', (tasting, old) => {
    if (old?.date === tasting.date && old.rating === tasting.rating) return;
    if (!old) setTyped('');
    setSavedId(tasting.id);
    onSaved?.(tasting.id);
  });

  // Beside the results of a search, another note would be taken for one of them.
  const isAstray = selectedId && query && !found.some(({ id }) => id === selectedId);
  const firstMatch = isAstray ? found.at(0)?.id : undefined;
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
  const outcome = done ? `${found.length} of ${count}` : 'Searching…';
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
            {done ? 'No note matches. Try fewer words.' : 'Looking through older notes…'}
          </Text>
        )
      }
    />
  );
}
