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

/**
 * Free text, with completions from the cellar and from common values.
 * @param {Parameters<typeof Field>[0] & {source: 'region' | 'caskType', value: string,
 *   onChangeText: (text: string) => void}} props
 */
export function SuggestField({ source, ...field }) {
  const bottles = useAppSelector(selectBottles);
  const inUse = useMemo(() => valuesInUse(bottles, source), [bottles, source]);
  return (
    <Stack gap="sm">
      <Field {...field} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: space.sm }}
      >
        {suggest(source, inUse, field.value).map((text) => (
          <Chip
            key={text}
            label={text}
            name={`Use ${text}`}
            onPress={() => field.onChangeText(text)}
          />
        ))}
      </ScrollView>
    </Stack>
  );
}
