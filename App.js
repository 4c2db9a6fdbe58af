import { useEffect } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { KeyboardProvider } from './src/components/keyboard';
import { ToastProvider } from './src/components/overlays/Toast';
import { TapShieldProvider } from './src/components/TapShield';
import { ThemeProvider } from './src/components/theme';
import { Root } from './src/navigation/Root';
import { eraseExpired } from './src/redux/features/recentlyDeleted/thunks';

/** Keeps the erasing of what Recently deleted has kept for long enough away from the launch. */
const ERASE_AFTER_MS = 10000;

/** @param {{journal: import('./src/redux/store').OpenJournal}} props */
export function App({ journal }) {
  const { store, saveNow } = journal;
  useEffect(() => {
    const erase = () => store.dispatch(eraseExpired());
    const timer = setTimeout(erase, ERASE_AFTER_MS);
    const subscription = AppState.addEventListener('change', () => {
      erase();
      // The background may be the last chance to save, and the foreground a new one.
      void saveNow();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [saveNow, store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <TapShieldProvider>
              <ToastProvider>
                <Root journal={journal} />
              </ToastProvider>
            </TapShieldProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
