import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { space, TOUCH, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

/**
 * One line of a card's list. With `onPress` it leads somewhere, and its text is its name.
 * @param {{title: string, note?: string, after?: import('react').ReactNode, onPress?: () => void}} props
 */
export function LinkRow({ title, note, after, onPress }) {
  const { muted } = useColors();
  const content = (
    <>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {after}
      <View style={styles.end}>{onPress && <ChevronRightIcon size={20} color={muted} />}</View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH },
  words: { flex: 1, minWidth: 0, paddingVertical: 2 },
  end: { width: 20 },
});
