import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/frames/List';
import { Screen } from '../../components/frames/Screen';
import { Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { space, useColors } from '../../components/theme';
import { formatPrice } from '../../redux/common/input/prices';
import { joinFacts } from '../../redux/common/text';
import { isPriced } from '../../redux/features/cellar/cost';
import { selectListedBottles } from '../../redux/features/dashboard/lists';
import { countInWords } from '../../redux/features/cellar/labels';
import { selectBottlesById } from '../../redux/records/selectors/bottles';
import { BottleRow } from '../shared/bottles/BottleRow';
import { useShownState } from '../shared/useShownState';

/** @import { Bottle } from '../../redux/records/kinds/bottles' */

/** @param {Bottle} bottle */
const priceOf = ({ price, currency }) =>
  price === null ? undefined : formatPrice(price, currency);

/** @param {Bottle} bottle */
const priceSection = ({ price }) => (price === null ? 'No price' : null);

/**
 * Counts those in the sum apart from the rest, as the figure does.
 * @param {Bottle[]} bottles
 */
function pricedInWords(bottles) {
  const priced = bottles.filter(isPriced);
  const rest = bottles.length - priced.length;
  return countInWords(priced) + (rest ? `, and ${rest} with no price` : '');
}

/**
 * It still counts, but has no page.
 * @param {{name: string, figure?: string}} props
 */
function DeletedRow({ name, figure }) {
  const { rim } = useColors();
  return (
    <Stack accessible style={[styles.deleted, { borderColor: rim }]}>
      <Text variant="strong" tone="muted">
        {name}
      </Text>
      <Text variant="small" tone="muted">
        {joinFacts(figure, 'Deleted bottle')}
      </Text>
    </Stack>
  );
}

/**
 * The bottles behind a figure.
 * @param {import('../../navigation/routes').ScreenProps<'CountedBottles'>} props
 */
export function CountedBottlesScreen({ navigation, route }) {
  const { title, query } = route.params;
  const state = useShownState();
  const bottles = useMemo(() => selectListedBottles(state, query), [query, state]);
  const isMoney = 'currency' in query;
  const present = selectBottlesById(state);
  const open = useCallback(
    (/** @type {Bottle} */ { id }) => navigation.push('Bottle', { id }),
    [navigation],
  );
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => {
      const figure = isMoney ? priceOf(bottle) : undefined;
      if (!present.has(bottle.id)) return <DeletedRow name={bottle.name} figure={figure} />;
      return <BottleRow bottle={bottle} onPress={open} figure={figure} star />;
    },
    [isMoney, open, present],
  );
  return (
    <Screen title={title} onBack={navigation.goBack} scroll={bottles.length === 0}>
      {bottles.length === 0 ? (
        <EmptyState title="No bottles here">
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <List
          dense
          items={bottles}
          render={render}
          sectionOf={isMoney ? priceSection : undefined}
          header={
            <Text tone="muted">{isMoney ? pricedInWords(bottles) : countInWords(bottles)}</Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // In line with the names of the rows that have a picture.
  deleted: {
    flexGrow: 1,
    gap: 0,
    paddingVertical: space.sm,
    paddingLeft: 48,
    borderBottomWidth: 1,
  },
});
