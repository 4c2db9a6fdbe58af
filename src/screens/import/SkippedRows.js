import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout';
import { List } from '../../components/List';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { joinFacts } from '../shared/joinFacts';
import { counted, shortened } from './words';

/** @import { SkippedRow } from '../../redux/import/outcome' */

const SHOWN_AT_FIRST = 3;

/** @param {SkippedRow} props */
function Line({ row, name, reason }) {
  return (
    <View accessible>
      <Text variant="strong">{joinFacts(`Row ${row}`, shortened(name, 80))}</Text>
      {reason ? (
        <Text variant="small" tone="muted">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

/** @param {SkippedRow} row */
const renderCard = (row) => (
  <Card>
    <Line {...row} />
  </Card>
);

/** @param {{title: string, rows: SkippedRow[], onClose: () => void}} props */
function AllRows({ title, rows, onClose }) {
  const items = useMemo(() => rows.map((row) => ({ ...row, id: String(row.row) })), [rows]);
  return (
    <Sheet title={title} onClose={onClose}>
      <List items={items} render={renderCard} />
    </Sheet>
  );
}

/**
 * Rows that add nothing, each with its number and the reason.
 * @param {{title: string, rows: SkippedRow[]}} props
 */
export function SkippedRows({ title, rows }) {
  const [open, setOpen] = useState(false);
  if (rows.length === 0) return null;
  return (
    <Card title={title}>
      {rows.slice(0, SHOWN_AT_FIRST).map((row) => (
        <Line key={row.row} {...row} />
      ))}
      {rows.length > SHOWN_AT_FIRST && (
        <Button
          kind="secondary"
          label={`Show all ${counted(rows.length, 'row')}`}
          about={title}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <AllRows title={title} rows={rows} onClose={() => setOpen(false)} />}
    </Card>
  );
}
