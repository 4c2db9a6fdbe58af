import { startTransition, useState } from 'react';
import { Button } from '../../../../components/Button';
import { Card, Columns, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { useIsWide } from '../../../../components/theme';
import { plural } from '../../../../redux/common/text';
import { selectNames } from '../../../../redux/features/blind/breakdown';
import { shareableReveal } from '../../../../redux/features/blind/shareable';
import { isContest, selectLeaderboard } from '../../../../redux/features/blind/table';
import { useAppSelector } from '../../../../redux/hooks';
import { POINTS, QUESTIONS } from '../../../../redux/records/round/questions';
import { glassLabel, ownerPlayed } from '../../../../redux/records/round/round';
import { scoreOf } from '../../../../redux/records/round/score';
import { USUAL_POURS } from '../../../../redux/whisky/flights';
import { ShareButton } from '../../../share/ShareButton';
import { CompareButton } from '../../parts/CompareButton';
import { flightFacts } from '../../parts/facts';
import { TableScores } from '../../parts/TableScores';
import { Tiles } from '../../parts/Tiles';
import { Winners } from '../table/Winners';
import { PlayerBreakdown, TableBreakdown } from './Breakdown';
import { GlassList } from './GlassList';
import { LevelsOffer } from './LevelsOffer';
import { ResultCard } from './ResultCard';
import { RoundFrame } from './RoundFrame';
import { ScoreCard } from './ScoreCard';
import { Standings } from './Standings';

/** @param {import('./RoundFrame').StageProps} props */
function Caption({ flight }) {
  const { results } = flight.round;
  const unscored = results.length * QUESTIONS.length - scoreOf(results).most / POINTS;
  return (
    <Text variant="small" tone="muted">
      {flightFacts(flight, [])}
      {unscored > 0 && `. The maximum leaves out ${plural(unscored, 'unknown fact')}.`}
    </Text>
  );
}

/** @param {import('./RoundFrame').StageProps} props */
export function Reveal({ flight }) {
  const { results } = flight.round;
  const board = useAppSelector((state) => selectLeaderboard(state, flight));
  const names = useAppSelector((state) => selectNames(state, flight));
  // Cards that start off the screen wait for the first scroll, since they are most of the drawing.
  const inFirstRow = useIsWide() ? 2 : 1;
  const [cards, setCards] = useState(results.length > USUAL_POURS ? inFirstRow : results.length);
  const drawRest =
    cards < results.length ? () => startTransition(() => setCards(results.length)) : undefined;
  const contest = isContest(board);
  const alone = !contest && ownerPlayed(flight);

  const glasses = (
    <>
      <GlassList results={results} names={names} withPoints={alone} />
      <LevelsOffer flight={flight} />
    </>
  );
  return (
    <RoundFrame
      flight={flight}
      onScroll={drawRest}
      actions={
        <ShareButton
          inBar
          switches={contest ? ['Names'] : undefined}
          make={(on) => shareableReveal(flight, board, names, on.includes('Names'))}
        />
      }
      footer={<CompareButton id={flight.id} variant="primary" grow />}
    >
      <Stack gap="sm">
        {alone ? (
          <ScoreCard flight={flight} caption={<Caption flight={flight} />}>
            {glasses}
          </ScoreCard>
        ) : (
          <>
            <Winners board={board} />
            <Columns tiles>
              {contest && <Standings board={board} names={names} />}
              <Card title="In the glasses" gap="sm" style={{ flexGrow: 1 }}>
                <Caption flight={flight} />
                {glasses}
              </Card>
            </Columns>
          </>
        )}
        <TableScores flight={flight} />
        <Tiles>
          {results.slice(0, cards).map((result, glass) => (
            <ResultCard
              key={glass}
              flight={flight}
              glass={glass}
              shownName={names.get(result.truth.id)}
            >
              {contest && <TableBreakdown glass={glass} board={board} names={names} />}
              {alone && (
                <PlayerBreakdown letter={glassLabel(flight, glass)} result={result} names={names} />
              )}
            </ResultCard>
          ))}
        </Tiles>
        {drawRest && <Button label="More glasses" variant="quiet" onPress={drawRest} />}
      </Stack>
    </RoundFrame>
  );
}
