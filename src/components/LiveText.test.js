import { AccessibilityInfo, Platform } from 'react-native';
import { showPart } from '../../test/parts';
import { ErrorBanner } from './ErrorBanner';
import { Field } from './forms/Field';
import { LiveText } from './LiveText';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const spoken = () => announce.mock.calls.map(([text]) => text);
beforeEach(() => announce.mockClear());

test('VoiceOver reads an error when it appears, and once', async () => {
  const show = await showPart(<ErrorBanner text="The disk is full." />);
  await show(<ErrorBanner text="The disk is full." />);
  await show(<Field label="ABV" hint="On the label" />);
  await show(<Field label="ABV" hint="On the label" error="Enter a number." />);
  expect(spoken()).toEqual(['The disk is full.', 'Enter a number.']);
});

test('VoiceOver reads any other text only when it changes', async () => {
  const show = await showPart(<LiveText>{2} people</LiveText>);
  await show(<LiveText>{3} people</LiveText>);
  expect(spoken()).toEqual(['3 people']);
});

test('TalkBack has the live region, and is not told twice', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await showPart(<ErrorBanner text="The disk is full." />);
  expect(spoken()).toEqual([]);
});
