import { Text as NativeText } from 'react-native';
import { Text } from './Text';
import { type, useColors } from './theme';

/**
 * Text with some of it marked, such as the words that a search found.
 * @param {Omit<Parameters<typeof Text>[0], 'children'> & {text: string, ranges: readonly (readonly number[])[]}} props
 *   A range is `[start, end]`, without its end. Ranges may overlap and come in any order.
 */
export function Highlighted({ text, ranges, ...rest }) {
  const { ink, accentSoft } = useColors();
  const mark = { fontFamily: type.strong.fontFamily, color: ink, backgroundColor: accentSoft };
  const pieces = [];
  let done = 0;
  for (const [start, end] of [...ranges].sort(([a], [b]) => a - b)) {
    const from = Math.max(start, done);
    if (end <= from) continue;
    pieces.push(
      text.slice(done, from),
      <NativeText key={from} testID="highlight" style={mark}>
        {text.slice(from, end)}
      </NativeText>,
    );
    done = end;
  }
  return (
    <Text {...rest}>
      {pieces}
      {text.slice(done)}
    </Text>
  );
}
