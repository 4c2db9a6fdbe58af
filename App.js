import { useEffect } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { KeyboardProvider } from './src/components/keyboard';
import { ToastProvider } from './src/components/overlays/Toast';
import { TapShieldProvider } from './src/components/TapShield';
import { ThemeProvider } from './src/components/theme';
import { Root } from './src/navigation/Root';

/** @param {{journal: import('./src/redux/store').OpenJournal}} props */
export function App({ journal }) {
  const { store, saveNow } = journal;
  // The background may be the last chance to save, and the foreground a new one.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveNow);
    return () => subscription.remove();
  }, [saveNow]);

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
