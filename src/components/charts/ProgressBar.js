import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { LevelBar } from './LevelBar';

/**
 * How far a long job has come.
 * @param {{label: string, percent: number}} props
 */
export function ProgressBar({ label, percent }) {
  return (
    <Stack
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row spread>
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="muted" style={{ flexShrink: 0 }}>{`${percent}%`}</Text>
      </Row>
      <LevelBar percent={percent} height={8} />
    </Stack>
  );
}
