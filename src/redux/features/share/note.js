import { formatDay } from '../../common/dates.js';
import { formatPrice } from '../../common/input/prices.js';
import { capitalize, joinFacts, plural } from '../../common/text.js';
import { TASTING_LIMITS, WHEEL_AXES } from '../../records/kinds/tastings.js';
import { formatStrength } from '../../whisky/label.js';
import { SENSES } from '../../whisky/terms/descriptors.js';
import { describeWater } from '../tastings/form.js';

/** @import { Settings } from '../../records/journal/settings.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */

/**
 * What a note knows that is nobody's business unless the user says so, by the name of its switch.
 * @type {(tasting: Tasting, bottle?: Bottle) => Record<'Place' | 'Price' | 'Location', string | null>}
 */
export const privateFacts = ({ place }, bottle) => ({
  Place: place,
  Price: bottle && bottle.price !== null ? formatPrice(bottle.price, bottle.currency) : null,
  Location: bottle?.location ?? null,
});

/**
 * @param {{tasting: Tasting, bottle?: Bottle, settings: Settings}} note
 * @param {string[]} allowed The {@link privateFacts} that are switched on.
 * @returns {import('./shareable.js').Shareable}
 */
export function noteToShare({ tasting, bottle, settings }, allowed) {
  const { date, rating, wheel, glassware, photoName } = tasting;
  const water = describeWater(tasting, settings.volumeUnit);
  const label = bottle && [
    bottle.bottler,
    bottle.region,
    bottle.ageYears !== null && plural(bottle.ageYears, 'year'),
    bottle.abv !== null && formatStrength(bottle.abv, settings.strengthUnit),
    bottle.caskType,
    bottle.batch,
  ];
  const occasion = [
    date && formatDay(date),
    tasting.blind && 'Tasted blind',
    glassware && glassware !== 'other' && capitalize(glassware),
    water && `Water: ${water}`,
    ...Object.entries(privateFacts(tasting, bottle)).map(
      ([name, fact]) => allowed.includes(name) && fact && `${name}: ${fact}`,
    ),
  ];
  return {
    heading: 'Tasting note',
    title: bottle?.name ?? tasting.bottleNameSnapshot,
    detail: joinFacts(...(label ?? [])),
    score: { value: rating, outOf: TASTING_LIMITS.rating.max },
    sections: /** @type {const} */ (['color', ...SENSES, 'comment']).map((field) => ({
      title: capitalize(field),
      text: tasting[field],
    })),
    footnote: joinFacts(...occasion),
    wheel: wheel.some(Boolean) ? WHEEL_AXES.map((name, at) => ({ name, value: wheel[at] })) : null,
    photoName: photoName ?? bottle?.photoName,
  };
}
