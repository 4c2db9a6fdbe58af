import { Fragment, useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { List } from '../../components/frames/List';
import { Sheet } from '../../components/frames/Sheet';
import { Card } from '../../components/layout';

/** @import { ReactElement, ReactNode } from 'react' */

/**
 * A card with the first few of a list that may be very long, and a button that opens all of it.
 * @template {{id: string}} T
 * @param {object} props
 * @param {string} props.title
 * @param {T[]} props.items
 * @param {(item: T) => ReactElement} props.render
 * @param {string} props.allLabel
 * @param {number} [props.atFirst]
 * @param {ReactNode} [props.children] Stands above the items.
 */
export function ShortList({ title, items, render, allLabel, atFirst = 3, children }) {
  const [open, setOpen] = useState(false);
  const renderCard = useCallback((/** @type {T} */ item) => <Card>{render(item)}</Card>, [render]);
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      {children}
      {items.slice(0, atFirst).map((item) => (
        <Fragment key={item.id}>{render(item)}</Fragment>
      ))}
      {items.length > atFirst && (
        <Button variant="secondary" label={allLabel} about={title} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <List items={items} render={renderCard} />
        </Sheet>
      )}
    </Card>
  );
}
