import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/forms/Chip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { ChevronRightIcon } from '../../components/icons';
import { Card, Row } from '../../components/layout';
import { Dialog } from '../../components/overlays/Dialog';
import { Text } from '../../components/Text';
import { space, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { shortened } from '../../redux/common/text';

/** @import { Column } from '../../redux/features/import/columns/columns' */
/** @import { FilePlan } from '../../redux/features/import/planFile' */

/**
 * What each column was taken for. A tap changes it.
 * @param {{file: FilePlan, onAssign: (at: number, field: string) => void}} props
 */
export function ColumnsCard({ file: { columns, fields }, onAssign }) {
  const { muted } = useColors();
  const [asked, setAsked] = useState(/** @type {Column | null} */ (null));
  return (
    <Card title="Columns" gap="xs">
      <Text variant="small" tone="muted">
        Tap one to change what it is taken for.
      </Text>
      {columns.map((column) => (
        <Touchable key={column.at} onPress={() => setAsked(column)} style={styles.row}>
          <View style={styles.texts}>
            <View style={styles.names}>
              <Text variant="label">{shortened(column.header, 60)}</Text>
              <Text variant="label" tone={column.field === 'skip' ? 'muted' : 'accent'}>
                {fields[column.field].title}
              </Text>
            </View>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {column.sample || 'No values'}
            </Text>
          </View>
          <ChevronRightIcon size={18} color={muted} />
        </Touchable>
      ))}
      {asked && (
        <FieldDialog
          column={asked}
          fields={fields}
          onPick={(field) => field !== asked.field && onAssign(asked.at, field)}
          onClose={() => setAsked(null)}
        />
      )}
    </Card>
  );
}

/**
 * @param {object} props
 * @param {Column} props.column
 * @param {FilePlan['fields']} props.fields
 * @param {(field: string) => void} props.onPick
 * @param {() => void} props.onClose
 */
function FieldDialog({ column, fields, onPick, onClose }) {
  const all = Object.entries(fields);
  // Switching a column off is the most common change, so it comes first.
  const groups = [...new Set([fields.skip.group, ...all.map(([, { group }]) => group)])];
  return (
    <Dialog
      title={`Take “${shortened(column.header, 40)}” for`}
      message={column.sample && `Its first value: ${column.sample}`}
      actions={[]}
      onClose={onClose}
    >
      {groups.map((group) => (
        <FieldFrame key={group} label={group}>
          <Row wrap role="radiogroup" aria-label={group}>
            {all
              .filter(([, field]) => field.group === group)
              .map(([name, { title }]) => (
                <Chip
                  key={name}
                  role="radio"
                  label={title}
                  selected={name === column.field}
                  onPress={() => {
                    onPick(name);
                    onClose();
                  }}
                />
              ))}
          </Row>
        </FieldFrame>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1, minWidth: 0 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
