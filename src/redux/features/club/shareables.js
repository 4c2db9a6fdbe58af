import { joinFacts, listWords, plural } from '../../common/text.js';
import { dayBesideName } from '../flights/flight.js';
import { nameOf } from '../planner/pour.js';

/** @import { Flight } from '../../records/kinds/flights.js' */
/** @import { rankingOf } from '../flights/done.js' */
/** @import { Shareable } from '../share/shareable.js' */
/** @import { Result } from './result.js' */

/** @param {Flight} flight */
const footnoteOf = (flight) => joinFacts(flight.round && 'Tasted blind', dayBesideName(flight));

/** @type {(flight: Flight, ranking: ReturnType<typeof rankingOf>) => Shareable} */
export const shareableRanking = (flight, ranking) => ({
  heading: 'My ranking',
  title: flight.name,
  sections: [
    {
      rows: ranking.map(({ pour, place, rating }) => ({
        place,
        name: nameOf(pour),
        value: rating,
      })),
    },
  ],
  footnote: footnoteOf(flight),
});

/** @type {(entry: Result['divisive'][number]) => string} */
export const divisionInWords = ({ glass, low, high }) => `${glass.name}, from ${low} to ${high}`;

/** @type {(favorite: NonNullable<Result['ownFavorite']>) => string} */
export const favoriteInWords = ({ glasses }) => listWords(glasses.map(({ name }) => name));

/**
 * Without names, nothing says what any one guest thought.
 * @type {(flight: Flight, result: Result, withNames: boolean) => Shareable}
 */
export const shareableResult = (flight, { ranking, divisive, favorites }, withNames) => ({
  heading: 'The result',
  title: flight.name,
  detail: `Scored by ${plural(favorites.length, 'guest')}`,
  sections: [
    {
      rows: ranking.map(({ glass, place, mean, count }) => ({
        place,
        name: glass.name,
        value: mean,
        detail: plural(count, 'score') + (glass.own === null ? '' : `, mine ${glass.own}`),
      })),
    },
    { title: 'Most divisive', text: divisive.map(divisionInWords).join('; ') },
    {
      title: 'Favorites',
      rows: (withNames ? favorites : []).map((favorite) => ({
        name: favorite.guest.name,
        detail: favoriteInWords(favorite),
        value: favorite.rating,
      })),
    },
  ],
  footnote: footnoteOf(flight),
});
