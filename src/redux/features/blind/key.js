import { unsaidDistillery } from '../../records/round/facts.js';
import { lineupToday } from '../../records/round/round.js';
import { lettersOf } from '../../whisky/flights.js';
import { bottlingKey } from '../../whisky/twins.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Facts } from '../../records/round/facts.js' */
/** @import { Round } from '../../records/round/round.js' */

/**
 * What helps someone else find the right bottle. Only a namesake needs its whole label.
 * @param {Facts} facts
 * @param {Map<string, Bottle>} bottlesById
 */
function hintsFor(facts, bottlesById) {
  const { id, bottler, vintage, abv } = facts;
  const bottle = bottlesById.get(id);
  const hasNamesake = [...bottlesById.values()].some(
    (other) => other.id !== id && bottlingKey(other) === bottlingKey(facts),
  );
  const stock = bottle?.owned && (hasNamesake || bottle.status === 'sealed') && bottle.status;
  return [
    unsaidDistillery(facts),
    ...(hasNamesake ? [bottler, vintage, abv !== null && `${abv}%`] : []),
    stock,
    bottle?.location,
  ].filter(/** @returns {hint is string} */ (hint) => Boolean(hint));
}

/**
 * Which bottle goes into which glass, for the helper's eyes only.
 * @param {Round} round
 * @param {Map<string, Bottle>} bottlesById
 */
export function keyOf(round, bottlesById) {
  const lineup = lineupToday(round, bottlesById);
  return lettersOf(lineup.length).flatMap((letter, glass) => {
    const index = round.key[glass];
    if (index === null) return [];
    const facts = lineup[index];
    return [{ letter, facts, hints: hintsFor(facts, bottlesById) }];
  });
}
