import { StyleSheet } from 'react-native';
import { UserIcon, UsersIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radius, space, useColors, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { WAYS_TO_POUR } from '../../../redux/blind/round';

/** @typedef {import('../../../redux/blind/round').Round['way']} Way */

const WAYS = {
  helper: { title: 'A helper pours', text: 'They see the key, and you don’t.', Icon: UsersIcon },
  solo: { title: 'On my own', text: 'Number the glasses, then mix them up.', Icon: UserIcon },
};

/** @param {{value: Way, onChange: (way: Way) => void}} props */
export function WayChoice({ value, onChange }) {
  const colors = useColors();
  const { fill } = usePaint();
  return (
    <Row wrap role="radiogroup" aria-label="Who pours?" style={styles.ways}>
      {WAYS_TO_POUR.map((way) => {
        const { title, text, Icon } = WAYS[way];
        const selected = way === value;
        return (
          <Touchable
            key={way}
            instant
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(way)}
            style={[styles.way, selected ? fill.accent : fill.surface]}
          >
            <Stack gap="xs">
              <Icon size={22} color={selected ? colors.onAccent : colors.accent} />
              <Text variant="strong" tone={selected ? 'onAccent' : 'ink'}>
                {title}
              </Text>
              <Text variant="small" tone={selected ? 'onAccent' : 'muted'}>
                {text}
              </Text>
            </Stack>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  ways: { alignItems: 'stretch' },
  way: { flexGrow: 1, flexBasis: 130, padding: space.md, borderRadius: radius.card },
});
