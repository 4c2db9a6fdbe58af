import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Columns, Row, Stack } from '../../../components/layout';
import { noteProblem } from '../../../redux/common/input/fields';
import { capitalize } from '../../../redux/common/text';
import { selectChipGroups } from '../../../redux/features/vocabulary/chips';
import { useAppSelector } from '../../../redux/hooks';
import {
  completePhrase,
  completions,
  hasPhrase,
  phrasesOf,
  togglePhrase,
} from '../../../redux/whisky/terms/phrases';

/** @typedef {{onPick: (term: string) => void, instant?: boolean}} Picking */

// Memoized, so that a keystroke in the note does not render fifty chips.
const TermChip = memo(
  /** @param {Picking & {term: string, picked: boolean}} props */
  function TermChip({ term, picked, onPick, instant }) {
    return (
      <Chip
        role="checkbox"
        label={term}
        selected={picked}
        instant={instant}
        onPress={() => onPick(term)}
      />
    );
  },
);

/**
 * A group of terms, with those lit that the note has.
 * @param {Picking & {title: string, terms: string[], phrases: string[], children?: import('react').ReactNode}} props
 */
function TermChips({ title, terms, phrases, children, ...picking }) {
  return (
    <FieldFrame label={title}>
      <Row wrap role="group" aria-label={title}>
        {terms.map((term) => (
          <TermChip key={term} term={term} picked={hasPhrase(phrases, term)} {...picking} />
        ))}
        {children}
      </Row>
    </FieldFrame>
  );
}

/** @param {Pick<import('./steps').StepProps, 'form' | 'spirit'> & {sense: import('../../../redux/whisky/terms/descriptors').Sense}} props */
export function SenseStep({ sense, spirit, form: { values, change, textProps } }) {
  const groups = useAppSelector((state) => selectChipGroups(state, sense, spirit));
  // Only a word that is being typed narrows the chips, not one that a chip has just written.
  const [typing, setTyping] = useState(false);
  const note = values[sense];
  const phrases = phrasesOf(note);
  const field = textProps(sense);
  const matching =
    typing &&
    completions(
      note,
      groups.flatMap(({ terms }) => terms),
    );

  const toggle = useCallback(
    (/** @type {string} */ term) => {
      setTyping(false);
      change((form) => ({ [sense]: togglePhrase(form[sense], term) }));
    },
    [change, sense],
  );
  const chips = groups.map((group) => (
    <TermChips key={group.title} {...group} phrases={phrases} onPick={toggle} />
  ));
  const half = Math.floor(chips.length / 2);
  return (
    <>
      <Field
        label={capitalize(sense)}
        placeholder="Type, or tap the words below"
        multiline
        {...field}
        error={field.error ?? noteProblem(note, `The ${sense} note`)}
        onChangeText={(text) => {
          setTyping(true);
          field.onChangeText(text);
        }}
      />
      {matching && (
        <TermChips
          title="Tap to complete"
          terms={matching.terms}
          phrases={phrases}
          instant={false}
          onPick={(term) => {
            setTyping(false);
            change({ [sense]: completePhrase(note, matching.from, term) });
          }}
        >
          <Button label="All words" variant="quiet" onPress={() => setTyping(false)} />
        </TermChips>
      )}
      {/* Hidden, not removed: mounting every chip again would slow the typing. */}
      <View style={matching && styles.hidden}>
        <Columns>
          <Stack gap="lg">{chips.slice(0, half)}</Stack>
          <Stack gap="lg">{chips.slice(half)}</Stack>
        </Columns>
      </View>
    </>
  );
}

// Not inline: public/index.html lets whatever is hidden inline keep its room.

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
