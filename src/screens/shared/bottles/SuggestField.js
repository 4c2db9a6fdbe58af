import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { Stack } from '../../../components/layout';
import { space } from '../../../components/theme';
import { valuesInUse } from '../../../redux/features/cellar/search';
import { suggest } from '../../../redux/features/cellar/suggestions';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottles } from '../../../redux/records/selectors/bottles';

/** @typedef {Parameters<typeof suggest>} SuggestParams */

/**
 * Free text, with completions from the cellar and from common values.
 * @param {Parameters<typeof Field>[0] & {source: SuggestParams[0], bottle?: SuggestParams[3],
 *   value: string, onChangeText: (text: string) => void}} props With a `bottle`, they suit its spirit.
 */
export function SuggestField({ source, bottle, ...field }) {
  const bottles = useAppSelector(selectBottles);
  const spirit = bottle?.spiritType;
  const inUse = useMemo(
    () =>
      valuesInUse(spirit ? bottles.filter((one) => one.spiritType === spirit) : bottles, source),
    [bottles, source, spirit],
  );
  const offered = suggest(source, inUse, field.value, bottle);
  return (
    <Stack gap="sm">
      <Field {...field} />
      {offered.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: space.sm }}
        >
          {offered.map((text) => (
            <Chip
              key={text}
              label={text}
              name={`Use ${text}`}
              onPress={() => field.onChangeText(text)}
            />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}
