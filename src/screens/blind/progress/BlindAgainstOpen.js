import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { selectBlindAgainstOpen } from '../../../redux/blind/selectors';
import { selectBottlesById } from '../../../redux/bottles/selectors';
import { plural } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';

const MOST_BOTTLES = 5;

/** @param {number} gap */
const signed = (gap) => (gap > 0 ? `+${gap}` : gap < 0 ? `−${-gap}` : '0');

/** @param {number} gap */
const inWords = (gap) =>
  gap ? `${plural(Math.abs(gap), 'point')} ${gap > 0 ? 'higher' : 'lower'}` : 'the same';

/** How much the label moves the user's ratings, and for which bottles most. */
export function BlindAgainstOpen() {
  const { bottles, meanGap } = useAppSelector(selectBlindAgainstOpen);
  const bottlesById = useAppSelector(selectBottlesById);
  if (bottles.length === 0) {
    return (
      <Text tone="muted">
        Rate a bottle both blind and with its label in view, to see how much the label sways you.
      </Text>
    );
  }
  return (
    <Stack gap="sm">
      <Text>{`On average you rate ${inWords(meanGap)} when blind, over ${plural(bottles.length, 'bottle')}.`}</Text>
      {bottles.slice(0, MOST_BOTTLES).map(({ id, name, blind, open, gap }) => (
        <Row key={id} spread accessible>
          <View style={styles.words}>
            <Text variant="strong">{bottlesById.get(id)?.name ?? name}</Text>
            <Text variant="small" tone="muted">{`${blind} blind, ${open} open`}</Text>
          </View>
          <Text variant="heading" tone="accent" style={styles.gap}>
            {signed(gap)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minWidth: 0 }, gap: { flexShrink: 0 } });
