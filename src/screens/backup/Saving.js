import { ActivityIndicator } from 'react-native';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';

/** Records are stored as one change, which can't tell how far it has come. */
export function Saving() {
  const { accent } = useColors();
  return (
    <Row accessible role="progressbar" aria-label="Saving the records">
      <ActivityIndicator aria-hidden color={accent} />
      <Text variant="label">Saving the records</Text>
    </Row>
  );
}
