import { Stack } from '../layout';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';

/** @import { ReactNode } from 'react' */

/** @typedef {{label: string, hint?: string, error?: string}} FieldFrameProps */

/**
 * A field's label above it, and its error or hint below.
 * @param {FieldFrameProps & {children: ReactNode}} props
 */
export function FieldFrame({ label, hint, error, children }) {
  return (
    <Stack gap="xs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="label" tone="bad" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/**
 * The style of the box in which a value is entered.
 * @param {string} [error]
 */
export function useFieldBox(error) {
  const { surface, outline, bad } = useColors();
  return { ...box, backgroundColor: surface, borderColor: error ? bad : outline };
}

const box = {
  minHeight: 50,
  paddingHorizontal: space.md,
  borderRadius: radius.field,
  borderWidth: 1,
};
