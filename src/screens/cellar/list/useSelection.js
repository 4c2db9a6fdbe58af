import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { interceptBack } from '../../../components/overlays/interceptBack';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * The bottles that are ticked for one change to all of them. Ticks outlast a search, so that
 * several searches can gather them.
 * @param {Bottle[]} cellar
 */
export function useSelection(cellar) {
  const [ids, setIds] = useState(/** @type {Set<string> | null} */ (null));
  const bottles = useMemo(() => (ids ? cellar.filter(({ id }) => ids.has(id)) : []), [cellar, ids]);

  /** Starts a selection too. */
  const toggle = useCallback((/** @type {Bottle} */ { id }) => {
    setIds((old) => {
      const next = new Set(old);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  const isOn = ids !== null;
  useFocusEffect(useCallback(() => (isOn ? interceptBack(() => setIds(null)) : undefined), [isOn]));

  return {
    /** Null while nothing is being selected. */
    ids,
    bottles,
    toggle,
    add: (/** @type {Bottle[]} */ more) =>
      setIds(new Set([...bottles, ...more].map(({ id }) => id))),
    /** Starts a selection with nothing ticked, or empties one. */
    clear: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}
