import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../redux/hooks';
import { MOST_POURS } from '../../redux/planner/pour';
import { selectJournal } from '../../redux/records/visible';
import { differencesBetween } from '../../redux/storage/changes';

/** @import { ListName, Lists } from '../../redux/journal' */

/**
 * Tells a list of a record that a form has saved, so that it can bring it into sight. An import or
 * a restore, which write more than a flight's worth, go untold.
 * @template {ListName} Name
 * @param {Name} list
 * @param {(record: Lists[Name][number], old?: Lists[Name][number]) => void} onSaved
 */
export function useOnSaved(list, onSaved) {
  const store = useAppStore();
  const tell = useEffectEvent(onSaved);
  useEffect(() => {
    let last = selectJournal(store.getState());
    return store.subscribe(() => {
      const before = last;
      last = selectJournal(store.getState());
      if (before[list] === last[list]) return;
      for (const { kind, written, replaced } of differencesBetween(before, last)) {
        if (kind.list !== list || written.length === 0 || written.length > MOST_POURS) continue;
        const [record] = written;
        tell(
          record,
          replaced.find(({ id }) => id === record.id),
        );
      }
    });
  }, [list, store]);
}
