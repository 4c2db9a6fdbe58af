import { LevelBar } from '../../../components/charts/LevelBar';
import { Card, Columns, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { POINTS, QUESTIONS } from '../../../redux/blind/questions';
import { scoreOf } from '../../../redux/blind/score';
import { plural } from '../../../redux/common/text';
import { CompareButton } from '../../flights/CompareButton';
import { flightFacts } from '../../flights/flightFacts';
import { LevelsOffer } from './LevelsOffer';
import { ResultCard } from './ResultCard';
import { RoundFrame } from './RoundFrame';

/** @param {import('./RoundFrame').StageProps} props */
export function Reveal({ flight }) {
  const { results } = flight.round;
  const { points, most, percent } = scoreOf(results);
  const unscored = results.length * QUESTIONS.length - most / POINTS;
  const cards = results.map((_, glass) => <ResultCard key={glass} flight={flight} glass={glass} />);
  const pairs = cards.filter((_, glass) => glass % 2 === 0);

  return (
    <RoundFrame flight={flight} footer={<CompareButton id={flight.id} kind="primary" grow />}>
      <Stack gap="sm">
        <Card gap="sm">
          <Row wrap spread accessible role="heading" aria-level={2} aria-live="polite">
            <Text variant="display">{`${points}/${most} `}</Text>
            <Text variant="display" tone="accent">{`${percent}%`}</Text>
          </Row>
          <LevelBar percent={percent} height={8} />
          <Text variant="small" tone="muted">
            {flightFacts(flight, [])}
          </Text>
          {unscored > 0 && (
            <Text variant="small" tone="muted">
              {`The maximum leaves out ${plural(unscored, 'unknown fact')}.`}
            </Text>
          )}
        </Card>
        {pairs.map((card, pair) => (
          <Columns key={pair} tiles>
            {card}
            {cards[2 * pair + 1]}
          </Columns>
        ))}
        <LevelsOffer flight={flight} />
      </Stack>
    </RoundFrame>
  );
}
