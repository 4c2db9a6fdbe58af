import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addTo } from '../../common/collections.js';
import { perRecord } from '../../common/memo.js';
import { compareText, plural } from '../../common/text.js';
import { selectStrengthUnit } from '../../records/journal/settings.js';
import { selectEveryBottle } from '../../records/selectors/bottles.js';
import { meanOf, selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { readMaker } from '../../whisky/distilleries/readName.js';
import { distinctNames } from '../../whisky/distinctNames.js';
import { regionKey, regionOf } from '../../whisky/regions.js';
import { areTwins, twinFinder } from '../../whisky/twins.js';
import { selectGuestsOnly } from '../club/guestsOnly.js';
import { isTypo, knownDistillery, tellingWords } from './nearMatches.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Wish } from '../../records/kinds/wishes.js' */
/** @import { Ratings } from '../../records/selectors/tastings.js' */
/** @import { State } from '../../store.js' */
/** @import { Bottling } from '../../whisky/twins.js' */

/** @typedef {Bottling & {region?: string | null}} Label */

const MOST_KIN = 2;

/** "Glen" and "Old" name no maker by themselves. */
const SHORTEST_BRAND = 5;

/** What the whiskies of one maker share: the distillery or, failing that, how the name begins. */
const makerKey = perRecord((/** @type {Label} */ label) => {
  const distillery = knownDistillery(label) ?? label.distillery;
  if (distillery) return tellingWords(distillery).join('');
  const [first = '', second = ''] = tellingWords(label.name);
  return first.length < SHORTEST_BRAND && !/\d/.test(second) ? first + second : first;
});

/** @type {(a: Ratings, b: Ratings) => number} */
const latestFirst = (a, b) => compareText(b.lastDay ?? '', a.lastDay ?? '');

const selectRated = createSelector(
  [selectEveryBottle, selectRatingsByBottle],
  (bottles, ratingsByBottle) => {
    /** @type {Map<string, {bottle: Bottle, ratings: Ratings}[]>} */
    const byMaker = new Map();
    /** @type {Map<string, {sum: number, count: number}>} */
    const byRegion = new Map();
    for (const bottle of bottles) {
      const ratings = ratingsByBottle.get(bottle.id);
      if (!ratings) continue;
      addTo(byMaker, makerKey(bottle), { bottle, ratings });
      const key = regionKey(regionOf(bottle.region));
      const { sum = 0, count = 0 } = byRegion.get(key) ?? {};
      if (key) byRegion.set(key, { sum: sum + ratings.sum, count: count + ratings.count });
    }
    for (const rated of byMaker.values()) rated.sort((a, b) => latestFirst(a.ratings, b.ratings));
    return { byMaker, byRegion };
  },
  { memoize: lruMemoize },
);

/**
 * The user's own ratings of a whisky's relatives, such as "Lagavulin 16: 90. Islay: 88 over 5
 * notes." They are facts, and no forecast. Empty if there are none.
 * @type {(state: State, label: Label) => string}
 */
export function selectKin(state, label) {
  const { byMaker, byRegion } = selectRated(state);
  const key = makerKey(label);
  // A distillery that is known by this very spelling is not another one mistyped.
  const meant =
    byMaker.has(key) || knownDistillery(label)
      ? key
      : [...byMaker.keys()].find((other) => isTypo(key, other));
  const rated = (meant && byMaker.get(meant)) || [];

  /** @type {typeof rated} */
  const latest = [];
  for (const one of rated) {
    if (latest.length === MOST_KIN) break;
    if (!latest.some(({ bottle }) => areTwins(bottle, one.bottle))) latest.push(one);
  }
  const region = regionOf(
    label.region ??
      readMaker(label.name, label.distillery).region ??
      rated[0]?.bottle.region ??
      null,
  );
  const inRegion = byRegion.get(regionKey(region));
  const nameOf = distinctNames(
    latest.map(({ bottle }) => bottle),
    selectStrengthUnit(state),
  );
  return [
    ...latest.map(({ bottle, ratings }) => `${nameOf(bottle)}: ${ratings.lastRating}.`),
    ...(inRegion ? [`${region}: ${meanOf(inRegion)} over ${plural(inRegion.count, 'note')}.`] : []),
  ].join(' ');
}

const selectTwinFinder = createSelector([selectEveryBottle], twinFinder, { memoize: lruMemoize });

/**
 * What the wishlist says of a wish: the last rating of that whisky, or else those of its kin.
 * @type {(state: State, wish: Wish) => string}
 */
export function selectWishHistory(state, wish) {
  const ratings = selectRatingsByBottle(state);
  const guestsOnly = selectGuestsOnly(state);
  const had = selectTwinFinder(state)(wish).filter(({ id }) => !guestsOnly.has(id));
  const [last] = had.flatMap(({ id }) => ratings.get(id) ?? []).sort(latestFirst);
  if (last) return `Last rated ${last.lastRating}.`;
  const kin = selectKin(state, wish);
  return kin && had.length === 0 ? `Not tried. ${kin}` : kin;
}
