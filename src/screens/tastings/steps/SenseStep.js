import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { Columns, Stack } from '../../../components/layout';
import { capitalize } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { noteProblem } from '../../../redux/input/fields';
import {
  completePhrase,
  completions,
  phrasesOf,
  togglePhrase,
} from '../../../redux/vocabulary/phrases';
import { selectChipGroups } from '../../../redux/vocabulary/usage';
import { TermChips } from './TermChips';

/** @param {Pick<import('./steps').StepProps, 'form'> & {sense: import('../../../redux/vocabulary/descriptors').Sense}} props */
export function SenseStep({ sense, form: { values, change, textProps } }) {
  const groups = useAppSelector((state) => selectChipGroups(state, sense));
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
          <Button label="All words" kind="quiet" onPress={() => setTyping(false)} />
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
const styles = StyleSheet.create({ hidden: { display: 'none' } });
