import { useMemo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { shortened } from '../../redux/common/text';
import { joinFacts } from '../shared/joinFacts';
import { ShortList } from '../shared/ShortList';
import { counted } from './words';

/** @import { SkippedRow } from '../../redux/import/outcome' */

/** @param {SkippedRow & {id: string}} skipped */
const render = ({ row, name, reason }) => (
  <View accessible>
    <Text variant="strong">{joinFacts(`Row ${row}`, shortened(name, 80))}</Text>
    {reason ? (
      <Text variant="small" tone="muted">
        {reason}
      </Text>
    ) : null}
  </View>
);

/**
 * Rows that add nothing, each with its number and the reason.
 * @param {{title: string, rows: SkippedRow[]}} props
 */
export function SkippedRows({ title, rows }) {
  const items = useMemo(() => rows.map((row) => ({ ...row, id: String(row.row) })), [rows]);
  const allLabel = `Show all ${counted(rows.length, 'row')}`;
  return <ShortList title={title} items={items} render={render} allLabel={allLabel} />;
}
