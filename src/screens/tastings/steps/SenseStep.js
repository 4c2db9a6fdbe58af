import { memo, useCallback } from 'react';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Columns, Row, Stack } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { DESCRIPTORS, phrasesOf, toggleDescriptor } from '../../../redux/vocabulary/descriptors';

// Memoized, so that a keystroke in the note does not render fifty chips.
const Descriptor = memo(
  /** @param {{term: string, picked: boolean, onToggle: (term: string) => void}} props */
  function Descriptor({ term, picked, onToggle }) {
    return <Chip role="checkbox" label={term} selected={picked} onPress={() => onToggle(term)} />;
  },
);

/** @param {import('./steps').StepProps & {sense: import('../../../redux/vocabulary/descriptors').Sense}} props */
export function SenseStep({ sense, form: { values, change, textProps } }) {
  const picked = phrasesOf(values[sense]);
  const toggle = useCallback(
    (/** @type {string} */ term) =>
      change((form) => ({ [sense]: toggleDescriptor(form[sense], term) })),
    [change, sense],
  );
  const groups = Object.entries(DESCRIPTORS[sense]).map(([group, terms]) => (
    <FieldFrame key={group} label={group}>
      <Row wrap role="group" aria-label={group}>
        {terms.map((term) => (
          <Descriptor key={term} term={term} picked={picked.has(term)} onToggle={toggle} />
        ))}
      </Row>
    </FieldFrame>
  ));
  const half = Math.floor(groups.length / 2);
  return (
    <>
      <Field
        label={capitalize(sense)}
        placeholder="Type, or tap the words below"
        multiline
        {...textProps(sense)}
      />
      <Columns>
        <Stack gap="lg">{groups.slice(0, half)}</Stack>
        <Stack gap="lg">{groups.slice(half)}</Stack>
      </Columns>
    </>
  );
}
