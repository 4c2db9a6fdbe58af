import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { listWords, plural } from '../../redux/common/text';

/** @import { Plan } from '../../redux/backup/restore' */
/** @import { Kind } from '../../redux/journal' */

/** @param {{label: string, counts: Map<Kind, number>}} props */
function Outcome({ label, counts }) {
  const kinds = [...counts].sort((a, b) => b[1] - a[1]);
  const total = kinds.reduce((sum, [, count]) => sum + count, 0);
  const detail = listWords(kinds.map(([{ noun }, count]) => plural(count, noun)));
  return <Line label={label} total={total} detail={detail} />;
}

/** @param {{label: string, total: number, detail?: string, warn?: boolean}} props */
function Line({ label, total, detail, warn }) {
  const tone = warn ? 'warn' : total ? 'ink' : 'muted';
  return (
    <Stack gap="xs" accessible role="listitem">
      <Row spread top>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        <Text variant="strong" tone={tone} style={{ flexShrink: 0 }}>
          {total}
        </Text>
      </Row>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

/**
 * What a restore will do, or has done.
 * @param {{plan: Plan, damaged: number}} props
 */
export function MergeCounts({ plan, damaged }) {
  const { counts, joined, mended, newPhotos, missingPhotos } = plan;
  const extras = [
    { label: 'Photos added', total: newPhotos.length },
    { label: 'Joined again', total: joined, detail: 'Their bottle or flight is back.' },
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
  ];
  return (
    <Card role="list">
      <Outcome label="New" counts={counts.added} />
      <Outcome label="Newer in the backup" counts={counts.newer} />
      <Outcome label="Kept, because newer here" counts={counts.kept} />
      {counts.same.size > 0 && <Outcome label="Already here" counts={counts.same} />}
      {extras.map((line) => line.total > 0 && <Line key={line.label} {...line} />)}
    </Card>
  );
}
