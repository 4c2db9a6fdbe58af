import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/forms/Field';
import { Segments } from '../../components/forms/Segments';
import { List } from '../../components/frames/List';
import { Screen } from '../../components/frames/Screen';
import { PencilIcon, PlusIcon } from '../../components/icons';
import { Card, Row } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { capitalize } from '../../redux/common/text';
import { findTerms, selectOwnTerms } from '../../redux/features/vocabulary/bank';
import { useAppSelector } from '../../redux/hooks';
import { TERM_CATEGORIES } from '../../redux/records/kinds/terms';
import { AXIS_OF_TERM, shadeOf } from '../../redux/whisky/terms/descriptors';
import { Swatch } from '../shared/tastings/Swatch';
import { useSavedRow } from '../shared/useSavedRow';

/** @import { Category } from '../../redux/features/vocabulary/bank' */
/** @import { Term } from '../../redux/records/kinds/terms' */

/**
 * Some bundled terms, each with its axis or its swatch.
 * @param {{title: string, terms: string[], swatches: boolean}} props
 */
function TermGroup({ title, terms, swatches }) {
  return (
    <Card gap="sm" style={styles.card}>
      <Text variant="label" tone="accent">
        {title}
      </Text>
      <Row wrap top>
        {terms.map((term) => {
          const shade = swatches && shadeOf(term);
          const axis = AXIS_OF_TERM.get(term);
          return (
            <View key={term} accessible style={styles.term}>
              <Row>
                {shade && <Swatch shade={shade} />}
                <Text>
                  {term}
                  {axis && <Text variant="small" tone="muted">{` · ${axis}`}</Text>}
                </Text>
              </Row>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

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

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  term: { minWidth: '48%', maxWidth: '100%' },
});
