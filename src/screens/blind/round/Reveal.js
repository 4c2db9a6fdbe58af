import { Columns, Stack } from '../../../components/layout';
import { CompareButton } from '../../flights/CompareButton';
import { LevelsOffer } from './LevelsOffer';
import { ResultCard } from './ResultCard';
import { RoundFrame } from './RoundFrame';
import { ScoreCard } from './ScoreCard';

/** @param {import('./RoundFrame').StageProps} props */
export function Reveal({ flight }) {
  const cards = flight.round.results.map((_, glass) => (
    <ResultCard key={glass} flight={flight} glass={glass} />
  ));
  return (
    <RoundFrame flight={flight} footer={<CompareButton id={flight.id} kind="primary" grow />}>
      <Stack gap="sm">
        <ScoreCard flight={flight}>
          <LevelsOffer flight={flight} />
        </ScoreCard>
        {cards.map(
          (card, glass) =>
            glass % 2 === 0 && (
              <Columns key={glass} tiles>
                {card}
                {cards[glass + 1]}
              </Columns>
            ),
        )}
      </Stack>
    </RoundFrame>
  );
}
