import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Button } from '../../../components/Button';
import { Segments } from '../../../components/forms/Segments';
import { Screen } from '../../../components/frames/Screen';
import { useIsWide } from '../../../components/theme';
import { useScreenOn } from '../../../components/useScreenOn';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { ScoreGrid } from './ScoreGrid';
import { ScoreInput } from './ScoreInput';
import { ScoreList } from './ScoreList';
import { keyOf, useScoreEntry } from './useScoreEntry';

/** @import { TextInput } from 'react-native' */
/** @import { Table } from '../../../redux/features/club/table' */
/** @import { FieldEvents } from './ScoreInput' */
/** @import { Cell } from './useScoreEntry' */

/** @typedef {typeof ORDERS[number]['value']} Order */

const ORDERS = /** @type {const} */ ([
  { value: 'pour', title: 'By pour' },
  { value: 'person', title: 'By person' },
]);

const MOST_COLUMNS = 8;

/** @type {(table: Table, order: Order) => Cell[][]} A page for each pour, or for each guest. */
const pagesOf = ({ guests, glasses }, order) =>
  order === 'pour'
    ? glasses.map((glass) => guests.map((guest) => ({ guest, glass })))
    : guests.map((guest) => glasses.map((glass) => ({ guest, glass })));

/**
 * The fields for a table's scores, in the order in which Next goes through them: all at once on a
 * tablet, and a page at a time on a phone.
 * @param {{flightId: string, table: Table, actions: import('react').ReactNode}} props
 */
export function ScoreSheet({ flightId, table, actions }) {
  const navigation = useAppNavigation();
  useScreenOn();
  const isGrid = useIsWide() && table.glasses.length <= MOST_COLUMNS;
  const entry = useScoreEntry(flightId, table);
  const [order, setOrder] = useState(
    /** @type {Order} */ (table.guests.length > 1 ? 'pour' : 'person'),
  );
  const pages = pagesOf(table, order);
  // The evening goes on where it was left: at the first pour that nobody has scored.
  const [wantedPage, setPage] = useState(() =>
    pages.findIndex((cells) => cells.every((cell) => !entry.textOf(cell))),
  );
  const page = pages[wantedPage] ? wantedPage : 0;
  const cells = isGrid ? pages.flat() : pages[page];

  const inputs = useRef(/** @type {(TextInput | null)[]} */ ([]));
  const focused = useRef(-1);
  const [turns, setTurns] = useState(0);
  // Once the next page's text is in the field, so that focus selects it.
  useEffect(() => {
    if (turns) inputs.current[0]?.focus();
  }, [turns]);

  /** @param {number} at */
  function next(at) {
    if (at + 1 < cells.length) return inputs.current[at + 1]?.focus();
    if (isGrid || page + 1 === pages.length) return inputs.current[at]?.blur();
    // On a page of one field, that field must take focus anew.
    if (at === 0) inputs.current[0]?.blur();
    setPage(page + 1);
    setTurns(turns + 1);
  }

  const latest = useRef({ cells, entry, next });
  useLayoutEffect(() => {
    latest.current = { cells, entry, next };
  });
  const events = useMemo(
    /** @returns {FieldEvents} */ () => ({
      onMount: (at, input) => void (inputs.current[at] = input),
      onFocus: (at) => void (focused.current = at),
      onType: (at, text) => latest.current.entry.type(latest.current.cells[at], text),
      onNext: (at) => latest.current.next(at),
    }),
    [],
  );

  /** @param {number} wanted */
  function turnTo(wanted) {
    setPage(wanted);
    focused.current = -1;
  }

  const places = new Map(cells.map((cell, at) => [keyOf(cell), at]));
  const errors = new Map(entry.mistakes.map((mistake) => [keyOf(mistake), mistake.error]));
  /** @param {Cell} cell */
  const fieldOf = (cell) => (
    <ScoreInput
      at={Number(places.get(keyOf(cell)))}
      name={`${cell.guest.name}: ${cell.glass.name}`}
      text={entry.textOf(cell)}
      error={errors.get(keyOf(cell))}
      events={events}
    />
  );

  const [mistake] = entry.mistakes;
  const { question } = useLeaveGuard(Boolean(mistake), undefined, {
    title: 'Leave that score out?',
    message:
      mistake &&
      `${mistake.guest.name} gave ${mistake.glass.name} “${mistake.text}”. ${mistake.error} The other scores are saved.`,
  });

  return (
    <Screen
      modal
      title="Scores"
      onBack={navigation.goBack}
      actions={actions}
      footer={
        <>
          <Button label="Done" variant="secondary" onPress={navigation.goBack} />
          <Button label="Next" about="score" grow instant onPress={() => next(focused.current)} />
        </>
      }
    >
      <Segments
        label="Order of entry"
        options={ORDERS}
        value={order}
        onChange={(wanted) => {
          setOrder(wanted);
          turnTo(0);
        }}
      />
      {isGrid ? (
        <ScoreGrid table={table} fieldOf={fieldOf} mistakes={entry.mistakes} />
      ) : (
        <ScoreList {...{ order, pages, page, fieldOf, errors }} onPage={turnTo} />
      )}
      {question}
    </Screen>
  );
}
