import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { LevelBar } from './LevelBar';

/**
 * How far a long job has come.
 * @param {{label: string, done: number, total: number}} props
 */
export function ProgressBar({ label, done, total }) {
  const percent = total > 0 ? Math.min(100, Math.floor((100 * done) / total)) : 0;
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
