import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../keyboard';
import { Layer } from '../overlays/Layer';
import { useColors } from '../theme';
import { Screen } from './Screen';

/**
 * A list that covers the whole screen for as long as it is mounted.
 * @param {{title: string, onClose: () => void, children: import('react').ReactNode}} props
 */
export function Sheet({ title, onClose, children }) {
  const { ground } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Layer title={title} onClose={onClose}>
      <AboveKeyboard
        style={[
          styles.sheet,
          { backgroundColor: ground, paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Screen modal title={title} onBack={onClose} scroll={false}>
          {children}
        </Screen>
      </AboveKeyboard>
    </Layer>
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1 } });
