import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { TrophyIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useColors } from '../../../components/theme';
import { ordinal } from './facts';

/**
 * One line of a ranking.
 * @param {{place: number, name: string, note?: string, value: number, valueName: string}} props
 */
export function PlaceRow({ place, name, note, value, valueName }) {
  const { spirit } = useColors();
  return (
    <Row accessible testID="place">
      <Stack style={styles.place}>
        {place === 1 && <TrophyIcon size={20} color={spirit} />}
        <Text variant="label" tone="muted">
          {ordinal(place)}
        </Text>
      </Stack>
      <Stack grow style={styles.words}>
        <Text variant={place === 1 ? 'strong' : 'body'}>{name}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </Stack>
      <Badge small name={valueName} value={value} />
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: 30, flexShrink: 0, gap: 0 },
  words: { gap: 0 },
});
