import { today } from '../../common/dates.js';
import { selectTastings } from '../../records/selectors/tastings.js';
import { selectBuyAgain } from '../money/buyAgain.js';
import { selectSpending } from '../money/spending.js';
import { selectFading, selectNeverTasted, selectSpread, selectStock } from './cellar.js';
import { groupKeys } from './groups.js';
import { selectTastedBottles } from './likes.js';
import { hasWheel } from './palate.js';
import { selectRatingEnds, tastingsWith } from './words.js';
import { selectDrams, selectMilestones } from './year.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */
/** @import { TraitName } from './groups.js' */

/**
 * What a figure counts. A list is opened with this and not with its members, so that it stays true
 * when they are edited.
 * @typedef {{list: 'open' | 'sealed' | 'empty' | 'samples'}
 *   | {list: 'low' | 'longOpen' | 'toFinish'}
 *   | {list: 'neverTasted' | 'buyAgain'}
 *   | {list: 'spread', trait: 'Region' | 'ABV', key: string | null}
 *   | {list: 'spent' | 'onShelf', currency: string}
 *   | {list: 'spentIn', currency: string, year: string}
 *   | {list: 'opened' | 'finished', year: string}} BottleQuery A null key asks for those that don't say.
 */

/**
 * @typedef {{list: 'tastings'}
 *   | {list: 'wheels', from: number}
 *   | {list: 'liked', trait: TraitName, key: string}
 *   | {list: 'palateWord', end: 'best' | 'least', word: string}
 *   | {list: 'drams' | 'newDistilleries', year: string}
 *   | {list: 'yearWord', year: string, word: string}} TastingQuery
 */

/**
 * The bottles of an amount of money, and after them those that it leaves out.
 * @type {(state: State, query: Extract<BottleQuery, {currency: string}>) => Bottle[]}
 */
function selectSummed(state, query) {
  const spending = selectSpending(state).find(({ key }) => key === query.currency);
  const sum =
    query.list === 'spentIn'
      ? spending?.years.find(({ year }) => year === query.year)
      : spending?.[query.list];
  return sum ? [...[...sum.priced].sort((a, b) => b.price - a.price), ...sum.unpriced] : [];
}

/** @type {(state: State, query: BottleQuery) => Bottle[]} */
export function selectListedBottles(state, query) {
  switch (query.list) {
    case 'open':
    case 'sealed':
    case 'empty':
    case 'samples':
      return selectStock(state)[query.list];
    case 'low':
    case 'longOpen':
    case 'toFinish':
      return selectFading(state, today())[query.list];
    case 'neverTasted':
      return selectNeverTasted(state);
    case 'buyAgain':
      return selectBuyAgain(state);
    case 'spread': {
      const { groups, unknown } = selectSpread(state)[query.trait];
      if (query.key === null) return unknown;
      return groups.find(({ key }) => key === query.key)?.bottles ?? [];
    }
    case 'spent':
    case 'onShelf':
    case 'spentIn':
      return selectSummed(state, query);
    case 'opened':
    case 'finished':
      return selectMilestones(state, query.year)[query.list];
  }
}

/** @type {(state: State, query: TastingQuery) => Tasting[]} Latest first, but for a palate's word. */
export function selectListedTastings(state, query) {
  const tastings = selectTastings(state);
  switch (query.list) {
    case 'tastings':
      return tastings;
    case 'wheels':
      return tastings.filter((tasting) => tasting.rating >= query.from && hasWheel(tasting));
    case 'liked': {
      const members = selectTastedBottles(state).filter((bottle) =>
        groupKeys(bottle, query.trait).includes(query.key),
      );
      const ids = new Set(members.map(({ id }) => id));
      return tastings.filter(({ bottleId }) => bottleId !== null && ids.has(bottleId));
    }
    case 'palateWord':
      return tastingsWith(state, selectRatingEnds(state)[query.end], query.word);
    case 'drams':
      return selectDrams(state, query.year).tastings;
    case 'newDistilleries':
      return selectMilestones(state, query.year).newDistilleries.map(({ tasting }) => tasting);
    case 'yearWord':
      return tastingsWith(state, selectDrams(state, query.year).tastings, query.word);
  }
}
