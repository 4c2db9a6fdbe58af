import { Chip } from '../../../components/forms/Chip';
import { DateField } from '../../../components/forms/DateField';
import { Row, Stack } from '../../../components/layout';

/**
 * A day that may be unknown. A phone's picker can't clear a day, and a browser reports a half-typed
 * one as empty, so unknown has a control of its own.
 * @param {import('../../../components/forms/FieldFrame').FieldFrameProps
 *   & {value: string | null, onChange: (day: string | null) => void}} props
 */
export function OptionalDay({ value, ...field }) {
  return (
    <Stack gap="sm">
      <DateField {...field} value={value ?? ''} />
      {value !== null && (
        <Row>
          <Chip
            label="Day not known"
            name={`Day not known: ${field.label}`}
            onPress={() => field.onChange(null)}
          />
        </Row>
      )}
    </Stack>
  );
}
