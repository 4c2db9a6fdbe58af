import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/forms/Chip';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Row } from '../../../components/layout';
import { PEAT_NAMES } from '../../../redux/whisky/label';

const OPTIONS = [...PEAT_NAMES.keys(), null];

/** @param {{value: number | null, onChange: (peatLevel: number | null) => void}} props */
export function PeatChoice({ value, onChange }) {
  return (
    <FieldFrame label={`Peat: ${value === null ? 'unknown' : PEAT_NAMES[value]}`}>
      <Row wrap gap="xs" role="radiogroup" aria-label="Peat">
        {OPTIONS.map((option) => (
          <View key={String(option)} style={styles.option}>
            <Chip
              role="radio"
              label={String(option ?? '?')}
              name={`Peat ${option ?? 'unknown'}`}
              selected={option === value}
              onPress={() => onChange(option)}
            />
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, maxWidth: '20%' } });
