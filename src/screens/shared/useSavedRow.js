import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { byId } from '../../redux/common/collections';
import { useAppNavigation } from './useAppNavigation';

/**
 * The id of the row that a list should scroll to, after a form has saved its record. A covered list
 * can't be scrolled, so its records are compared once its screen is shown again.
 * @template {{id: string}} T
 * @param {T[]} records
 * @param {(saved: {record: T, old?: T}[]) => T | undefined} choose Is told of the records that are new
 *   or changed. It may clear a filter that hides them, and picks the one to show.
 */
export function useSavedRow(records, choose) {
  const navigation = useAppNavigation();
  const [id, setId] = useState(/** @type {string | null} */ (null));
  const seen = useRef(records);

  const onBlur = useEffectEvent(() => {
    seen.current = records;
    setId(null);
  });
  const onFocus = useEffectEvent(() => {
    if (seen.current === records) return;
    const before = byId(seen.current);
    const saved = records
      .filter((record) => record !== before.get(record.id))
      .map((record) => ({ record, old: before.get(record.id) }));
    seen.current = records;
    if (saved.length > 0) setId(choose(saved)?.id ?? null);
  });

  useEffect(() => {
    const stops = [
      navigation.addListener('blur', () => onBlur()),
      navigation.addListener('focus', () => onFocus()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return id;
}
