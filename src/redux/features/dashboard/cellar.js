import { compareText } from '../../common/text.js';
import { isLow } from '../../records/kinds/bottleLevel.js';
import { regionKey } from '../../whisky/regions.js';
import { isSpare, twinFinder } from '../../whisky/twins.js';
import { byRegion, byStrength } from './groups.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */

const LONG_OPEN_YEARS = 2;

/**
 * More than two years. Days compare as text, so 29 February needs no case of its own.
 * @type {(bottle: Bottle, today: Day) => boolean}
 */
const isLongOpen = ({ openedAt }, today) =>
  openedAt !== null && openedAt < `${Number(today.slice(0, 4)) - LONG_OPEN_YEARS}${today.slice(4)}`;

/** @param {Bottle} bottle */
const isKept = ({ keepSealed, status }) => keepSealed && status === 'sealed';

/**
 * The bottles behind each figure about the cellar.
 * @param {Bottle[]} bottles
 * @param {{has(id: string): boolean}} tasted
 * @param {number} lowLevelPct
 * @param {Day} today
 */
export function cellarFigures(bottles, tasted, lowLevelPct, today) {
  const cellar = bottles.filter(({ owned }) => owned);
  const inStock = cellar.filter(({ status }) => status !== 'empty');
  const open = inStock.filter(({ status }) => status === 'open');
  const low = open.filter((bottle) => isLow(bottle, lowLevelPct));
  const longOpen = open.filter((bottle) => isLongOpen(bottle, today));
  const noRegion = inStock.filter(({ region }) => !regionKey(region));
  const twinsOf = twinFinder(bottles);
  /** @param {Bottle} bottle */
  const hasSpare = (bottle) => twinsOf(bottle).some(isSpare);
  /** @param {Bottle} bottle */
  const isTasted = (bottle) =>
    tasted.has(bottle.id) || twinsOf(bottle).some(({ id }) => tasted.has(id));

  return {
    open,
    sealed: inStock.filter(({ status }) => status === 'sealed'),
    regions: byRegion(inStock).sort(
      (a, b) => b.bottles.length - a.bottles.length || compareText(a.label, b.label),
    ),
    noRegion,
    strengths: byStrength(inStock),
    longOpen,
    low,
    empty: cellar.filter(({ status }) => status === 'empty'),
    toFinish: [...new Set([...low, ...longOpen])].sort((a, b) => a.levelPct - b.levelPct),
    neverTasted: inStock.filter((bottle) => !isKept(bottle) && !isTasted(bottle)),
    toReplace: low.filter((bottle) => bottle.favorite && !hasSpare(bottle)),
  };
}

/** @typedef {ReturnType<typeof cellarFigures>} CellarFigures */
