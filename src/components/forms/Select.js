import { useState } from 'react';
import { CheckIcon, ChevronDownIcon } from '../icons';
import { Dialog } from '../overlays/Dialog';
import { useColors } from '../theme';
import { Chip } from './Chip';

/**
 * A chip that opens a list of options, for when there are too many to lay out.
 * @template T
 * @param {object} props
 * @param {string} props.label
 * @param {{value: T, title: string}[]} props.options
 * @param {T} props.value
 * @param {(value: T) => void} props.onChange
 * @param {boolean} [props.neutral] Never looks like a filter that is on, as for a sort order.
 * @param {import('../icons').Icon} [props.icon] Stands in for the chevron.
 */
export function Select({
  label,
  options,
  value,
  onChange,
  neutral,
  icon: Glyph = ChevronDownIcon,
}) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const title = options.find((option) => option.value === value)?.title;
  const active = value !== null && !neutral;
  return (
    <>
      <Chip
        // A filter that is switched off shows only its name.
        label={(value !== null && title) || label}
        name={`${label}: ${title}`}
        selected={active}
        after={<Glyph size={16} color={active ? colors.onAccent : colors.muted} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={label}
          actions={options.map((option) => ({
            label: option.title,
            variant: option.value === value ? 'primary' : 'secondary',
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
