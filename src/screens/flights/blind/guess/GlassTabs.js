import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { radius, usePaint } from '../../../../components/theme';
import { Touchable } from '../../../../components/Touchable';
import { countAnswered, QUESTIONS } from '../../../../redux/records/round/questions';

/** @import { Answers } from '../../../../redux/records/round/questions' */

/**
 * @param {{letter: string, answers: Answers, glass: number, selected: boolean,
 *   onChange: (glass: number) => void}} props
 */
function GlassTab({ letter, answers, glass, selected, onChange }) {
  const { fill } = usePaint();
  const made = selected ? fill.onAccent : fill.accent;
  return (
    <Touchable
      instant
      role="tab"
      aria-label={`Glass ${letter}, ${countAnswered(answers)} of ${QUESTIONS.length} guessed`}
      aria-selected={selected}
      onPress={() => onChange(glass)}
      style={[styles.tab, selected ? fill.accent : fill.surface]}
    >
      <Text variant="heading" tone={selected ? 'onAccent' : 'ink'}>
        {letter}
      </Text>
      <View style={styles.dots}>
        {QUESTIONS.map(({ field }) => (
          <View
            key={field}
            style={answers[field] ? [styles.dot, made] : [styles.blank, fill.outline]}
          />
        ))}
      </View>
    </Touchable>
  );
}

/**
 * The round's glasses under the thumb, each with a dot for every guess made.
 * @param {{letters: string[], answers: Answers[],
 *   glass: number, onChange: (glass: number) => void}} props
 */
export function GlassTabs({ letters, answers, glass, onChange }) {
  return (
    <Row gap="xs" role="tablist" aria-label="Glasses" style={styles.tabs}>
      {letters.map((letter, at) => (
        <GlassTab
          key={letter}
          letter={letter}
          answers={answers[at]}
          glass={at}
          selected={at === glass}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { width: '100%' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 7, borderRadius: radius.field },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  blank: { width: 2, height: 2, marginHorizontal: 1.5, borderRadius: radius.round },
});
