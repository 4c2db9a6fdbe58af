import { Stack } from '../../../components/layout';
import { CompareButton } from '../../flights/CompareButton';
import { Tiles } from '../../flights/Tiles';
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
        <Tiles>{cards}</Tiles>
      </Stack>
    </RoundFrame>
  );
}
