import { joinFacts } from '../../../redux/common/text';
import { dayBesideName } from '../../../redux/features/flights/flight';
import { isGuest } from '../../../redux/features/planner/pour';
import { titleOf } from '../../../redux/features/planner/themes';
import { shownLevel } from '../../../redux/records/kinds/bottleLevel';

/** @import { Pour } from '../../../redux/features/planner/pour' */
/** @import { Flight } from '../../../redux/records/kinds/flights' */

/** @param {number} people */
export const peopleInWords = (people) => (people === 1 ? '1 person' : `${people} people`);

/**
 * A flight's day, theme and company in one line. One that was done without a date has that of its
 * tastings.
 * @type {(flight: Flight, tastings: {date: string | null}[]) => string}
 */
export function flightFacts({ name, kind, theme, status, date, people }, tastings) {
  const day = date ?? (status === 'done' ? tastings[0]?.date : null);
  return joinFacts(
    dayBesideName({ name, date: day }),
    theme && titleOf(theme),
    kind === 'blind' && 'Tasted blind',
    people > 1 && peopleInWords(people),
  );
}

/** @param {Pick<Pour, 'owned' | 'deleted' | 'status' | 'levelPct' | 'keepSealed' | 'broughtBy'>} pour */
export function stockOf(pour) {
  if (pour.deleted) return 'deleted bottle';
  if (isGuest(pour)) return pour.broughtBy ? `brought by ${pour.broughtBy}` : 'guest’s bottle';
  if (pour.status === 'open') return `${shownLevel(pour.levelPct)}% left`;
  return pour.keepSealed && pour.status === 'sealed' ? 'kept sealed' : pour.status;
}

const ENDINGS = ['th', 'st', 'nd', 'rd'];

/** @type {(place: number) => string} "1st", "12th", "23rd". */
export const ordinal = (place) =>
  place + ((Math.floor(place / 10) % 10 !== 1 && ENDINGS[place % 10]) || 'th');
