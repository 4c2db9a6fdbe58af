import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { capitalize, joinFacts } from '../../redux/common/text';
import { Thumbnail } from '../shared/photos/Thumbnail';

/**
 * Something that was deleted, with the button that brings it back.
 * @param {object} props
 * @param {import('../../redux/features/recentlyDeleted/recentlyDeleted').DeletedItem} props.item
 * @param {string | false} props.note
 * @param {string} props.label
 * @param {() => void} props.onPress
 */
export function DeletedRow({ item: { title, noun, detail, photoName }, note, ...button }) {
  return (
    <Row wrap spread>
      <Row gap="md" style={styles.about}>
        <Thumbnail name={photoName} />
        <Stack grow accessible style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {joinFacts(capitalize(noun), note)}
          </Text>
          {detail ? (
            <Text variant="small" numberOfLines={4}>
              {detail}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <Button variant="secondary" about={title} {...button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  about: { flexGrow: 1, flexBasis: 180 },
  words: { gap: 2 },
});
