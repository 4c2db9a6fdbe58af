import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronDownIcon, ChevronUpIcon } from './icons';
import { Stack } from './layout';
import { Text } from './Text';
import { space, useColors } from './theme';
import { Touchable } from './Touchable';

/**
 * A section that is folded away until it is asked for.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.note] What is inside, shown while it is folded.
 * @param {boolean} [props.startOpen]
 * @param {boolean} [props.forceOpen] Holds it open, as for an error inside. It stays open afterwards.
 * @param {import('react').ReactNode} props.children
 */
export function Disclosure({ title, note, startOpen = false, forceOpen, children }) {
  const { accent } = useColors();
  const [open, setOpen] = useState(startOpen);
  if (forceOpen && !open) setOpen(true);
  const Chevron = open ? ChevronUpIcon : ChevronDownIcon;
  return (
    <Stack>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Stack grow style={styles.words}>
          <Text variant="strong" tone="accent">
            {title}
          </Text>
          {note && !open ? (
            <Text variant="small" tone="muted">
              {note}
            </Text>
          ) : null}
        </Stack>
        <Chevron size={22} color={accent} />
      </Touchable>
      {open && children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { gap: 0 },
});
