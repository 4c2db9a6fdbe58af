import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radius, usePaint } from '../../../components/theme';
import { joinFacts } from '../../../redux/common/text';
import { isGuest, nameOf } from '../../../redux/features/planner/pour';
import { useStrength } from '../../shared/useStrength';
import { stockOf } from './facts';

/**
 * One glass of a flight, by its number or, in a blind round, its letter.
 * @param {object} props
 * @param {import('../../../redux/features/planner/pour').Pour} [props.pour] Left out while it is a secret.
 * @param {number} [props.index]
 * @param {string} [props.letter]
 * @param {string} [props.reason]
 * @param {boolean} [props.past] The flight is over, so the bottle's level no longer matters.
 * @param {import('react').ReactNode} [props.children]
 */
export function PourCard({ pour, index = 0, letter, reason, past, children }) {
  const { fill } = usePaint();
  const strength = useStrength();
  return (
    <Card gap="sm">
      <Row top gap="md">
        {letter ? (
          <View aria-hidden={!pour} style={[styles.letter, fill.accentSoft]}>
            <Text variant="label" tone="accent">
              {letter}
            </Text>
          </View>
        ) : (
          <Badge small name="Pour" value={index + 1} />
        )}
        <Stack grow style={styles.words}>
          <Text variant="strong" testID="pour-name">
            {pour ? nameOf(pour) : `Glass ${letter}`}
          </Text>
          {pour && (
            <Text variant="small" tone="muted">
              {joinFacts(
                strength(pour.abv),
                pour.region,
                (!past || pour.deleted || isGuest(pour)) && stockOf(pour),
              )}
            </Text>
          )}
          {reason ? <Text variant="small">{reason}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  letter: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { gap: 2, minHeight: 32, justifyContent: 'center' },
});
