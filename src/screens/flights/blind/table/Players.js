import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, CircleCheckIcon } from '../../../../components/icons';
import { Card } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { space, useColors } from '../../../../components/theme';
import { Touchable } from '../../../../components/Touchable';
import { glassesBegun } from '../../../../redux/features/blind/players';

/** @import { Player } from '../../../../redux/features/blind/players' */

/**
 * Who is at the table and how far they are. It shows no guess, since everyone sees it.
 * @param {{players: Player[], onPick: (player: Player) => void}} props
 */
export function Players({ players, onPick }) {
  const colors = useColors();
  return (
    <Card title="Who guesses" gap="xs">
      <Text variant="small" tone="muted">
        {players.length
          ? 'Pass the phone round, or enter the paper sheets.'
          : 'Name your guests under Pouring, in The evening.'}
      </Text>
      {players.map((player) => {
        const [begun, glasses] = [glassesBegun(player), player.answers.length];
        const progress = begun ? `${begun} of ${glasses} glasses` : 'No guesses yet';
        return (
          <Touchable key={player.personId} onPress={() => onPick(player)} style={styles.row}>
            <View style={styles.words}>
              <Text variant="strong">{`${player.name} `}</Text>
              <Text variant="small" tone="muted">
                {progress}
              </Text>
            </View>
            {begun === glasses ? (
              <CircleCheckIcon size={22} color={colors.good} />
            ) : (
              <ChevronRightIcon size={22} color={colors.muted} />
            )}
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
