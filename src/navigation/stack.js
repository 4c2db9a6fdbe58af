import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/ErrorBoundary';

/** @import { ComponentType } from 'react' */
/** @import { Routes } from './routes' */

const Stack = createNativeStackNavigator();

/**
 * A stack of the given screens, starting at the first. A screen that throws gets a way back.
 * @param {Partial<Record<keyof Routes, ComponentType<any>>>} screens
 */
export const stackOf = (screens) =>
  function ScreenStack() {
    return (
      <Stack.Navigator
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
