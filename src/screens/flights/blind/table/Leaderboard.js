import { StyleSheet, View } from 'react-native';
import { LevelBar } from '../../../../components/charts/LevelBar';
import { Card, Row } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { radius, space, usePaint } from '../../../../components/theme';
import { Touchable } from '../../../../components/Touchable';
import { nameOfPlayer } from '../../../../redux/features/blind/players';
import { winnersOf } from '../../../../redux/features/blind/table';
import { scoreOf } from '../../../../redux/records/round/score';

/** @import { Standing } from '../../../../redux/features/blind/table' */

/**
 * The players by their points. Each leads to their own guesses.
 * @param {object} props
 * @param {Standing[]} props.board
 * @param {boolean} [props.underWay] More glasses are to come, so it shows what the last one brought.
 * @param {(player: Standing) => void} props.onPick
 */
export function Leaderboard({ board, underWay, onPick }) {
  const { fill } = usePaint();
  const leaders = winnersOf(board);
  return (
    <Card title={underWay ? 'So far' : 'Leaderboard'} gap="xs">
      {board.map((player) => {
        const { personId, place, isTie, points, most, percent, results } = player;
        const name = nameOfPlayer(player);
        const leads = leaders.includes(player);
        const gain = underWay ? scoreOf(results.slice(-1)).points : 0;
        return (
          <Touchable
            key={personId}
            testID="standing"
            onPress={() => onPick(player)}
            style={styles.row}
          >
            <View
              role="img"
              aria-label={`${isTie ? 'Tied for place' : 'Place'} ${place}`}
              style={[styles.place, leads ? fill.accent : fill.accentSoft]}
            >
              <Text variant="label" tone={leads ? 'onAccent' : 'accent'}>
                {`${isTie ? '=' : ''}${place}`}
              </Text>
            </View>
            <View style={styles.words}>
              <Row wrap>
                <Text variant={leads || !personId ? 'strong' : 'body'} style={styles.name}>
                  {`${name} `}
                </Text>
                {gain > 0 && <Text variant="label" tone="good">{`+${gain} `}</Text>}
                <Text variant="strong">
                  {points}
                  <Text variant="small" tone="muted">{`/${most}`}</Text>
                </Text>
              </Row>
              <LevelBar percent={percent} />
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  place: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
  words: { flex: 1, minWidth: 0, gap: 2 },
  name: { flexGrow: 1 },
});
