import { useState } from 'react';
import { Chip } from './Chip';
import { Dialog } from '../overlays/Dialog';
import { CheckIcon, ChevronDownIcon } from '../icons';
import { useColors } from '../theme';

/**
 * A chip that opens a list of options, for when there are too many to lay out.
 * @template T
 * @param {object} props
 * @param {string} props.label
 * @param {{value: T, title: string}[]} props.options
 * @param {T} props.value
 * @param {(value: T) => void} props.onChange
 */
export function Select({ label, options, value, onChange }) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const title = options.find((option) => option.value === value)?.title;
  // A filter that is switched off shows only its name.
  const active = value !== null;
  return (
    <>
      <Chip
        label={(active && title) || label}
        name={`${label}: ${title}`}
        selected={active}
        after={<ChevronDownIcon size={16} color={active ? colors.onAccent : colors.muted} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={label}
          actions={options.map((option) => ({
            label: option.title,
            kind: option.value === value ? 'primary' : 'secondary',
            icon: option.value === value ? CheckIcon : undefined,
            about: option.value === value ? 'selected' : undefined,
            onPress: () => option.value !== value && onChange(option.value),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
