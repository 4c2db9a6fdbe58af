import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { TrophyIcon } from '../../../components/icons';
import { Card, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useColors } from '../../../components/theme';
import { rankingOf } from '../../../redux/features/flights/done';

const PLACES = ['1st', '2nd', '3rd', '4th', '5th', '6th'];

/**
 * @param {object} props
 * @param {import('../../../redux/features/planner/pour').Pour[]} props.pours
 * @param {import('../../../redux/records/kinds/tastings').Tasting[]} props.tastings
 */
export function Ranking({ pours, tastings }) {
  const { spirit } = useColors();
  const ranking = rankingOf(pours, tastings);
  return (
    <Card title="Ranking" gap="sm">
      {ranking.map(({ pour, place, rating }) => (
        <Row key={pour.id} accessible testID="place">
          <Text variant="label" tone="muted" style={styles.place}>
            {PLACES[place - 1]}
          </Text>
          <Stack grow>
            <Text variant={place === 1 ? 'strong' : 'body'}>{pour.name}</Text>
          </Stack>
          {place === 1 && <TrophyIcon size={20} color={spirit} />}
          <Badge small name="rated" value={rating} />
        </Row>
      ))}
      {ranking.length === 0 && <Text tone="muted">Rate the pours to see which came first.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ place: { minWidth: 30, flexShrink: 0 } });
