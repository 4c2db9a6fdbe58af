import { listWords } from '../../common/text.js';
import { readCask } from '../../whisky/casks.js';
import { PEAT_NAMES } from '../../whisky/label.js';
import { regionKey, regionOf } from '../../whisky/regions.js';
import { formatStrengthStep, inStrengthUnit } from '../../whisky/strengthWords.js';
import { isGuest, isSealed, nameOf, namesOf, strengthOf } from './pour.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { Pour } from './pour.js' */

/** @typedef {{result: 'pass' | 'warn' | 'fail', text: string}} Check */

/**
 * @typedef {object} Theme
 * @property {string} title
 * @property {string} teaches
 * @property {(pour: Pour) => boolean} admits
 * @property {(pour: Pour) => string | number} [distinct] What no two pours may share.
 * @property {(pour: Pour) => unknown} judgedBy All that the check reads of a pour.
 * @property {(a: Pour, b: Pour) => number} order
 * @property {(pours: Pour[], unit: StrengthUnit) => Check} check
 */

/** Two points of ABV, in hundredths. */
export const PROOF_STEP = 200;

/** @type {Theme['order']} Unknown peat goes last, where any smoke does least harm. */
const byPeat = (a, b) => (a.peatLevel ?? PEAT_NAMES.length) - (b.peatLevel ?? PEAT_NAMES.length);

/** @type {Theme['order']} */
const byStrength = (a, b) => a.abv - b.abv || byPeat(a, b);

/** @type {(text: string) => Check} */
const pass = (text) => ({ result: 'pass', text });

/**
 * The rules of a theme in which every pour differs in one respect.
 * @param {string} noun
 * @param {(pour: Pour) => string} keyOf Empty if the bottle does not say.
 * @returns {Omit<Theme, 'title' | 'teaches'>}
 */
const contrast = (noun, keyOf) => ({
  admits: (pour) => keyOf(pour) !== '',
  distinct: keyOf,
  judgedBy: keyOf,
  order: byStrength,
  check(pours) {
    const keys = pours.map(keyOf);
    const shared = keys.find((key, index) => key && keys.indexOf(key) < index);
    if (shared) {
      const alike = pours.filter((_, index) => keys[index] === shared);
      return { result: 'fail', text: `${listWords(namesOf(alike))} share a ${noun}.` };
    }
    const blank = pours.filter((_, index) => !keys[index]);
    return blank.length
      ? { result: 'warn', text: `No ${noun} is recorded for ${listWords(namesOf(blank))}.` }
      : pass(`Every pour has a different ${noun}.`);
  },
});

const differentCasks = contrast('cask type', (pour) => readCask(pour.caskType).key);

/**
 * The first pour that does not climb from the one before, with that one.
 * @param {Pour[]} pours
 * @param {(before: Pour, pour: Pour) => boolean} climbs
 */
function firstStumble(pours, climbs) {
  const at = pours.findIndex((pour, index) => index > 0 && !climbs(pours[index - 1], pour));
  return at < 0 ? undefined : { before: nameOf(pours[at - 1]), name: nameOf(pours[at]) };
}

/** @param {Pour} pour */
export const hasKnownPeat = (pour) => pour.peatLevel !== null;

/** @param {Pour} pour */
export const isBold = ({ abv, peatLevel }) => abv > 46 || (peatLevel !== null && peatLevel > 1);

/** @type {(pours: Pour[], text: string) => Check} */
function passIfPeatIsKnown(pours, text) {
  const unknown = pours.filter((pour) => !hasKnownPeat(pour));
  return unknown.length
    ? { result: 'warn', text: `No peat level is recorded for ${listWords(namesOf(unknown))}.` }
    : pass(text);
}

/** @type {Record<ThemeId, Theme>} */
export const THEMES = {
  regionContrast: {
    title: 'Region Contrast',
    teaches: 'How place shapes a spirit.',
    ...contrast('region', (pour) => regionKey(regionOf(pour.region))),
  },
  caskContrast: {
    title: 'Cask Contrast',
    teaches: 'What each kind of wood brings.',
    ...differentCasks,
    check(pours, unit) {
      const check = differentCasks.check(pours, unit);
      const unnamed = pours.filter((pour) => !readCask(pour.caskType).namesWood);
      return check.result === 'pass' && unnamed.length
        ? { result: 'warn', text: `No wood is named for ${listWords(namesOf(unnamed))}.` }
        : check;
    },
  },
  peatLadder: {
    title: 'Peat Ladder',
    teaches: 'How smoke builds, one rung at a time.',
    admits: hasKnownPeat,
    distinct: (pour) => Number(pour.peatLevel),
    judgedBy: (pour) => pour.peatLevel,
    order: byPeat,
    check(pours) {
      const step = firstStumble(pours.filter(hasKnownPeat), (a, b) => byPeat(a, b) < 0);
      return step
        ? { result: 'fail', text: `${step.name} is no peatier than ${step.before}.` }
        : passIfPeatIsKnown(pours, 'Each pour is peatier than the one before.');
    },
  },
  proofLadder: {
    title: 'Proof Ladder',
    teaches: 'What strength does to flavor and texture.',
    admits: () => true,
    judgedBy: strengthOf,
    order: byStrength,
    check(pours, unit) {
      const least = formatStrengthStep(PROOF_STEP / 100, unit);
      const step = firstStumble(pours, (a, b) => strengthOf(b) - strengthOf(a) >= PROOF_STEP);
      return step
        ? { result: 'warn', text: `${step.name} is not ${least} stronger than ${step.before}.` }
        : pass(`Each pour is at least ${least} stronger.`);
    },
  },
  openBottleRescue: {
    title: 'Open Bottle Rescue',
    teaches: 'What air does to your lowest bottles.',
    admits: (pour) => pour.status === 'open' && !isGuest(pour),
    judgedBy: isSealed,
    order: byStrength,
    check(pours) {
      const sealed = pours.filter(isSealed);
      return sealed.length
        ? { result: 'fail', text: `Still sealed: ${listWords(namesOf(sealed))}.` }
        : pass('No pour needs a new bottle opened.');
    },
  },
  gentleIntro: {
    title: 'Gentle Intro',
    teaches: 'A soft first flight for a newcomer.',
    admits: (pour) => hasKnownPeat(pour) && !isBold(pour),
    judgedBy: (pour) => (isBold(pour) ? 'bold' : hasKnownPeat(pour)),
    order: byStrength,
    check(pours, unit) {
      const most = inStrengthUnit('46%', unit);
      const bold = pours.filter(isBold);
      return bold.length
        ? { result: 'fail', text: `Above ${most} or peat 1: ${listWords(namesOf(bold))}.` }
        : passIfPeatIsKnown(pours, `Nothing is above ${most} or peat 1.`);
    },
  },
};

export const OWN_LINEUP = 'My own lineup';

/** @param {ThemeId | null} theme */
export const titleOf = (theme) => (theme ? THEMES[theme].title : OWN_LINEUP);

/**
 * A lineup without a theme is poured mildest first too.
 * @param {ThemeId | null} theme
 */
export const orderOf = (theme) => (theme ? THEMES[theme].order : byStrength);
