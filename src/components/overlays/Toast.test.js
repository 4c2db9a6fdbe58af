import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { pressBack, settle, shows, tap } from '../../../test/app';
import { showPart } from '../../../test/parts';
import { Button } from '../Button';
import { Screen } from '../frames/Screen';
import { useToast } from './Toast';

function Toaster({ onUndo }) {
  const show = useToast();
  const remove = () => show({ text: 'Removed', action: { label: 'Undo', onPress: onUndo } });
  return (
    <Screen footer={<Button label="Save" onPress={() => show({ text: 'Saved it' })} />}>
      <Button label="Remove" onPress={remove} />
    </Screen>
  );
}

test('a toast is announced, outlives its screen and goes by itself', async () => {
  await showPart(<Toaster />);
  await tap('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved it');
  await pressBack();
  expect([shows('The screen behind'), shows('Saved it')]).toEqual([true, true]);
  await settle(4000);
  expect(shows('Saved it')).toBe(false);
});

test('one with an action replaces the last, stays longer and goes when it is used', async () => {
  const onUndo = jest.fn();
  await showPart(<Toaster onUndo={onUndo} />);
  await tap('Save');
  await tap('Remove');
  expect(shows('Saved it')).toBe(false);
  await settle(8000);
  await tap('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(shows('Removed')).toBe(false);
});

test('it clears a footer for as long as that is on screen', async () => {
  await showPart(<Toaster />);
  const bottom = () =>
    StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'status' }).props.style).bottom;
  const usual = bottom();
  const footer = screen
    .UNSAFE_getByType(Screen)
    .findAllByType(View)
    .findLast(({ props }) => props.onLayout);
  fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 130 } } });
  await tap('Save');
  expect(bottom()).toBe(usual + 130);
  await pressBack();
  expect(bottom()).toBe(usual);
});
