import { useState } from 'react';
import {
  followingName,
  guessesAtStart,
  withAccepted,
  withoutEdited,
} from '../../../redux/features/cellar/guesses';
import { useStrengthUnit } from '../useStrength';

/** @import { LabelValues, Suggestion } from '../../../redux/features/cellar/nameSuggestion' */

/**
 * Wraps a form with a name, so that the values that it filled in itself follow that name. `accept`
 * takes a suggestion.
 * @template {LabelValues} Values
 * @param {ReturnType<typeof import('../useForm').useForm<Values>>} form
 * @param {{isOwnWord?: boolean}} [options] See {@link guessesAtStart}.
 */
export function useGuesses(form, { isOwnWord = false } = {}) {
  const unit = useStrengthUnit();
  const [guesses, setGuesses] = useState(() => guessesAtStart(form.values, isOwnWord, unit));

  /** @param {Partial<Values>} edits */
  function change(edits) {
    const left = withoutEdited(guesses, edits);
    setGuesses(left);
    form.change((current) => ({
      ...followingName({ ...current, ...edits }, left, unit),
      ...edits,
    }));
  }

  return {
    ...form,
    change,

    /** @param {keyof Values & string} name */
    textProps: (name) => ({
      ...form.textProps(name),
      onChangeText: (/** @type {string} */ text) =>
        change(/** @type {Partial<Values>} */ ({ [name]: text })),
    }),

    /** @param {Suggestion} suggestion */
    accept(suggestion) {
      setGuesses(withAccepted(form.values, guesses, suggestion, unit));
      form.change(/** @type {Partial<Values>} */ (suggestion));
    },
  };
}
