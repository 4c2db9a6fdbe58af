import { View } from 'react-native';
import { useColors } from '../../../components/theme';

/** @param {{shade: string}} props */
export function Swatch({ shade }) {
  const borderColor = useColors().outline;
  return (
    <View
      style={{
        width: 26,
        height: 26,
        borderRadius: 13,
        borderWidth: 1,
        borderColor,
        backgroundColor: shade,
      }}
    />
  );
}
