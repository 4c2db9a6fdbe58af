import { memo } from 'react';
import { Chip } from '../../../components/forms/Chip';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Row } from '../../../components/layout';
import { hasPhrase } from '../../../redux/vocabulary/phrases';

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
export function TermChips({ title, terms, phrases, children, ...picking }) {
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
