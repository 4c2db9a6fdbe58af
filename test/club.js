// Evenings that guests have scored, for Jest, the browser tests and the benchmark.
import { pastEveningFields } from '../src/redux/features/club/pastEvening.js';
import { seatId } from '../src/redux/records/kinds/scores.js';
import { aRecord } from './records.js';

export const peopleNamed = (...names) => names.map((name) => aRecord('people', { name }));

export const idsOf = (records) => records.map(({ id }) => id);

/** `rows` has a row for each guest, with a score or null for each of the `pours`' ids or letters. */
export const scoresOf = (flight, guests, pours, rows) =>
  rows.flatMap((row, guest) =>
    row.flatMap((rating, at) => {
      const seat = { flightId: flight.id, personId: guests[guest].id, pour: pours[at] };
      return rating === null ? [] : aRecord('scores', { id: seatId(seat), ...seat, rating });
    }),
  );

export const aPastEvening = (
  drams,
  guests,
  { name = 'Club night', date = '2025-02-07', ...fields } = {},
) =>
  aRecord('flights', {
    ...pastEveningFields({ name, date, guestIds: idsOf(guests) }, drams),
    ...fields,
  });
