import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Radar } from '../../components/charts/Radar';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { plural } from '../../redux/common/text';
import { FEWEST_TASTINGS, selectPalateProfile } from '../../redux/features/dashboard/palate';
import { selectPalateWords } from '../../redux/features/dashboard/words';
import { WHEEL_AXES, WHEEL_MAX } from '../../redux/records/kinds/tastings';
import { useLists } from './useLists';
import { Words } from './Words';

/** @import { State } from '../../redux/store' */

/** @param {{state: State}} props */
function MeanWheel({ state }) {
  const { showTastings } = useLists();
  const { wheels, all, best } = selectPalateProfile(state);
  if (!all) {
    return (
      <Text tone="muted">
        Not enough data for the chart. Mark the flavor wheel in{' '}
        {plural(FEWEST_TASTINGS - wheels, wheels ? 'more tasting' : 'tasting')} to see it.
      </Text>
    );
  }

  const top = best && `rated ${best.from} or more`;
  const series = [{ name: 'All notes', values: all.wheel }];
  if (best) series.push({ name: 'Top-rated quarter', values: best.wheel });
  return (
    <>
      <Radar
        name="Palate profile"
        axes={WHEEL_AXES}
        max={WHEEL_MAX}
        showValues
        {...(best ? { series } : { values: all.wheel })}
      />
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button
          label={`${all.count} with a wheel`}
          variant="quiet"
          onPress={() => showTastings('Tastings with a wheel', { list: 'wheels', from: 0 })}
        />
        {best && (
          <Button
            label={`${best.count} ${top}`}
            variant="quiet"
            onPress={() =>
              showTastings(`With a wheel, ${top}`, { list: 'wheels', from: best.from })
            }
          />
        )}
      </Row>
    </>
  );
}

const ENDS = /** @type {const} */ ([
  { end: 'best', notes: 'your best notes' },
  { end: 'least', notes: 'your least liked notes' },
]);

/** @param {{state: State}} props */
function PalateWords({ state }) {
  const { showTastings } = useLists();
  const words = selectPalateWords(state);
  return ENDS.filter(({ end }) => words[end].length > 0).map(({ end, notes }) => (
    <View key={end}>
      <Text variant="label" tone="muted">{`In ${notes}`}</Text>
      <Words
        name={`Words in ${notes}`}
        words={words[end]}
        onOpen={(word) => showTastings(`“${word}” in ${notes}`, { list: 'palateWord', end, word })}
      />
    </View>
  ));
}

/** @param {{state: State}} props */
export function PalateCard({ state }) {
  return (
    <Card title="Palate profile" gap="sm">
      <MeanWheel state={state} />
      <PalateWords state={state} />
    </Card>
  );
}
