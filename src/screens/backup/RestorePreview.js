import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { capitalize } from '../../redux/common/text';
import { changesInWords, nounOf, tally, titleOf } from '../../redux/records/journal/describe';
import { ShortList } from '../shared/ShortList';
import { DeletedRow } from './DeletedRow';

/** @import { Entry } from '../../redux/features/backup/preview' */
/** @import { Plan } from '../../redux/features/backup/restore' */
/** @import { Journal } from '../../redux/records/journal/journal' */

const SHOWN_AT_FIRST = 5;

/** @param {{entry: Entry, journal: Journal}} props */
function EntryRow({ entry: { kind, record, old }, journal }) {
  return (
    <Stack accessible style={styles.lines}>
      <Text>
        <Text variant="strong">{titleOf(kind, record, journal)}</Text>
        <Text variant="small" tone="muted">{` · ${nounOf(kind, record)}`}</Text>
      </Text>
      {old &&
        changesInWords(kind, old, record, journal).map(({ label, from, to }) => (
          <Text key={label} variant="small">
            <Text variant="small" tone="muted">{`${label}: ${from} → `}</Text>
            {to}
          </Text>
        ))}
    </Stack>
  );
}

/** @param {{title: string, entries: Entry[], journal: Journal}} props */
function Entries({ title, entries, journal }) {
  return (
    <ShortList
      title={title}
      items={entries}
      atFirst={SHOWN_AT_FIRST}
      allLabel={`Show all ${entries.length}`}
      render={(entry) => <EntryRow entry={entry} journal={journal} />}
    >
      {entries.length > 1 && <Text tone="muted">{capitalize(tally(entries))}</Text>}
    </ShortList>
  );
}

/** @param {{plan: Plan, damaged: number}} props */
function Counts({ plan: { newerHere, mended, newPhotos, missingPhotos }, damaged }) {
  const lines = [
    { label: 'Photos added', total: newPhotos.length },
    { label: 'Edited here since', total: newerHere, detail: 'Your later edits stay.' },
    { label: 'Mended', total: mended, detail: 'Damaged here, but whole in the backup.' },
    {
      label: 'Damaged records',
      total: damaged,
      detail: 'They can’t be read, and are left out.',
      warn: true,
    },
    {
      label: 'Missing photos',
      total: missingPhotos,
      detail: 'The backup lacks them. Their records come without.',
      warn: true,
    },
  ].filter(({ total }) => total > 0);
  if (lines.length === 0) return null;
  return (
    <Card role="list">
      {lines.map(({ label, total, detail, warn }) => (
        <Stack key={label} gap="xs" accessible role="listitem">
          <Row spread top>
            <Text variant="strong" tone={warn ? 'warn' : 'ink'}>
              {label}
            </Text>
            <Text variant="strong" tone={warn ? 'warn' : 'ink'} style={styles.total}>
              {total}
            </Text>
          </Row>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </Stack>
      ))}
    </Card>
  );
}

/**
 * What a restore will do, or has done.
 * @param {{plan: Plan, damaged: number}} props
 */
export function RestorePreview({ plan, damaged }) {
  return (
    <Stack gap="lg">
      <Entries title="Deleted" entries={plan.deleted} journal={plan.merged} />
      <Entries title="Changed" entries={plan.changed} journal={plan.merged} />
      <Entries title="Added" entries={plan.added} journal={plan.merged} />
      <Counts plan={plan} damaged={damaged} />
    </Stack>
  );
}

/**
 * What the backup has and this journal has deleted, to choose from.
 * @param {{items: Plan['deletedSince'], chosen: string[], onChoose: (ids: string[]) => void}} props
 */
export function DeletedSince({ items, chosen, onChoose }) {
  const isChosen = new Set(chosen);
  return (
    <ShortList
      title="Deleted here since"
      items={items}
      atFirst={SHOWN_AT_FIRST}
      allLabel={`Show all ${items.length}`}
      render={(item) => (
        <DeletedRow
          // Its photo may be only in the backup.
          item={{ ...item, photoName: null }}
          note={isChosen.has(item.id) && 'comes back with the restore'}
          label={isChosen.has(item.id) ? 'Leave deleted' : 'Bring back'}
          onPress={() =>
            onChoose(
              isChosen.has(item.id) ? chosen.filter((id) => id !== item.id) : [...chosen, item.id],
            )
          }
        />
      )}
    >
      <Text tone="muted">They are in the backup, and stay deleted unless you ask for them.</Text>
      {items.length > 1 && chosen.length < items.length && (
        <Button
          label="Bring back all"
          variant="secondary"
          onPress={() => onChoose(items.map(({ id }) => id))}
        />
      )}
    </ShortList>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2 }, total: { flexShrink: 0 } });
