import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/frames/ErrorBoundary';

/** @import { ComponentType } from 'react' */
/** @import { Routes } from './routes' */

const Stack = createNativeStackNavigator();

/**
 * A stack of the given screens. A screen that throws gets a way back.
 * @param {keyof Routes} first
 * @param {Record<string, () => ComponentType<any>>} screens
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
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    );
  };
