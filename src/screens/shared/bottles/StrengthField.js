import { Field } from '../../../components/forms/Field';
import { Stack } from '../../../components/layout';
import { readAbv } from '../../../redux/whisky/fields';
import { formatStrength } from '../../../redux/whisky/label';
import { useStrengthUnit } from '../useStrength';
import { Offers } from './Offers';

/**
 * A strength in the user's unit. `readAbv` reads its text, and `abvText` writes it.
 * @param {Omit<Parameters<typeof Field>[0], 'label'> & {which?: string, value: string,
 *   onChangeText: (text: string) => void}} props `which` tells two apart, as "Target" does.
 */
export function StrengthField({ which, ...field }) {
  const unit = useStrengthUnit();
  const { value: abv, offers } = readAbv(field.value, unit);
  const isProof = unit === 'proof' || /proof/i.test(field.value);
  const [alone, after] = unit === 'proof' ? ['Proof', 'proof'] : ['ABV (%)', 'ABV (%)'];
  return (
    <Stack gap="sm">
      <Field
        label={which ? `${which} ${after}` : alone}
        hint={abv && isProof ? formatStrength(abv, 'abv') : undefined}
        inputMode="decimal"
        {...field}
      />
      {field.error ? <Offers offers={offers} onPick={field.onChangeText} /> : null}
    </Stack>
  );
}
