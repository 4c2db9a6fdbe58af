import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';

/**
 * Labelled values, two to a line where they fit. Those without a value are left out.
 * @param {{facts: Record<string, string | null | false>}} props
 */
export function Facts({ facts }) {
  return (
    <Row wrap top gap="md">
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <View key={label} accessible style={styles.fact}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </View>
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { minWidth: '46%', maxWidth: '100%' } });
