import { StyleSheet } from 'react-native';
import { ImageOffIcon } from '../../../components/icons';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space, useColors } from '../../../components/theme';

export function MissingPhoto() {
  const { muted } = useColors();
  return (
    <Stack gap="sm" style={styles.missing}>
      <ImageOffIcon size={28} color={muted} />
      <Text variant="small" tone="muted" center>
        This photo is missing. Restore a backup that has it, or add another.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  missing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
});
