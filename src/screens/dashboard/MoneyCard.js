import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarList } from '../../components/charts/BarList';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPrice } from '../../redux/common/input/prices';
import { costPerDram } from '../../redux/features/cellar/cost';
import { selectBestBuys } from '../../redux/features/money/bestBuys';
import { countInWords, selectNameOf } from '../../redux/features/cellar/labels';
import { selectSpending } from '../../redux/features/money/spending';
import { selectSettings } from '../../redux/records/journal/settings';
import { BottlePicture } from '../shared/bottles/BottlePicture';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useShowMore } from '../shared/useShowMore';
import { RankedRow } from './RankedRow';
import { Switcher } from './Switcher';
import { useLists } from './useLists';

/** @import { Sum } from '../../redux/features/money/spending' */
/** @import { State } from '../../redux/store' */

/** @typedef {ReturnType<typeof selectSpending>[number]} Spending */

/** @param {Sum} sum */
const leftOut = ({ unpriced }) =>
  unpriced.length ? `${unpriced.length} with no price` : undefined;

/** @param {{label: string, sum: Sum, currency: string | null, onPress: () => void}} props */
function Total({ label, sum, currency, onPress }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.total}>
      <Text variant="label">{label}</Text>
      <Text variant="title" tone="accent">
        {formatPrice(sum.amount, currency)}
      </Text>
      <Text variant="small" tone="muted">
        {[countInWords(sum.priced), leftOut(sum)].filter(Boolean).join('\n')}
      </Text>
    </Touchable>
  );
}

/** @param {{spending: Spending}} props */
function Years({ spending: { key, currency, years } }) {
  const { showBottles } = useLists();
  const name = 'Spent by year';
  const { shown, more } = useShowMore(years, name);
  if (years.every(({ year }) => !year)) return null;
  const bars = shown.map(({ year, ...sum }) => ({
    label: year || 'No date',
    note: leftOut(sum),
    value: sum.amount,
    text: formatPrice(sum.amount, currency),
    onPress: () =>
      showBottles(year ? `Bought in ${year}` : 'Bought on an unknown day', {
        list: 'spentIn',
        currency: key,
        year,
      }),
  }));
  return (
    <>
      <BarList name={name} bars={bars} />
      {more}
    </>
  );
}

/** @param {{state: State, spending: Spending}} props */
function BestBuys({ state, spending: { currency, spent } }) {
  const navigation = useAppNavigation();
  const buys = useMemo(() => selectBestBuys(state, spent.priced), [spent, state]);
  if (buys.length === 0) return null;
  const { pourMl } = selectSettings(state);
  const nameOf = selectNameOf(state);
  return (
    <View role="group" aria-label="Best buys">
      <Text variant="label">Best buys</Text>
      {buys.map(({ bottle, rating }) => (
        <RankedRow
          key={bottle.id}
          name={nameOf(bottle)}
          note={`${formatPrice(costPerDram(bottle, pourMl) ?? 0, currency)} a dram`}
          rating={rating}
          before={<BottlePicture bottle={bottle} height={48} />}
          onPress={() => navigation.navigate('Bottle', { id: bottle.id })}
        />
      ))}
    </View>
  );
}

/**
 * One currency at a time, since they are never added together.
 * @param {{state: State}} props
 */
export function MoneyCard({ state }) {
  const { showBottles } = useLists();
  const [chosen, choose] = useState(/** @type {string | null} */ (null));
  const currencies = selectSpending(state);
  if (currencies.length === 0) return null;
  const spending = currencies.find(({ key }) => key === chosen) ?? currencies[0];
  const totals = /** @type {const} */ ([
    ['spent', 'Spent'],
    ['onShelf', 'Still on the shelf'],
  ]);
  return (
    <Card title="Money">
      <Switcher
        label="Currency"
        options={currencies.map(({ key, currency }) => ({
          value: key,
          title: currency ?? 'No currency',
        }))}
        value={spending.key}
        onChange={choose}
      />
      <Row wrap top gap="md">
        {totals.map(([list, label]) => (
          <Total
            key={list}
            label={label}
            sum={spending[list]}
            currency={spending.currency}
            onPress={() => showBottles(label, { list, currency: spending.key })}
          />
        ))}
      </Row>
      <Years spending={spending} />
      <BestBuys state={state} spending={spending} />
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
