import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/forms/Chip';
import { Field } from '../../../components/forms/Field';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Columns, Row, Stack } from '../../../components/layout';
import { useToast } from '../../../components/overlays/Toast';
import { noteProblem } from '../../../redux/common/input/fields';
import { capitalize } from '../../../redux/common/text';
import { selectChipGroups } from '../../../redux/features/vocabulary/chips';
import { selectTermsOfText } from '../../../redux/features/vocabulary/usage';
import { useAppSelector } from '../../../redux/hooks';
import { mentionKey } from '../../../redux/whisky/terms/mentions';
import {
  completePhrase,
  completions,
  withoutTerm,
  withTerm,
} from '../../../redux/whisky/terms/phrases';

/** @typedef {(term: string, isPicked: boolean) => void} OnPick */

// Memoized, so that a keystroke in the note does not render fifty chips.
const TermChip = memo(
  /** @param {{term: string, picked: boolean, onPick: OnPick}} props */
  function TermChip({ term, picked, onPick }) {
    return (
      <Chip role="checkbox" label={term} selected={picked} onPress={() => onPick(term, picked)} />
    );
  },
);

/**
 * A group of terms, with those lit that the note has.
 * @param {{title: string, terms: string[], used: Set<string>, onPick: OnPick, children?: import('react').ReactNode}} props
 */
function TermChips({ title, terms, used, onPick, children }) {
  return (
    <FieldFrame label={title}>
      <Row wrap role="group" aria-label={title}>
        {terms.map((term) => (
          <TermChip key={term} term={term} picked={used.has(mentionKey(term))} onPick={onPick} />
        ))}
        {children}
      </Row>
    </FieldFrame>
  );
}

/** @param {Pick<import('./steps').StepProps, 'form' | 'dram'> & {sense: import('../../../redux/whisky/terms/descriptors').Sense}} props */
export function SenseStep({ sense, dram, form: { values, change, textProps } }) {
  const show = useToast();
  const spirit = dram?.spiritType ?? 'whisky';
  const termsOf = useAppSelector(selectTermsOfText);
  const groups = useAppSelector((state) => selectChipGroups(state, sense, spirit));
  // Only a word that is being typed narrows the chips, not one that a chip has just written.
  const [typing, setTyping] = useState(false);
  const note = values[sense];
  const used = new Set([...new Set(termsOf(note))].map(({ term }) => mentionKey(term)));
  const field = textProps(sense);
  const matching =
    typing &&
    completions(
      note,
      groups.flatMap(({ terms }) => terms),
    );

  // Read at the tap, so that the chips need no new handler at every keystroke.
  const latest = useRef(note);
  useEffect(() => void (latest.current = note), [note]);
  const toggle = useCallback(
    /** @type {OnPick} */
    (term, isPicked) => {
      setTyping(false);
      const edit = isPicked ? withoutTerm : withTerm;
      if (isPicked && edit(latest.current, term) === latest.current) {
        show({ text: `“${term}” is among your own words. Edit them to take it out.` });
      } else change((form) => ({ [sense]: edit(form[sense], term) }));
    },
    [change, sense, show],
  );
  const chips = groups.map((group) => (
    <TermChips key={group.title} {...group} used={used} onPick={toggle} />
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
          used={used}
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
