import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useColors, useIsDark } from '../components/theme';
import { useAppSelector } from '../redux/hooks';
import { selectSettings } from '../redux/settings/slice';
import { selectStorage } from '../redux/storage/status';
import { BottleFormScreen } from '../screens/cellar/BottleFormScreen';
import { AgeGateScreen } from '../screens/launch/AgeGateScreen';
import { LoadingScreen } from '../screens/launch/LoadingScreen';
import { StorageNotices } from '../screens/launch/StorageNotices';
import { ChooseBottleScreen } from '../screens/tastings/ChooseBottleScreen';
import { TastingFormScreen } from '../screens/tastings/TastingFormScreen';
import { stackOf } from './stack';
import { Tabs } from './Tabs';

// Already on for phones. In a browser it takes hidden tabs out of the keyboard's reach.
if (!screensEnabled()) enableScreens();

// Forms cover the tabs, so no tap on a tab can leave one half done.
const MainStack = stackOf({
  Tabs,
  BottleForm: BottleFormScreen,
  ChooseBottle: ChooseBottleScreen,
  TastingForm: TastingFormScreen,
});

const DOCUMENT_TITLE = { enabled: false };

/**
 * Waits for the journal, then shows the age gate or the app.
 * @param {{onRetryLoad: () => void, onRetrySave: () => void}} props
 */
export function Root({ onRetryLoad, onRetrySave }) {
  const { ground } = useColors();
  const dark = useIsDark();
  const { top, left, right } = useSafeAreaInsets();
  const loaded = useAppSelector((state) => selectStorage(state).phase === 'ready');
  const adult = useAppSelector((state) => selectSettings(state).ageConfirmed);
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: ground } };

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: ground,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {loaded && <StorageNotices onRetrySave={onRetrySave} />}
      <ErrorBoundary>
        {!loaded ? (
          <LoadingScreen onRetry={onRetryLoad} />
        ) : adult ? (
          <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
            <MainStack />
          </NavigationContainer>
        ) : (
          <AgeGateScreen />
        )}
      </ErrorBoundary>
    </View>
  );
}
