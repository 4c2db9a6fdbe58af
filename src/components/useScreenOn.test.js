import { useNavigation } from '@react-navigation/native';
import { AppState } from 'react-native';
import { settle, tap } from '../../test/app';
import { display } from '../../test/native/expo-keep-awake';
import { showPart } from '../../test/parts';
import { Button } from './Button';
import { useScreenOn } from './useScreenOn';

function Evening({ wanted }) {
  const navigation = useNavigation();
  useScreenOn(wanted);
  return <Button label="Cover" onPress={() => navigation.push('Behind')} />;
}

test('keeps the display on only while it is wanted, and its screen is in front', async () => {
  const show = await showPart(<Evening wanted={false} />);
  expect(display.staysOn()).toBe(false);
  await show(<Evening wanted />);
  expect(display.staysOn()).toBe(true);
  await tap('Cover');
  expect(display.staysOn()).toBe(false);
});

test('takes the lock again when the app comes back', async () => {
  const listeners = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove() {} };
  });
  await showPart(<Evening />);
  display.sleep();
  listeners.forEach((listener) => listener('active'));
  await settle();
  expect(display.staysOn()).toBe(true);
});
