import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { plural } from '../../redux/common/text';

/** From the commonest down, as in a word cloud. */
const SIZES = /** @type {const} */ (['title', 'heading', 'strong']);

/**
 * Words with how many notes have them. Each opens those notes.
 * @param {{name: string, words: import('../../redux/features/dashboard/words').Word[], onOpen: (word: string) => void}} props
 *   The commonest word comes first.
 */
export function Words({ name, words, onOpen }) {
  const sizeOf = (/** @type {number} */ count) =>
    SIZES[
      Math.min(
        SIZES.length - 1,
        words.findIndex((word) => word.count === count),
      )
    ];
  return (
    <Row wrap role="group" aria-label={name} style={styles.words}>
      {words.map(({ word, count }) => (
        <Touchable
          key={word}
          aria-label={`${word}, ${plural(count, 'note')}`}
          onPress={() => onOpen(word)}
          style={styles.word}
        >
          <Text variant={sizeOf(count)} tone="accent">
            {word}
            <Text variant="small" tone="muted">{` ${count}`}</Text>
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: space.lg, rowGap: 0 },
  word: { justifyContent: 'center', maxWidth: '100%' },
});
