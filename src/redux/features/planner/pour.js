import { POUR_ML, round } from '../../common/volume.js';
import { mlLeft } from '../../records/kinds/bottleLevel.js';

/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */

/**
 * What the planner needs of a bottle, and what a saved plan keeps of it.
 * @typedef {Pick<Bottle, 'id' | 'name' | 'distillery' | 'region' | 'caskType' | 'peatLevel'
 *   | 'levelPct' | 'status'> & Partial<Pick<Bottle, 'owned' | 'keepSealed' | 'volumeMl' | 'spiritType'>>
 *   & {abv: number, broughtBy?: string} & PourState} Pour `broughtBy` is who brought a guest's bottle to this evening.
 */

/**
 * @typedef {object} PourState
 * @property {string} [shownName] Its name, with what tells it from a namesake. It is never stored.
 * @property {boolean} [deleted]
 * @property {boolean} [poured] It is in the glass, so what is left in the bottle no longer matters.
 * @property {boolean} [unsaved] A guest's bottle that enters the journal with its flight.
 */

/**
 * Who is served, and the units in which to speak of it. Left out, it is one person.
 * @typedef {{people?: number, pourMl?: number, unit?: VolumeUnit, strengthUnit?: StrengthUnit}} Serving
 */

/** Points off the readiness. */
export const PENALTY = { fail: 15, warn: 5, mayNotPour: 10, short: 10 };

const POURABLE_FROM_PCT = 10;

const USUAL_BOTTLE_ML = 700;

/**
 * A guest's bottle has no level or status.
 * @param {Pick<Pour, 'owned'>} pour
 */
export const isGuest = (pour) => pour.owned === false;

/** @param {Pour} pour */
export const isSealed = (pour) => pour.status === 'sealed' && !isGuest(pour);

/** @param {Pour} pour */
export const isGone = (pour) =>
  pour.deleted === true || (pour.status === 'empty' && !isGuest(pour));

/** @param {Serving} serving */
export const isShared = ({ people = 1 }) => people > 1;

/**
 * What the evening takes from each bottle.
 * @param {Serving} serving
 */
export const mlNeeded = ({ people = 1, pourMl = POUR_ML }) => round(people * pourMl, 4);

/** @param {Pour} pour */
export const mlIn = ({ levelPct, volumeMl = USUAL_BOTTLE_ML }) => mlLeft({ levelPct, volumeMl });

/**
 * The test for a bottle with too little in it: under a tenth for one person, and less than
 * everyone's pours for more.
 * @param {Serving} serving
 * @returns {(pour: Pour) => boolean}
 */
export function runsShortFor(serving) {
  if (!isShared(serving)) return (pour) => pour.levelPct < POURABLE_FROM_PCT;
  const needed = mlNeeded(serving);
  // The quick test comes first, since `mlIn` rounds and that is slow.
  return (pour) =>
    (pour.levelPct * (pour.volumeMl ?? USUAL_BOTTLE_ML)) / 100 < needed && mlIn(pour) < needed;
}

/**
 * @param {Serving} serving
 * @returns {(pour: Pour) => boolean}
 */
export function mayNotPourFor(serving) {
  const runsShort = runsShortFor(serving);
  return (pour) => !pour.poured && (isGone(pour) || (!isGuest(pour) && runsShort(pour)));
}

/**
 * ABV in whole hundredths, so that 62.1 to 64.1 is a step of exactly 200.
 * @param {Pour} pour
 */
export const strengthOf = (pour) => Math.round(pour.abv * 100);

/** @param {Pick<Pour, 'name' | 'shownName'>} pour */
export const nameOf = ({ name, shownName }) => shownName ?? name;

/** @param {Pour[]} pours */
export const namesOf = (pours) => pours.map(nameOf);

/**
 * @param {Pour} pour
 * @returns {Pour}
 */
export function snapshotOf(pour) {
  const { id, name, distillery, region, caskType, abv, peatLevel, levelPct, status } = pour;
  const snapshot = { id, name, distillery, region, caskType, abv, peatLevel, levelPct, status };
  if (!isGuest(pour)) return snapshot;
  return { ...snapshot, owned: false, ...(pour.broughtBy && { broughtBy: pour.broughtBy }) };
}
