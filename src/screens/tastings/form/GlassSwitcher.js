import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radius, space, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { isSame, newId } from '../../../redux/common/collections';
import { selectGlasses } from '../../../redux/features/tastings/glasses';
import { useAppSelector } from '../../../redux/hooks';

/** @import { NoteLinks } from '../../../redux/features/tastings/form' */

/**
 * The glasses of a flight in a row, as they stand on the table, each with its rating so far.
 * @param {{open: NoteLinks, disabled: boolean, onSwitch: (links: NoteLinks) => void}} props
 */
export function GlassSwitcher({ open, disabled, onSwitch }) {
  const { fill } = usePaint();
  const glasses = useAppSelector((state) => selectGlasses(state, open), isSame);
  if (glasses.length < 2) return null;
  return (
    <Row wrap gap="xs" role="tablist" aria-label="Glasses" style={styles.row}>
      {glasses.map(({ label, name, rating, isOpen, links }) => (
        <Touchable
          key={label}
          role="tab"
          aria-label={`Glass ${label}${rating === null ? '' : `, ${rating} points`}${name ? `: ${name}` : ''}`}
          aria-selected={isOpen}
          instant
          disabled={disabled}
          onPress={() => isOpen || onSwitch({ ...links, id: links.id ?? newId() })}
          style={[styles.glass, isOpen ? fill.accent : fill.surface]}
        >
          <Text variant="strong" tone={isOpen ? 'onAccent' : 'ink'}>
            {/* Spaces keep "1" and "85" from being read as "185". */}
            {` ${label} `}
          </Text>
          <Text variant="small" tone={isOpen ? 'onAccent' : 'muted'}>
            {rating ?? '–'}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%' },
  // Square at the rim and round at the foot, like a tumbler.
  glass: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.card,
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
  },
});
