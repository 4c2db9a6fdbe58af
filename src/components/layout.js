import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { InPane, radius, space, useIsWide, usePaint } from './theme';

/** @import { ReactNode } from 'react' */
/** @import { ViewProps } from 'react-native' */

/** @typedef {ViewProps & {gap?: keyof typeof space, grow?: boolean}} BoxProps */

/** @param {BoxProps} props */
export function Stack({ gap = 'md', grow, style, ...rest }) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

/** @param {BoxProps & {wrap?: boolean, top?: boolean, spread?: boolean}} props */
export function Row({ gap = 'sm', grow, wrap, top, spread, style, ...rest }) {
  const look = [styles.row, wrap && styles.wrap, top && styles.top, spread && styles.spread];
  return <View style={[gaps[gap], grow && styles.grow, look, style]} {...rest} />;
}

/**
 * Side by side on a tablet, one under the other on a phone.
 * @param {{children: ReactNode, tiles?: boolean}} props Tiles sit close, and are equally tall.
 */
export function Columns({ children, tiles }) {
  const wide = useIsWide();
  return (
    <Stack gap={tiles ? 'sm' : wide ? 'xl' : 'lg'} style={wide && styles.columns}>
      {Children.toArray(children).map((column, index) => (
        <Stack key={index} grow={wide}>
          {tiles ? column : <View>{column}</View>}
        </Stack>
      ))}
    </Stack>
  );
}

/**
 * One side of a tablet's screen, laid out as a phone is. Without a width it takes the room left.
 * @param {{width?: import('react-native').DimensionValue, children: ReactNode}} props
 */
export function Pane({ width, children }) {
  return (
    <View style={[styles.pane, width ? { width } : styles.grow]}>
      <InPane value>{children}</InPane>
    </View>
  );
}

/**
 * Two short fields on one line.
 * @param {{children: ReactNode}} props
 */
export function Pair({ children }) {
  return (
    <Row top gap="md">
      {Children.map(children, (field) => (
        <Stack grow>{field}</Stack>
      ))}
    </Row>
  );
}

/** @param {BoxProps & {title?: string}} props */
export function Card({ title, children, style, ...rest }) {
  const { fill } = usePaint();
  return (
    <Stack style={[styles.card, fill.surface, style]} {...rest}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </Stack>
  );
}

/** @param {{children: ReactNode}} props */
export function Heading({ children }) {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  pane: { alignSelf: 'stretch' },
  columns: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  card: { borderRadius: radius.card, padding: space.lg },
});
