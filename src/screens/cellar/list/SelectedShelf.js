import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/frames/Screen';
import { Text } from '../../../components/Text';
import { space, useColors } from '../../../components/theme';
import { countInWords } from '../../../redux/features/cellar/labels';
import { BottlePicture } from '../../shared/bottles/BottlePicture';

const MOST_DRAWN = 24;

/**
 * Beside the list while bottles are being selected, so that no single bottle's buttons stand there.
 * @param {{bottles: import('../../../redux/records/kinds/bottles').Bottle[]}} props
 */
export function SelectedShelf({ bottles }) {
  const { rim } = useColors();
  return (
    <Screen>
      <View style={styles.middle}>
        <View style={styles.shelves}>
          {bottles.slice(0, MOST_DRAWN).map((bottle) => (
            <View key={bottle.id} style={[styles.place, { borderColor: rim }]}>
              <BottlePicture bottle={bottle} height={96} />
            </View>
          ))}
        </View>
        <Text variant="heading" tone="muted" center>
          {bottles.length ? countInWords(bottles) : 'Tap the bottles that you want to change'}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { marginVertical: 'auto', gap: space.xl },
  shelves: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.lg },
  place: { paddingHorizontal: space.xs, borderBottomWidth: 3 },
});
