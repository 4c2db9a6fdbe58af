import { useEffect, useMemo, useRef, useState } from 'react';

/** @import { FlashListRef } from '@shopify/flash-list' */
/** @import { RefObject } from 'react' */

/** FlashList lays out every item that it is given, so a long list is handed over as it scrolls. */
const FIRST_PAGE = 100;
const NEXT_PAGE = 1000;

/** A row that holds a section's title. */
export class SectionTitle {
  /** @param {string} title @param {string} firstId */
  constructor(title, firstId) {
    this.title = title;
    this.id = `above ${firstId}`;
  }
}

/**
 * @template {{id: string}} T
 * @param {T[]} items
 * @param {(item: T) => string | null} sectionOf
 */
function withTitles(items, sectionOf) {
  /** @type {(T | SectionTitle)[]} */
  const rows = [];
  let last = null;
  for (const item of items) {
    const title = sectionOf(item);
    if (title && title !== last) rows.push(new SectionTitle(title, item.id));
    last = title;
    rows.push(item);
  }
  return rows;
}

/**
 * The rows that a list holds for now, and the scrolling that `resetKey` and `revealId` ask for.
 * @template {{id: string}} T
 * @param {RefObject<FlashListRef<T | SectionTitle> | null>} list
 * @param {Pick<import('./List').ListProps<T>, 'items' | 'sectionOf' | 'resetKey' | 'revealId'>} props
 */
export function useListRows(list, { items, sectionOf, resetKey, revealId }) {
  const [page, setPage] = useState({ resetKey, size: FIRST_PAGE });
  const [revealed, setRevealed] = useState(/** @type {string | null | undefined} */ (null));
  // Only a list that opens on an item has to wait for its first layout.
  const [loaded, setLoaded] = useState(!revealId);
  if (revealed && revealed !== revealId) setRevealed(null);

  const wanted = revealId && !revealed ? items.findIndex(({ id }) => id === revealId) : -1;
  if (!Object.is(page.resetKey, resetKey)) setPage({ resetKey, size: FIRST_PAGE });
  else if (wanted >= page.size) setPage({ resetKey, size: wanted + FIRST_PAGE });

  const rows = useMemo(() => {
    const shown = items.length > page.size ? items.slice(0, page.size) : items;
    return sectionOf ? withTitles(shown, sectionOf) : shown;
  }, [items, page.size, sectionOf]);

  const scrolledFor = useRef(resetKey);
  useEffect(() => {
    if (Object.is(scrolledFor.current, resetKey)) return;
    scrolledFor.current = resetKey;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, resetKey]);

  const row = wanted < 0 ? -1 : rows.findIndex(({ id }) => id === revealId);
  useEffect(() => {
    if (row < 0 || !loaded) return;
    list.current
      ?.scrollToIndex({ index: row, viewPosition: 0.4, animated: false })
      .then(() => setRevealed(revealId));
  }, [list, row, loaded, revealId]);

  return {
    data: rows,
    onLoad: () => setLoaded(true),
    onEndReached() {
      if (items.length > page.size) setPage({ resetKey, size: page.size + NEXT_PAGE });
    },
  };
}
