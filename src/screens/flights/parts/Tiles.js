import { Columns, Stack } from '../../../components/layout';
import { useIsWide } from '../../../components/theme';

/**
 * Cards one under the other, or two to a row on a tablet.
 * @param {{children: import('react').ReactElement[]}} props
 */
export function Tiles({ children }) {
  const rows = useIsWide()
    ? children.flatMap((_, at) =>
        at % 2 ? (
          []
        ) : (
          <Columns key={at} tiles>
            {children.slice(at, at + 2)}
          </Columns>
        ),
      )
    : children;
  return <Stack gap="sm">{rows}</Stack>;
}
