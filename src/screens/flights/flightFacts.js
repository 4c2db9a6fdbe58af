import { formatDay } from '../../redux/common/dates';
import { titleOf } from '../../redux/planner/themes';
import { joinFacts } from '../shared/joinFacts';

/** @import { Flight } from '../../redux/flights/kind' */

/** @param {number} people */
export const peopleInWords = (people) => (people === 1 ? '1 person' : `${people} people`);

/**
 * A flight's day, theme and company in one line. One that was done without a date has that of its
 * tastings.
 * @type {(flight: Flight, tastings: {date: string}[]) => string}
 */
export function flightFacts({ kind, theme, status, date, people }, tastings) {
  const day = date ?? (status === 'done' && tastings[0]?.date);
  return joinFacts(
    day && formatDay(day),
    kind === 'planned' && titleOf(theme),
    kind === 'blind' && 'Tasted blind',
    people > 1 && peopleInWords(people),
  );
}
