import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/forms/Field';
import { Segments } from '../../components/forms/Segments';
import { PencilIcon, PlusIcon } from '../../components/icons';
import { LinkCard } from '../../components/LinkCard';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { capitalize } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { findTerms, selectOwnTerms } from '../../redux/vocabulary/bank';
import { TERM_CATEGORIES } from '../../redux/vocabulary/kind';
import { useSavedRow } from '../shared/useSavedRow';
import { TermGroup } from './TermGroup';

/** @import { Category } from '../../redux/vocabulary/bank' */
/** @import { Term } from '../../redux/vocabulary/kind' */

/** @typedef {(Term | {id: string, category: Category, title: string, terms: string[]}) & {section: string}} Row */

const SEGMENTS = TERM_CATEGORIES.map((value) => ({ value, title: capitalize(value) }));

/** @param {Row} row */
const sectionOf = ({ section }) => section;

/**
 * One category or, for a search, all four.
 * @type {(shown: Category, terms: Term[], query: string) => Row[]}
 */
const rowsOf = (shown, terms, query) =>
  (query ? TERM_CATEGORIES : [shown]).flatMap((category) => {
    const { own, groups } = findTerms(category, terms, query);
    const titled = (/** @type {string} */ title) => (query ? capitalize(category) : title);
    return [
      ...own.map((term) => ({ ...term, section: titled('Your terms') })),
      ...groups.map((group) => ({
        ...group,
        id: `${category} ${group.title}`,
        category,
        section: titled('Built in'),
      })),
    ];
  });

/** @param {import('../../navigation/routes').ScreenProps<'Vocabulary'>} props */
export function VocabularyScreen({ navigation }) {
  const { accent } = useColors();
  const own = useAppSelector(selectOwnTerms);
  const [category, setCategory] = useState(/** @type {Category} */ ('nose'));
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const rows = useMemo(() => rowsOf(category, own, query), [category, own, query]);

  const savedId = useSavedRow(own, ([{ record }]) => {
    setTyped('');
    setCategory(record.category);
    return record;
  });

  const render = useCallback(
    (/** @type {Row} */ row) =>
      'terms' in row ? (
        <TermGroup title={row.title} terms={row.terms} swatches={row.category === 'color'} />
      ) : (
        <LinkCard
          onPress={() => navigation.navigate('TermForm', { id: row.id })}
          after={<PencilIcon size={20} color={accent} />}
        >
          <Text variant="strong">
            {row.term}
            {row.axis && <Text variant="small" tone="muted">{` · ${row.axis}`}</Text>}
          </Text>
        </LinkCard>
      ),
    [accent, navigation],
  );

  const hint = query
    ? rows.length === 0 && 'No term matches. Add it as your own.'
    : !own.some((term) => term.category === category) &&
      'Add your own words, and the tasting form offers them with these.';
  return (
    <Screen title="Vocabulary" onBack={navigation.goBack} scroll={false}>
      <List
        items={rows}
        render={render}
        sectionOf={sectionOf}
        resetKey={`${category}|${query}`}
        revealId={savedId}
        pinned={
          <>
            <SearchField label="Search terms" value={typed} onChangeText={setTyped} />
            {!query && (
              <Segments
                label="Category"
                options={SEGMENTS}
                value={category}
                onChange={setCategory}
              />
            )}
          </>
        }
        header={hint && <Text tone="muted">{hint}</Text>}
        action={
          <Button
            label="Add term"
            icon={PlusIcon}
            onPress={() => navigation.navigate('TermForm', { term: query, category })}
          />
        }
      />
    </Screen>
  );
}
