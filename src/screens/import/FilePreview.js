import { ErrorBanner } from '../../components/ErrorBanner';
import { Chip } from '../../components/forms/Chip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Card, Columns, Heading, Row, Stack } from '../../components/layout';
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
  const { name, format, rowCount, hasNames, questions, leftOut, known } = file;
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
              )}
            </Text>
          </Stack>
          {!hasNames && (
            <ErrorBanner text="No column is taken for the name. Choose one under Columns." />
          )}
          {questions.map(({ id, label, options, value, hint }) => (
            <FieldFrame key={id} label={label} hint={hint}>
              <Row wrap role="radiogroup" aria-label={label}>
                {options.map((option) => (
                  <Chip
                    key={option.value}
                    role="radio"
                    perRow={options.length}
                    label={option.title}
                    selected={option.value === (answers?.[id] ?? value)}
                    onPress={() =>
                      onChoose((before) => ({
                        ...before,
                        answers: { ...before.answers, [id]: option.value },
                      }))
                    }
                  />
                ))}
              </Row>
            </FieldFrame>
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
