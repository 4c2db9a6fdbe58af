import { StyleSheet, View } from 'react-native';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { AXIS_OF_TERM } from '../../redux/vocabulary/axes';
import { shadeOf } from '../../redux/vocabulary/descriptors';
import { Swatch } from '../tastings/Swatch';

/**
 * Some bundled terms, each with its axis or its swatch.
 * @param {{title: string, terms: string[], swatches: boolean}} props
 */
export function TermGroup({ title, terms, swatches }) {
  return (
    <Card gap="sm" style={styles.card}>
      <Text variant="label" tone="accent">
        {title}
      </Text>
      <Row wrap top>
        {terms.map((term) => {
          const shade = swatches && shadeOf(term);
          const axis = AXIS_OF_TERM.get(term);
          return (
            <View key={term} accessible style={styles.term}>
              <Row>
                {shade && <Swatch shade={shade} />}
                <Text>
                  {term}
                  {axis && <Text variant="small" tone="muted">{` · ${axis}`}</Text>}
                </Text>
              </Row>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  term: { minWidth: '48%', maxWidth: '100%' },
});
