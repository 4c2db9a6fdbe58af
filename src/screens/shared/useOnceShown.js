import { useEffect, useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

/**
 * The id of a row to scroll to. A list that is covered can't be scrolled, so the id waits until its
 * screen is shown. Unlike `useIsFocused`, this draws nothing again while there is no such row.
 * @returns {[id: string | null, setId: (id: string) => void]}
 */
export function useOnceShown() {
  const navigation = useAppNavigation();
  const [id, setId] = useState(/** @type {string | null} */ (null));
  const waiting = useRef(/** @type {string | null} */ (null));
  useEffect(() => {
    const stops = [
      navigation.addListener('blur', () => setId(null)),
      navigation.addListener('focus', () => {
        setId(waiting.current);
        waiting.current = null;
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return [
    id,
    (next) => {
      if (navigation.isFocused()) setId(next);
      else waiting.current = next;
    },
  ];
}
