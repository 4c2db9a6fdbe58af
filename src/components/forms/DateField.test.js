import { isOffered, tap, TODAY } from '../../../test/app';
import { showPart } from '../../../test/parts';
import { DateField } from './DateField';

test('on iOS an empty date can be set to today, and a look at the calendar sets nothing', async () => {
  const onChange = jest.fn();
  const show = await showPart(<DateField label="Opened" value="" onChange={onChange} />);
  await tap('Opened');
  expect(onChange).not.toHaveBeenCalled();
  await tap('Today');
  expect(onChange).toHaveBeenCalledWith(TODAY);
  await show(<DateField label="Opened" value={TODAY} onChange={onChange} />);
  expect(isOffered('Today')).toBe(false);
});
