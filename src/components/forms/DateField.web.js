import { type, useColors } from '../theme';
import { FieldFrame, useFieldBox } from './FieldFrame';

/** @param {import('./DateField').DateFieldProps} props */
export function DateField({ value, onChange, ...frame }) {
  const { paddingHorizontal, ...box } = useFieldBox(frame.error);
  const { fontFamily, fontSize } = type.body;
  const color = useColors().ink;
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...box,
          paddingInline: paddingHorizontal,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          fontFamily,
          fontSize,
          color,
        }}
      />
    </FieldFrame>
  );
}
