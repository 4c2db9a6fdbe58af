// Losing a bottle or a flight leaves `updatedAt` as it was, so the stamps can't say which copy of a
// record has the right links. What the merged journal holds says it.

/** @typedef {{has: (id: string) => boolean}} Ids */

/**
 * @param {any} record The copy that stays.
 * @param {any} other The other copy, if there is one.
 * @param {Ids} bottles
 * @param {boolean} incoming
 */
export function withBottleLink(record, other, bottles, incoming) {
  // The dram of such a note is only added when the note is saved.
  if (!('pourId' in record) || record.newDram) return record;
  // Format 1 kept no `pourId`, so there only the other copy remembers the bottle.
  const pourId = record.bottleId ?? record.pourId ?? other?.pourId ?? null;
  if (pourId === null) return record;
  if (bottles.has(pourId)) {
    return record.bottleId === null ? { ...record, bottleId: pourId, pourId } : record;
  }
  return incoming && record.bottleId !== null ? { ...record, bottleId: null, pourId } : record;
}

/**
 * @param {any} record The copy that stays.
 * @param {any} other The other copy, if there is one.
 * @param {{all: Ids, own: Ids}} flights `own` are those of the side that the record comes from.
 * @param {boolean} incoming
 */
export function withFlightLink(record, other, flights, incoming) {
  // A blind glass, like a guess, means nothing without its round, so it waits for it.
  if (!('pourId' in record && 'flightId' in record) || record.glass) return record;
  if (record.flightId !== null) {
    return incoming && !flights.all.has(record.flightId) ? { ...record, flightId: null } : record;
  }
  const flightId = other?.flightId;
  if (!flightId || !flights.all.has(flightId)) return record;
  // If its own side has the flight, a later edit took it out on purpose.
  const wasLost = other.updatedAt === record.updatedAt || !flights.own.has(flightId);
  return wasLost ? { ...record, flightId } : record;
}
