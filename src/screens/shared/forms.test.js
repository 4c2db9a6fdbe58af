import { ScrollView, TextInput, View } from 'react-native';
import { object, string } from 'yup';
import { isOffered, pressBack, settle, shows, tap, type } from '../../../test/app';
import { showPart } from '../../../test/parts';
import { Button } from '../../components/Button';
import { Disclosure } from '../../components/Disclosure';
import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { Screen } from '../../components/frames/Screen';
import { useForm } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';

const schema = object({ name: string().required('Name it'), day: string().required('Pick a day') });

function Form() {
  const form = useForm({ name: '', day: '' }, schema);
  return (
    <Screen footer={<Button label="Save" onPress={form.firstProblem} />}>
      <Field label="Name" {...form.textProps('name')} />
      <Disclosure title="More" forceOpen={Boolean(form.problemProps('day').wanted)}>
        <DateField label="Day" {...form.dateProps('day')} />
      </Disclosure>
    </Screen>
  );
}

function Guarded({ onDiscard, onKeep }) {
  const answers = [{ label: 'Keep for later', onPress: onKeep }];
  return useLeaveGuard(true, onDiscard, { title: 'Close this note?', answers }).question;
}

test('Save brings the first refused field into view, each time, and typing does not', async () => {
  const { scrollTo } = ScrollView.prototype;
  View.prototype.measureLayout.mockImplementation((_, done) => done(0, 1000));
  await showPart(<Form />);
  await tap('Save');
  await settle();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  expect(scrollTo).toHaveBeenCalledTimes(1);

  await type('Name', 'Oban');
  expect(scrollTo).toHaveBeenCalledTimes(1);
  for (const times of [2, 3]) {
    await tap('Save');
    await settle();
    expect(scrollTo).toHaveBeenCalledTimes(times);
  }
  expect(shows('Pick a day')).toBe(true);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 904 });
});

test('Back asks, a second Back takes the question away, and another answer discards nothing', async () => {
  const [onDiscard, onKeep] = [jest.fn(), jest.fn()];
  await showPart(<Guarded onDiscard={onDiscard} onKeep={onKeep} />);
  await pressBack();
  expect(shows('Close this note?')).toBe(true);
  await pressBack();
  expect([isOffered('Discard'), shows('The screen behind')]).toEqual([false, false]);

  await pressBack();
  await tap('Keep for later');
  expect([onKeep.mock.calls.length, onDiscard.mock.calls.length]).toEqual([1, 0]);
  expect(shows('The screen behind')).toBe(true);
  expect(await pressBack()).toBe(false);
});
