import { StyleSheet, View } from 'react-native';
import { WandSparklesIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { radius, space, useColors, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../redux/common/text';
import { labelInWords } from '../../../redux/features/cellar/formSummary';
import { suggestionFor } from '../../../redux/features/cellar/nameSuggestion';
import { readAbv } from '../../../redux/whisky/fields';
import { formatStrength } from '../../../redux/whisky/label';
import { useStrengthUnit } from '../useStrength';

/** @import { LabelValues, Suggestion } from '../../../redux/features/cellar/nameSuggestion' */

/**
 * Offers what a name tells for the fields that are still empty, to accept with one tap.
 * @param {{values: LabelValues, onAccept: (changes: Suggestion) => void}} props
 */
export function NameSuggestion({ values, onAccept }) {
  const { accent } = useColors();
  const { fill } = usePaint();
  const unit = useStrengthUnit();
  const suggestion = values.name.trim() ? suggestionFor(values, unit) : {};
  const abv = readAbv(suggestion.abv ?? '', unit).value;
  const facts = joinFacts(
    ...labelInWords(suggestion, suggestion.spiritType ?? values.spiritType),
    abv ? formatStrength(abv, unit) : null,
  );
  if (!facts) return null;
  return (
    <Touchable onPress={() => onAccept(suggestion)} style={[styles.card, fill.accentSoft]}>
      <WandSparklesIcon size={20} color={accent} />
      <View style={styles.words}>
        <Text variant="strong" tone="accent">
          Use these details
        </Text>
        <Text variant="small">{facts}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
  },
  words: { flex: 1, minWidth: 0 },
});
