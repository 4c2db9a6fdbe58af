import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../../../../components/frames/Screen';
import { Sheet } from '../../../../components/frames/Sheet';
import { Card } from '../../../../components/layout';
import { space } from '../../../../components/theme';
import { nameOfPlayer } from '../../../../redux/features/blind/players';
import { lettersOf } from '../../../../redux/whisky/flights';
import { Tiles } from '../../parts/Tiles';
import { Leaderboard } from '../table/Leaderboard';
import { PlayerBreakdown } from './Breakdown';

/** @import { Names } from '../../../../redux/features/blind/breakdown' */
/** @import { Standing } from '../../../../redux/features/blind/table' */

/** @param {{player: Standing, names: Names, onClose: () => void}} props */
function PlayerSheet({ player, names, onClose }) {
  const { bottom } = useSafeAreaInsets();
  const padding = { paddingHorizontal: useGutter(), paddingBottom: space.xl + bottom };
  const who = nameOfPlayer(player);
  return (
    <Sheet title={`${who}: ${player.points}/${player.most}`} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.sheet, padding]}>
        <Tiles>
          {lettersOf(player.results.length).map((letter, glass) => {
            const result = player.results[glass];
            return (
              <Card key={letter} title={`${letter} · ${names.get(result.truth.id)}`} gap="sm">
                <PlayerBreakdown letter={letter} result={result} names={names} who={who} />
              </Card>
            );
          })}
        </Tiles>
      </ScrollView>
    </Sheet>
  );
}

/**
 * The leaderboard, and the guesses of whoever is tapped in it.
 * @param {{board: Standing[], names: Names, underWay?: boolean}} props
 */
export function Standings({ board, names, underWay }) {
  const [player, setPlayer] = useState(/** @type {Standing | null} */ (null));
  return (
    <>
      <Leaderboard board={board} underWay={underWay} onPick={setPlayer} />
      {player && <PlayerSheet player={player} names={names} onClose={() => setPlayer(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ sheet: { paddingTop: space.xs } });
