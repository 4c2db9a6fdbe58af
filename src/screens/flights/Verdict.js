import { CircleCheckIcon, CircleXIcon, TriangleAlertIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';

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
