import { LevelBar } from '../../../../components/charts/LevelBar';
import { Card, Columns, Row, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { scoreOf } from '../../../../redux/records/round/score';

/**
 * The reveal of one player at a glance: the sum, and beside it whatever is given.
 * @param {import('./RoundFrame').StageProps & {caption: import('react').ReactNode, children: import('react').ReactNode}} props
 */
export function ScoreCard({ flight, caption, children }) {
  const { points, most, percent } = scoreOf(flight.round.results);
  return (
    <Card>
      <Columns>
        <Stack gap="sm">
          <Row
            wrap
            spread
            accessible
            role="heading"
            aria-level={2}
            aria-label={`Score ${points}/${most} (${percent}%)`}
          >
            <Text variant="display">{`${points}/${most}`}</Text>
            <Text variant="display" tone="accent">{`${percent}%`}</Text>
          </Row>
          <LevelBar percent={percent} height={8} />
          {caption}
        </Stack>
        <Stack gap="sm">{children}</Stack>
      </Columns>
    </Card>
  );
}
