import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button } from '../Button';
import { CalendarIcon } from '../icons';
import { Row } from '../layout';
import { Text } from '../Text';
import { useColors } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldBox } from './FieldFrame';

/** @import { FieldFrameProps } from './FieldFrame' */

/**
 * The value is a local day, `YYYY-MM-DD`, or empty.
 * @typedef {FieldFrameProps & {value: string, onChange: (day: string) => void}} DateFieldProps
 */

/** @param {DateFieldProps} props */
export function DateField({ value, onChange, ...frame }) {
  const colors = useColors();
  const box = useFieldBox(frame.error);
  const [open, setOpen] = useState(false);
  const date = value ? parseISO(`${value}T12:00`) : new Date();
  const shown = value ? format(date, 'd MMMM yyyy') : 'Not set';

  /** @type {(event: unknown, picked: Date) => void} */
  const onValueChange = (_, picked) => onChange(format(picked, 'yyyy-MM-dd'));

  function show() {
    Keyboard.dismiss();
    // Android's picker is a dialog, which as a component would open again on every render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ value: date, onValueChange });
    else setOpen(!open);
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        aria-expanded={open}
        onPress={show}
        style={[box, { justifyContent: 'center' }]}
      >
        <Row spread>
          <Text tone={value ? 'ink' : 'muted'}>{shown}</Text>
          <CalendarIcon size={20} color={colors.muted} />
        </Row>
      </Touchable>
      {open && (
        <DateTimePicker
          testID="date-picker"
          value={date}
          display="inline"
          accentColor={colors.accent}
          onValueChange={onValueChange}
        />
      )}
      {/* An empty field's picker starts on today, and reports no tap on the day that it is on. */}
      {open && !value && (
        <Button label="Today" variant="secondary" onPress={() => onValueChange(null, new Date())} />
      )}
    </FieldFrame>
  );
}
