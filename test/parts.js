// Shows one shared part by itself, on a screen of a real stack.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { ToastProvider } from '../src/components/overlays/Toast';
import { Text } from '../src/components/Text';
import { ThemeProvider } from '../src/components/theme';
import { settle } from './app';

const Stack = createNativeStackNavigator();
const Behind = () => <Text>The screen behind</Text>;
const OPENED = { routes: [{ name: 'Behind' }, { name: 'Part' }] };

/** Resolves to a function that shows another element in its place. */
export async function showPart(element) {
  const around = (part) => (
    <ThemeProvider>
      <ToastProvider>
        <NavigationContainer initialState={OPENED}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Behind" component={Behind} />
            <Stack.Screen name="Part">{() => part}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ToastProvider>
    </ThemeProvider>
  );
  const view = render(around(element));
  await settle();
  return async (next) => {
    view.rerender(around(next));
    await settle();
  };
}
