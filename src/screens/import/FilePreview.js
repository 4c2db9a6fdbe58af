import { Choice } from '../../components/forms/Chip';
import { Card, Columns, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinFacts } from '../shared/joinFacts';
import { ColumnsCard } from './ColumnsCard';
import { FirstRecords } from './FirstRecords';
import { NoticesCard } from './NoticesCard';
import { SkippedRows } from './SkippedRows';
import { counted } from './words';

/** @import { Choices } from '../../redux/import/planFile' */
/** @import { Plan } from '../../redux/import/readImport' */

const FORMATS = {
  sheet: 'A spreadsheet',
  whiskybase: 'A Whiskybase export',
  bottles: "This app's bottles",
  tastings: "This app's tastings",
};

/**
 * @param {object} props
 * @param {Plan['files'][number]} props.file
 * @param {Choices['answers']} props.answers Those just given, which the plan may not have yet.
 * @param {(change: (before: Choices) => Choices) => void} props.onChoose
 */
export function FilePreview({ file, answers, onChoose }) {
  const { name, format, rowCount, questions, leftOut, known } = file;
  return (
    <Columns>
      <Stack gap="lg">
        <Card title={name} gap="lg">
          <Text tone="muted">
            {joinFacts(
              FORMATS[format],
              counted(rowCount, 'row'),
              leftOut.length > 0 && `${leftOut.length} left out`,
              known.length > 0 && `${known.length} in your journal already`,
            )}
          </Text>
          {questions.map(({ id, label, options, value, hint }) => (
            <Stack key={id} gap="xs">
              <Choice
                label={label}
                options={options.map((option) => option.value)}
                titleOf={(one) => options.find((option) => option.value === one)?.title ?? one}
                value={answers?.[id] ?? value}
                onChange={(answer) =>
                  onChoose((before) => ({
                    ...before,
                    answers: { ...before.answers, [id]: answer },
                  }))
                }
              />
              {hint ? (
                <Text variant="small" tone="muted">
                  {hint}
                </Text>
              ) : null}
            </Stack>
          ))}
        </Card>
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
