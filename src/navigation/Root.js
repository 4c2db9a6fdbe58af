import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { ErrorBoundary } from '../components/frames/ErrorBoundary';
import { useColors, useIsDark } from '../components/theme';
import { selectStorage } from '../redux/device/storage/status';
import { keepSafetyCopy } from '../redux/features/backup/safetyCopy';
import { readLabelsAhead } from '../redux/features/lookup/readAhead';
import { useAppSelector } from '../redux/hooks';
import { selectSettings } from '../redux/records/journal/settings';
import { SafetyCopyOffer } from '../screens/backup/SafetyCopyOffer';
import { HomeScreenOffer } from '../screens/install/HomeScreenOffer';
import { AgeGateScreen } from '../screens/launch/AgeGateScreen';
import { FileQuestion } from '../screens/launch/FileQuestion';
import { LoadingScreen } from '../screens/launch/LoadingScreen';
import { StorageNotices } from '../screens/launch/StorageNotices';
import { loadScreens } from './later';
import { FORMS } from './routes';
import { screensNamed, stackOf } from './stack';
import { Tabs } from './Tabs';
import { useBrowserHistory } from './useBrowserHistory';
import { useOpenedFiles } from './useOpenedFiles';

/** @typedef {import('@react-navigation/native').NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>} NavigationRef */

// Already on for phones. In a browser it takes hidden tabs out of the keyboard's reach.
if (!screensEnabled()) enableScreens();

// Forms cover the tabs, so no tap on a tab can leave one half done.
const MainStack = stackOf('Tabs', { Tabs, ...screensNamed(FORMS) });

const DOCUMENT_TITLE = { enabled: false };

/**
 * Waits for the journal, then shows the age gate or the app.
 * @param {{journal: import('../redux/store').OpenJournal}} props
 */
export function Root({ journal }) {
  const { ground } = useColors();
  const dark = useIsDark();
  const { top, left, right } = useSafeAreaInsets();
  const loaded = useAppSelector((state) => selectStorage(state).phase === 'ready');
  const adult = useAppSelector((state) => selectSettings(state).ageConfirmed);
  const navigation = useNavigationContainerRef();
  const syncHistory = useBrowserHistory(navigation);
  const openWaitingFile = useOpenedFiles(navigation);
  useEffect(() => keepSafetyCopy(journal.store), [journal.store]);
  useEffect(() => {
    if (!loaded) return;
    // A failure shows when a screen needs them.
    loadScreens()
      .then(() => readLabelsAhead(journal.store.getState()))
      .catch(() => {});
  }, [journal.store, loaded]);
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
      {loaded && <StorageNotices onRetrySave={journal.saveNow} onWriteBack={journal.writeBack} />}
      <ErrorBoundary>
        {!loaded ? (
          <LoadingScreen onRetry={journal.retryLoad} onUseHere={journal.takeOver} />
        ) : adult ? (
          <HomeScreenOffer>
            <NavigationContainer
              theme={theme}
              documentTitle={DOCUMENT_TITLE}
              ref={navigation}
              onStateChange={syncHistory}
              onReady={() => {
                syncHistory();
                openWaitingFile();
              }}
            >
              <MainStack />
            </NavigationContainer>
          </HomeScreenOffer>
        ) : (
          <SafetyCopyOffer>
            <AgeGateScreen />
          </SafetyCopyOffer>
        )}
      </ErrorBoundary>
      <FileQuestion />
    </View>
  );
}
