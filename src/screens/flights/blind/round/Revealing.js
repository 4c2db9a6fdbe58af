import { Button } from '../../../../components/Button';
import { EyeIcon, TrophyIcon } from '../../../../components/icons';
import { Card, Columns, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { selectNames } from '../../../../redux/features/blind/breakdown';
import { selectShownResults } from '../../../../redux/features/blind/reveal';
import { nextGlassShown } from '../../../../redux/features/blind/steps';
import { isContest, selectLeaderboard } from '../../../../redux/features/blind/table';
import { revealRound } from '../../../../redux/features/blind/thunks';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';
import { lettersOf } from '../../../../redux/whisky/flights';
import { Banner } from '../table/Banner';
import { PlayerBreakdown, TableBreakdown } from './Breakdown';
import { GlassList } from './GlassList';
import { RoundFrame } from './RoundFrame';
import { Standings } from './Standings';

/**
 * A reveal glass by glass: the latest bottle, who guessed what of it, and the points so far.
 * @param {import('./RoundFrame').StageProps} props
 */
export function Revealing({ flight }) {
  const dispatch = useAppDispatch();
  const results = useAppSelector((state) => selectShownResults(state, flight));
  const board = useAppSelector((state) => selectLeaderboard(state, flight));
  const names = useAppSelector((state) => selectNames(state, flight));
  const glass = results.length - 1;
  const [letter, next] = lettersOf(flight.round.lineup.length).slice(glass);
  const contest = isContest(board);
  const alone = !contest && board.length > 0;

  return (
    <RoundFrame
      flight={flight}
      page={letter}
      footer={
        next ? (
          <Button
            label={`Reveal glass ${next}`}
            icon={EyeIcon}
            grow
            onPress={() => dispatch(nextGlassShown(flight))}
          />
        ) : (
          <Button
            label="See the result"
            icon={TrophyIcon}
            grow
            onPress={() => dispatch(revealRound(flight.id))}
          />
        )
      }
    >
      <Stack gap="sm">
        <Banner
          mark={
            <Text variant="display" tone="accent" aria-label={`Glass ${letter}`}>
              {letter}
            </Text>
          }
          title={String(names.get(results[glass].truth.id))}
        />
        <Columns tiles>
          {board.length > 0 && (
            <Card gap="sm">
              {contest ? (
                <TableBreakdown glass={glass} board={board} names={names} />
              ) : (
                <PlayerBreakdown letter={letter} result={results[glass]} names={names} />
              )}
            </Card>
          )}
          <Stack gap="sm">
            {/* The last standings are kept for the result. */}
            {contest && next && <Standings board={board} names={names} underWay />}
            {glass > 0 && (
              <Card title="In the glasses" gap="sm">
                <GlassList results={results} names={names} withPoints={alone} />
              </Card>
            )}
          </Stack>
        </Columns>
      </Stack>
    </RoundFrame>
  );
}
