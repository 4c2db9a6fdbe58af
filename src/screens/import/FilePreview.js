import { useMemo } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Card, Columns, Heading, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinFacts, shortened } from '../../redux/common/text';
import { ShortList } from '../shared/ShortList';
import { ChangesCard } from './ChangesCard';
import { ColumnsCard } from './ColumnsCard';
import { FirstRecords } from './FirstRecords';
import { QuestionField } from './QuestionField';
import { counted, rowNumbers, tally } from './words';

/** @import { Choices, FilePlan } from '../../redux/features/import/planFile' */
/** @import { SkippedRow } from '../../redux/features/import/rows/outcome' */
/** @import { OnAnswer } from './QuestionField' */

/**
 * Whatever the import does that the file does not spell out.
 * @param {{file: FilePlan}} props
 */
function NoticesCard({ file: { notices, titles } }) {
  const lines = notices.map(({ text, example, rows }) => {
    const quoted = example
      ? `${rows.length > 1 ? ', such as' : ':'} “${shortened(example, 40)}”`
      : '';
    return { text, where: rowNumbers(rows) + quoted };
  });
  if (titles.length) {
    const where = titles.map((title) => `“${shortened(title, 40)}”`).join(', ');
    lines.push({ text: 'What stands above the table is skipped.', where });
  }
  if (lines.length === 0) return null;
  return (
    <Card title="Good to know">
      {lines.map(({ text, where }) => (
        <View key={text} accessible>
          <Text>{text}</Text>
          <Text variant="small" tone="muted">
            {where}
          </Text>
        </View>
      ))}
    </Card>
  );
}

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
function SkippedRows({ title, rows }) {
  const items = useMemo(() => rows.map((row) => ({ ...row, id: String(row.row) })), [rows]);
  const allLabel = `Show all ${counted(rows.length, 'row')}`;
  return <ShortList title={title} items={items} render={render} allLabel={allLabel} />;
}

const FORMATS = {
  sheet: 'A spreadsheet',
  whiskybase: 'A Whiskybase export',
  bottles: "This app's bottles",
  tastings: "This app's tastings",
  scores: "This app's guest scores",
};

/**
 * @param {object} props
 * @param {FilePlan} props.file
 * @param {Choices['answers']} props.answers Those just given, which the plan may not have yet.
 * @param {(change: (before: Choices) => Choices) => void} props.onChoose
 */
export function FilePreview({ file, answers, onChoose }) {
  const { name, format, rowCount, hasNames, isRemembered, leftOut, known, updates, conflicts } =
    file;
  const questions = file.questions.map((one) => ({
    ...one,
    value: answers?.[one.id] ?? one.value,
  }));
  const [changes, clashes] = ['changes', 'conflicts'].map((id) =>
    questions.find((one) => one.id === id),
  );
  const updatesInWords = useMemo(() => tally(updates), [updates]);
  /** @type {OnAnswer} Another sheet has other columns, so it starts afresh. */
  const onAnswer = (id, value) =>
    onChoose((before) =>
      id === 'sheet'
        ? { answers: { sheet: value } }
        : { ...before, answers: { ...before.answers, [id]: value } },
    );
  return (
    <Columns>
      <Stack gap="lg">
        <Card gap="lg">
          <Stack gap="xs">
            <Heading>{name}</Heading>
            <Text tone="muted">
              {joinFacts(
                FORMATS[format],
                counted(rowCount, 'row'),
                leftOut.length > 0 && `${leftOut.length} left out`,
                known.length > 0 && `${known.length} in your journal already`,
                isRemembered && 'read as last time',
              )}
            </Text>
          </Stack>
          {!hasNames && (
            <ErrorBanner text="No column is taken for the name. Choose one under Columns." />
          )}
          {questions
            .filter((question) => question !== changes && question !== clashes)
            .map((question) => (
              <QuestionField key={question.id} question={question} onAnswer={onAnswer} />
            ))}
        </Card>
        <ChangesCard
          title="Changed in the file"
          changes={updates}
          label={`Update ${updatesInWords}`}
          checked={changes?.value === 'update'}
          onToggle={() => onAnswer('changes', changes?.value === 'update' ? 'leave' : 'update')}
        />
        <ChangesCard
          title="Set otherwise in the app"
          hint="What you have set in the app stays, unless you tick the box."
          changes={conflicts}
          label="Take the file’s values"
          checked={clashes?.value === 'file'}
          onToggle={() => onAnswer('conflicts', clashes?.value === 'file' ? 'mine' : 'file')}
        />
        <SkippedRows title="Left out" rows={leftOut} />
        <FirstRecords file={file} />
        <NoticesCard file={file} />
        <SkippedRows title="In your journal already" rows={known} />
      </Stack>
      <ColumnsCard
        file={file}
        onAssign={(at, field) =>
          onChoose((before) => ({ ...before, columns: [...(before.columns ?? []), [at, field]] }))
        }
      />
    </Columns>
  );
}
