import { View } from 'react-native';
import { Card } from '../../components/layout';
import { Text } from '../../components/Text';
import { shortened } from '../../redux/common/text';
import { rowNumbers } from './words';

/** @import { FilePlan } from '../../redux/import/planFile' */

/**
 * Whatever the import does that the file does not spell out.
 * @param {{file: FilePlan}} props
 */
export function NoticesCard({ file: { notices, titles } }) {
  const lines = notices.map(({ text, example, rows }) => {
    const quoted = example
      ? `${rows.length > 1 ? ', such as' : ':'} “${shortened(example, 40)}”`
      : '';
    return { text, where: rowNumbers(rows) + quoted };
  });
  if (titles.length) {
    const where = titles.map((title) => `“${shortened(title, 40)}”`).join(', ');
    lines.push({ text: 'What stands above the column names is skipped.', where });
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
