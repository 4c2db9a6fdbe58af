import { CheckRow } from '../../../components/forms/CheckRow';
import { CircleCheckIcon, CircleXIcon, TriangleAlertIcon } from '../../../components/icons';
import { Card, Heading, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useColors } from '../../../components/theme';
import { READY_FROM } from '../../../redux/features/planner/readiness';

/** @import { PlanReport } from '../../../redux/features/flights/planReport' */

const LOOKS = /** @type {const} */ ({
  pass: { Icon: CircleCheckIcon, tone: 'good', word: 'Pass' },
  warn: { Icon: TriangleAlertIcon, tone: 'warn', word: 'Warn' },
  fail: { Icon: CircleXIcon, tone: 'bad', word: 'Fail' },
});

/**
 * A result in shape, color and words at once.
 * @param {{result: keyof typeof LOOKS, label?: string, large?: boolean}} props
 */
export function Verdict({ result, label, large }) {
  const { Icon, tone, word } = LOOKS[result];
  const color = useColors()[tone];
  return (
    <Row gap="xs">
      <Icon size={large ? 22 : 17} color={color} style={{ flexShrink: 0 }} />
      <Text variant={large ? 'heading' : 'label'} tone={tone}>
        {label ?? word}
      </Text>
    </Row>
  );
}

/**
 * The score, checks, notes and checklist of a lineup. Without `onTick` it is read-only.
 * @param {{report: PlanReport, onTick?: (id: string) => void}} props
 */
export function ReportCards({
  report: { readiness, deductions, checks, notes, checklist },
  onTick,
}) {
  if (readiness === null) return null;
  return (
    <Stack gap="sm">
      <Card>
        <Heading>Readiness {readiness}</Heading>
        {deductions.length + checks.length === 0 && (
          <Text tone="muted">Nothing is missing for this flight.</Text>
        )}
        {deductions.length > 0 && (
          <Text variant="small" tone="muted">
            Out of 100. A flight is ready from {READY_FROM}.
          </Text>
        )}
        {deductions.map(({ points, reason }, index) => (
          <Row key={index} top spread accessible>
            <Text>{reason}</Text>
            <Text variant="strong" tone="bad" style={{ flexShrink: 0 }}>
              −{points}
            </Text>
          </Row>
        ))}
        {checks.length > 0 && (
          <Text variant="label" tone="muted" role="heading" aria-level={3}>
            Checks
          </Text>
        )}
        {checks.map(({ result, text }) => (
          <Stack key={text} accessible style={{ gap: 2 }}>
            <Verdict result={result} />
            <Text>{text}</Text>
          </Stack>
        ))}
      </Card>
      {notes.length > 0 && (
        <Card title="Planner notes" gap="sm">
          {notes.map((note, index) => (
            <Text key={index}>{note}</Text>
          ))}
        </Card>
      )}
      <Card title="Checklist" gap="xs">
        {checklist.map(({ id, text, done }) =>
          onTick ? (
            <CheckRow key={id} label={text} checked={done} onToggle={() => onTick(id)} />
          ) : (
            <Text key={id}>{text}</Text>
          ),
        )}
      </Card>
    </Stack>
  );
}
