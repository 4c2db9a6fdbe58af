import { formatDay } from '../../common/dates.js';
import { ownerPlayed } from '../../records/round/round.js';
import { scoreOf } from '../../records/round/score.js';
import { lettersOf } from '../../whisky/flights.js';
import { isContest } from './table.js';

/** @import { BlindFlight } from '../../records/round/round.js' */
/** @import { Shareable } from '../share/shareable.js' */
/** @import { Names } from './breakdown.js' */
/** @import { Standing } from './table.js' */

/** @param {{points: number, most: number}} score */
const outOf = ({ points, most }) => `${points}/${most}`;

/**
 * A revealed round: the table's leaderboard or the owner's score, and what was in each glass.
 * @param {BlindFlight} flight
 * @param {Standing[]} board
 * @param {Names} names
 * @param {boolean} withGuestNames
 * @returns {Shareable}
 */
export function shareableReveal(flight, board, names, withGuestNames) {
  const { name, date, round } = flight;
  const hasOwnScore = ownerPlayed(flight) && !isContest(board);
  const score = scoreOf(round.results);
  const players = isContest(board) ? board : [];
  return {
    heading: 'Blind tasting',
    title: name,
    detail: `${round.results.length} glasses, tasted blind`,
    score: hasOwnScore ? { value: score.points, outOf: score.most } : null,
    sections: [
      {
        title: 'Leaderboard',
        rows: players.map((player) => ({
          place: player.place,
          name: player.personId && !withGuestNames ? 'Guest' : player.name,
          value: outOf(player),
        })),
      },
      {
        title: 'In the glasses',
        rows: lettersOf(round.results.length).map((letter, glass) => {
          const result = round.results[glass];
          return {
            place: letter,
            name: names.get(result.truth.id) ?? result.truth.name,
            value: hasOwnScore ? outOf(scoreOf([result])) : null,
          };
        }),
      },
    ],
    footnote: date && formatDay(date),
  };
}
