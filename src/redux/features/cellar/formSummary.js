import { formatDay, isDay } from '../../common/dates.js';
import { capitalize, plural, shortened } from '../../common/text.js';
import { formatVolume } from '../../common/volume.js';
import { readAge, readLevel } from '../../whisky/fields.js';
import { PEAT_NAMES } from '../../whisky/label.js';
import { canBePeated } from '../../whisky/spirits.js';
import { readSize } from './form.js';
import { openingDayOf, statusOf } from './stockForm.js';

/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { BottleForm } from './form.js' */
/** @import { Suggestion } from './nameSuggestion.js' */

const NOTE_EXCERPT = 40;

/**
 * Whether a field stands under More details.
 * @param {keyof BottleForm} name
 */
export const isFolded = (name) => !['name', 'abv', 'price', 'caskType', 'photoName'].includes(name);

/**
 * What a name can tell, in words. A rum is unpeated without saying.
 * @param {Suggestion} values
 * @param {Suggestion['spiritType']} spiritType The form's.
 */
export function labelInWords(values, spiritType = 'whisky') {
  const { peatLevel = null } = values;
  const years = readAge(values.ageYears ?? '').value;
  return [
    values.spiritType && capitalize(values.spiritType),
    values.style?.trim(),
    values.distillery?.trim(),
    values.region?.trim(),
    typeof years === 'number' && plural(years, 'year'),
    peatLevel !== null && (peatLevel > 0 || canBePeated(spiritType)) && PEAT_NAMES[peatLevel],
  ];
}

/** @type {(form: BottleForm, original: Bottle, unit: VolumeUnit) => (string | false | null)[]} */
function stockInWords(form, original, unit) {
  const ml = readSize(form.volume, original, unit).value;
  const level = readLevel(form.levelPct).value;
  const [status, opened] = [statusOf(form), openingDayOf(form)];
  return [
    form.sample && 'sample',
    typeof ml === 'number' && formatVolume(ml, unit),
    status === 'sealed' && form.keepSealed ? 'kept sealed' : status,
    status === 'open' && typeof level === 'number' && `${level}% left`,
    isDay(form.boughtOn) && `bought ${formatDay(form.boughtOn)}`,
    isDay(opened) && `opened ${formatDay(opened)}`,
    form.location.trim(),
    form.cameFrom.trim() && `from ${form.cameFrom.trim()}`,
  ];
}

/**
 * All that Save would store from the folded fields, so that nothing is stored unseen.
 * @param {BottleForm} form
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 */
export const detailsInWords = (form, original, unit) => [
  ...labelInWords(form, form.spiritType),
  ...[form.bottler, form.vintage, form.batch].map((text) => text.trim()),
  ...(original.owned ? stockInWords(form, original, unit) : []),
  form.favorite && 'favorite',
  form.notes.trim() && `“${shortened(form.notes.trim(), NOTE_EXCERPT).replace(/\s+/g, ' ')}”`,
];
