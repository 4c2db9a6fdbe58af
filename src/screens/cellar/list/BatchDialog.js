import { useState } from 'react';
import { Dialog } from '../../../components/overlays/Dialog';
import { lineProblem } from '../../../redux/common/input/fields';
import { capitalize } from '../../../redux/common/text';
import { countInWords } from '../../../redux/features/cellar/labels';
import { SPIRIT_TYPES, STATUSES } from '../../../redux/whisky/label';
import { SuggestField } from '../../shared/bottles/SuggestField';

/** @import { BatchField } from '../../../redux/features/cellar/batch' */
/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/** @param {readonly string[]} values */
const named = (values) => Object.fromEntries(values.map((value) => [capitalize(value), value]));

/**
 * A field with no `options` is typed.
 * @type {Record<BatchField, {title: string, options?: Record<string, unknown>, note?: string}>}
 */
export const BATCH_FIELDS = {
  location: { title: 'Location' },
  status: {
    title: 'Status',
    options: named(STATUSES),
    note: 'A bottle that you make sealed or open starts full, unless it already has that status.',
  },
  region: { title: 'Region' },
  caskType: { title: 'Cask' },
  spiritType: { title: 'Spirit', options: named(SPIRIT_TYPES) },
  favorite: { title: 'Favorite', options: { Favorite: true, 'Not a favorite': false } },
  keepSealed: {
    title: 'Keep sealed',
    options: { 'Keep sealed': true, 'May be opened': false },
    note: 'Only those that are still sealed change.',
  },
};

/**
 * Asks for the one value that many bottles will get.
 * @param {{field: BatchField, bottles: Bottle[], onChoose: (value: unknown) => void, onClose: () => void}} props
 */
export function BatchDialog({ field, bottles, onChoose, onClose }) {
  const { title, options, note = '' } = BATCH_FIELDS[field];
  const [text, setText] = useState('');
  const error = lineProblem(text, title);
  const dialog = { title, message: `For ${countInWords(bottles)}. ${note}`.trim(), onClose };

  if (options) {
    const actions = Object.entries(options).map(([label, value]) => ({
      label,
      variant: /** @type {const} */ ('secondary'),
      onPress: () => onChoose(value),
    }));
    return <Dialog {...dialog} actions={actions} />;
  }
  return (
    <Dialog
      {...dialog}
      actions={[
        {
          label: 'Save',
          disabled: !text.trim(),
          allowed: () => !error,
          onPress: () => onChoose(text.trim()),
        },
        ...(bottles.some((bottle) => bottle[field])
          ? [
              {
                label: `Clear ${title.toLowerCase()}`,
                variant: /** @type {const} */ ('quietDanger'),
                onPress: () => onChoose(null),
              },
            ]
          : []),
      ]}
    >
      <SuggestField
        source={/** @type {'location' | 'region' | 'caskType'} */ (field)}
        label={title}
        value={text}
        onChangeText={setText}
        error={error}
      />
    </Dialog>
  );
}
