import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { control, input, shows, tap, type } from '../../../test/app';
import { showPart } from '../../../test/parts';
import { Field, SearchField } from './Field';
import { Stars } from './Stars';
import { Stepper } from './Stepper';

function Holding({ Part, start, ...props }) {
  const [value, setValue] = useState(start);
  return <Part label="It" value={value} onChange={setValue} onChangeText={setValue} {...props} />;
}

test.each([
  ['one line', Field, {}, 120],
  ['a note', Field, { multiline: true }, 20000],
  ['a field with a limit of its own', Field, { limit: 500 }, 500],
  ['a search', SearchField, {}, 120],
])('%s refuses more than twice its limit, and keeps its text', async (_, Part, props, limit) => {
  await showPart(<Holding Part={Part} start="kept" {...props} />);
  // Also what is left of a paste once the platform has cut it.
  for (const length of [2 * limit + 1, input('It').props.maxLength - 20]) {
    await type('It', 'x'.repeat(length));
    expect(input('It')).toHaveDisplayValue('kept');
    expect(shows(`The limit is ${limit.toLocaleString('en-US')} characters`)).toBe(true);
  }
  await type('It', 'x'.repeat(2 * limit));
  expect(input('It').props.value).toHaveLength(2 * limit);
  expect(shows('too long')).toBe(false);
});

test('a stored text beyond the limit is not cut, and can be shortened', async () => {
  await showPart(<Holding Part={Field} start={'x'.repeat(1000)} />);
  expect(input('It').props.maxLength).toBeGreaterThan(1000);
  await type('It', 'x'.repeat(999));
  expect(input('It').props.value).toHaveLength(999);
});

test('a stepper neither drifts nor passes its ends', async () => {
  await showPart(<Holding Part={Stepper} start={0.2} min={0} max={0.35} step={0.1} />);
  await tap('Increase It');
  expect(screen.getByText('0.3')).toBeOnTheScreen();
  await tap('Increase It');
  expect(screen.getByText('0.35')).toBeOnTheScreen();
  expect(control('Increase It')).toBeDisabled();
});

test('stars are radio buttons, and a picture with a name when only shown', async () => {
  const replace = await showPart(<Holding Part={Stars} start={null} />);
  await tap('It 4 of 5', 'radio');
  expect(screen.getAllByRole('radio', { checked: true })).toEqual([control('It 4', 'radio')]);
  await replace(<Stars label="Match" value={3} />);
  expect(screen.getByRole('img')).toHaveAccessibleName('Match 3 of 5');
});
