import { BackHandler } from 'react-native';

/**
 * Has the system's Back end a mode, such as a selection, rather than leave the screen.
 * @type {(onBack: () => void) => () => void} Until the function that it returns is called.
 */
export function interceptBack(onBack) {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}
