import { byId } from '../../common/collections.js';
import { unsaidDistillery } from '../../records/round/facts.js';
import { lineupToday } from '../../records/round/round.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { lettersOf } from '../../whisky/flights.js';
import { bottlingKey } from '../../whisky/twins.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Round } from '../../records/round/round.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */

/**
 * Which bottle goes into which glass, for the helper's eyes only. Its title and hints let someone
 * else find it among its namesakes.
 * @param {Round} round
 * @param {Map<string, Bottle>} bottlesById
 * @param {StrengthUnit} [unit]
 */
export function keyOf(round, bottlesById, unit) {
  const lineup = lineupToday(round, bottlesById);
  const cellar = [...bottlesById.values()].filter(({ owned }) => owned);
  const atHand = [...byId([...cellar, ...lineup]).values()];
  const nameOf = distinctNames(atHand, unit);

  return lettersOf(lineup.length).flatMap((letter, glass) => {
    const index = round.key[glass];
    if (index === null) return [];
    const facts = lineup[index];
    const bottle = bottlesById.get(facts.id);
    const title = nameOf(facts);
    const hasNamesake = atHand.some(
      (other) => other.id !== facts.id && bottlingKey(other) === bottlingKey(facts),
    );
    const stock = bottle?.owned && (hasNamesake || bottle.status === 'sealed') && bottle.status;
    const hints = [unsaidDistillery({ ...facts, name: title }), stock, bottle?.location].filter(
      /** @returns {hint is string} */ (hint) => Boolean(hint),
    );
    return [{ ...facts, letter, title, hints }];
  });
}

/** @typedef {ReturnType<typeof keyOf>[number]} KeyLine */
