import { today } from '../../common/dates.js';
import { withLevel } from '../../records/kinds/bottleLevel.js';
import { bottlesEdited } from '../../records/kinds/bottles.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */

/** @typedef {'location' | 'status' | 'region' | 'caskType' | 'spiritType' | 'favorite' | 'keepSealed'} BatchField */

/**
 * A status with the level and the opening day that go with it, as in the bottle's form.
 * @type {(bottle: Bottle, status: Bottle['status'], day: string) => Partial<Bottle>}
 */
function withStatus(bottle, status, day) {
  if (status === 'sealed') return { status, levelPct: 100, openedAt: null, keepSealed: false };
  if (status === 'empty') return { ...withLevel(bottle, 0, day), keepSealed: false };
  const openedAt = bottle.status === 'sealed' ? day : bottle.openedAt;
  return { status, levelPct: 100, openedAt, keepSealed: false };
}

/**
 * Gives many bottles one value, as one change. `changed` are those that it makes a difference to.
 * @template {BatchField} F
 * @param {Bottle[]} bottles
 * @param {F} field
 * @param {Bottle[F]} value
 */
export function planBatch(bottles, field, value) {
  const day = today();
  const changed = bottles.filter(
    (bottle) => bottle[field] !== value && (field !== 'keepSealed' || bottle.status === 'sealed'),
  );
  /** @param {Bottle} bottle */
  const fieldsFor = (bottle) =>
    field === 'status'
      ? withStatus(bottle, /** @type {Bottle['status']} */ (value), day)
      : { [field]: value };
  const byId = Object.fromEntries(changed.map((bottle) => [bottle.id, fieldsFor(bottle)]));
  return { changed, action: bottlesEdited(byId) };
}
