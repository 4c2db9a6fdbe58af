import { useState } from 'react';

/**
 * The id of the record that was last added to a list, so that the list can show it.
 * @param {{id: string}[]} records
 * @param {() => void} onAdded Clears whatever would hide it. It may only set the caller's state.
 */
export function useNewRecord(records, onAdded) {
  const [seen, setSeen] = useState({ records, newId: /** @type {string | null} */ (null) });
  if (records !== seen.records) {
    const known =
      records.length === seen.records.length + 1 && new Set(seen.records.map(({ id }) => id));
    const added = known ? records.find(({ id }) => !known.has(id)) : undefined;
    setSeen({ records, newId: added?.id ?? seen.newId });
    if (added) onAdded();
  }
  return seen.newId;
}
