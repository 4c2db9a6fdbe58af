import { capitalize, fold, listWords } from '../../common/text.js';
import { shownLevel } from '../../records/kinds/bottleLevel.js';
import { readCask } from '../../whisky/casks.js';
import { FEWEST_POURS } from '../../whisky/flights.js';
import { PEAT_NAMES } from '../../whisky/label.js';
import { formatStrengthStep } from '../../whisky/strengthWords.js';
import { isGone, isGuest, isSealed, nameOf, namesOf, strengthOf } from './pour.js';
import { isBold } from './themes.js';

/** @import { ThemeId } from '../../whisky/flights.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */
/** @import { Pour, Serving } from './pour.js' */

/** @param {Pour} pour */
const wantsWater = ({ abv }) => abv > 55;

/** @type {Record<ThemeId, (pour: Pour, before: Pour | undefined, unit: StrengthUnit) => string>} */
const REASONS = {
  regionContrast: ({ region }) => (region ? '' : 'No region recorded'),
  caskContrast({ caskType }) {
    const { families } = readCask(caskType);
    if (!families.length) return caskType ?? 'No cask recorded';
    return `Shows ${listWords(families)} ${families.length > 1 ? 'casks together' : 'casks'}`;
  },
  peatLadder: ({ peatLevel }) =>
    peatLevel === null
      ? 'No peat level recorded'
      : `${capitalize(PEAT_NAMES[peatLevel])}: peat ${peatLevel} of 4`,
  proofLadder(pour, before, unit) {
    if (!before) return 'Sets the baseline';
    const step = (strengthOf(pour) - strengthOf(before)) / 100;
    if (step === 0) return 'As strong as the pour before';
    return `${formatStrengthStep(Math.abs(step), unit)} ${step > 0 ? 'stronger' : 'weaker'}`;
  },
  openBottleRescue: (pour) =>
    isGuest(pour)
      ? 'Not yours to rescue'
      : {
          sealed: 'Sealed, so in no need of rescue',
          open: `Down to ${shownLevel(pour.levelPct)}%`,
          empty: 'Finished',
        }[pour.status],
  gentleIntro: (pour) =>
    pour.peatLevel === null
      ? 'No peat level recorded'
      : `${isBold(pour) ? 'Bold' : 'Easy'}, ${PEAT_NAMES[pour.peatLevel]}`,
};

/**
 * What each pour brings to the theme, where its card does not say so already.
 * @param {Pour[]} pours
 * @param {ThemeId | null} theme
 * @param {StrengthUnit} [unit]
 */
export const reasonsFor = (pours, theme, unit = 'abv') =>
  pours.map((pour, index) => (theme ? REASONS[theme](pour, pours[index - 1], unit) : ''));

/** @type {Record<ThemeId, (first: Pour, last: Pour, pours: Pour[]) => string>} */
const THEME_NOTES = {
  regionContrast: (first, last) =>
    `Nose them all before you sip, then set ${nameOf(first)} beside ${nameOf(last)}.`,
  caskContrast(_first, _last, pours) {
    const families = pours.flatMap(({ caskType }) => readCask(caskType).families);
    const shared = new Set(families.filter((family, index) => families.indexOf(family) < index));
    if (shared.size) {
      return `More than one pour has seen ${listWords([...shared])}, so look for what the other wood adds.`;
    }
    const unknown = pours.filter(({ caskType }) => !readCask(caskType).families.length);
    return unknown.length
      ? `No cask family is known for ${listWords(namesOf(unknown))}, so let your nose judge the wood.`
      : 'No cask family appears twice, so each glass shows its own wood.';
  },
  peatLadder: (first, last) =>
    `Go back to ${nameOf(first)} after ${nameOf(last)} to see how much the smoke has hidden.`,
  proofLadder: () => 'Watch the texture as much as the heat.',
  openBottleRescue(_first, _last, pours) {
    const own = pours.filter((pour) => !isGuest(pour));
    if (!own.length) return 'Every bottle here is a guest’s, so none of yours is rescued.';
    const lowest = own.reduce((a, b) => (b.levelPct < a.levelPct ? b : a));
    return `${nameOf(lowest)} has the most air in the bottle. Compare it with your earlier notes.`;
  },
  gentleIntro: (first) =>
    `Start guests on a small sip of ${nameOf(first)}, to let the palate settle.`,
};

/**
 * Advice on this very lineup.
 * @param {Pour[]} pours
 * @param {ThemeId | null} theme
 */
export function notesFor(pours, theme) {
  if (pours.length < FEWEST_POURS) return [];
  const notes = theme ? [THEME_NOTES[theme](pours[0], pours[pours.length - 1], pours)] : [];
  pours.slice(1).forEach((pour, index) => {
    const before = pours[index];
    if (pour.peatLevel !== null && Number(before.peatLevel) - pour.peatLevel >= 2) {
      notes.push(
        `The smoke of ${nameOf(before)} will linger. Take a break before ${nameOf(pour)}.`,
      );
    } else if (before.abv - pour.abv >= 8) {
      notes.push(`${nameOf(pour)} may seem thin after ${nameOf(before)}. Sip water between them.`);
    }
  });
  const strong = pours.filter(wantsWater);
  if (strong.length) notes.push(`Try ${listWords(namesOf(strong))} neat, then with water.`);
  const distilleries = new Set(pours.map(({ distillery }) => fold(distillery)));
  if (distilleries.size === 1 && pours[0].distillery) {
    notes.push(`Every pour is from ${pours[0].distillery}, so the house style stays constant.`);
  }
  if (pours.length >= 5) notes.push(`With ${pours.length} glasses, half pours are plenty.`);
  return notes;
}

/** @type {Record<ThemeId, string>} */
const THEME_TASKS = {
  regionContrast: 'Label each glass with its region',
  caskContrast: 'Find a white sheet to compare the colors',
  peatLadder: 'Cover the smoky glasses until their turn',
  proofLadder: 'Label each glass with its strength',
  openBottleRescue: 'Find small bottles for what is left',
  gentleIntro: 'Put out plain crackers',
};

/** @type {(pours: number, people: number) => {id: string, text: string}[]} */
const glassTasks = (pours, people) =>
  people > 1
    ? [
        {
          id: `glasses:${pours * people}`,
          text: `Set out ${pours * people} glasses: ${pours} each for ${people} people`,
        },
        { id: 'measure', text: 'Lay out a measure, so that the bottles go round' },
      ]
    : [{ id: `glasses:${pours}`, text: `Set out ${pours} glasses per person` }];

/**
 * What to prepare. A task has an id because its text changes with the lineup, and its tick must not.
 * @param {Pour[]} pours
 * @param {ThemeId | null} [theme]
 * @param {Serving} [serving]
 * @returns {{id: string, text: string}[]}
 */
export function tasksFor(pours, theme, { people = 1 } = {}) {
  if (pours.length < FEWEST_POURS) return [];
  const needsPipette = pours.some(wantsWater);
  return [
    ...glassTasks(pours.length, people),
    { id: 'water', text: 'Fill a jug with still water' },
    ...(needsPipette ? [{ id: 'pipette', text: 'Lay out a water pipette' }] : []),
    ...(theme ? [{ id: theme, text: THEME_TASKS[theme] }] : []),
    ...pours
      .filter((pour) => isSealed(pour) && !isGone(pour))
      .map((pour) => ({ id: `open:${pour.id}`, text: `Open ${nameOf(pour)}` })),
  ];
}
