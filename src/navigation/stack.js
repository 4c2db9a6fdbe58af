import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/frames/ErrorBoundary';
import { CellarScreen } from '../screens/cellar/list/CellarScreen';
import { later } from './later';

/** @import { ComponentType } from 'react' */
/** @import { Routes } from './routes' */

const Stack = createNativeStackNavigator();

const BottleDetail = later('BottleDetail');

/** @param {import('./routes').ScreenProps<'Cellar'>} props */
const Cellar = (props) => <CellarScreen {...props} Detail={BottleDetail} />;

/** @param {import('./routes').ScreenName[]} names */
export const screensNamed = (names) =>
  Object.fromEntries(names.map((name) => [name, name === 'Cellar' ? Cellar : later(name)]));

/**
 * A stack of the given screens. A screen that throws gets a way back.
 * @param {keyof Routes} first
 * @param {Record<string, ComponentType<any>>} screens
 */
export const stackOf = (first, screens) =>
  function ScreenStack() {
    return (
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ErrorBoundary>
        )}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
