import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  ZoomInIcon,
  ZoomOutIcon,
} from '../../components/icons';
import { Row } from '../../components/layout';
import { space } from '../../components/theme';
import { MAX_ZOOM } from './zoom';

/** @import { Move, Point, Position, Size } from './zoom' */

/** `x` and `y` are the way that the picture moves. */
const DIRECTIONS = [
  { label: 'Look left', icon: ChevronLeftIcon, x: 1, y: 0 },
  { label: 'Look up', icon: ChevronUpIcon, x: 0, y: 1 },
  { label: 'Look down', icon: ChevronDownIcon, x: 0, y: -1 },
  { label: 'Look right', icon: ChevronRightIcon, x: -1, y: 0 },
];

/**
 * All that the gestures do, for one thumb or a keyboard.
 * @param {{position: Position, reach: Point, frame: Size, onMove: (move: Move) => void}} props
 */
export function ZoomButtons({ position, reach, frame, onMove }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.bar, { paddingBottom: bottom + space.sm }]}>
      <IconButton
        filled
        instant
        label="Zoom out"
        icon={ZoomOutIcon}
        disabled={position.zoom === 1}
        onPress={() => onMove({ factor: 1 / 2 })}
      />
      {DIRECTIONS.map(({ x, y, ...button }) => (
        <IconButton
          key={button.label}
          {...button}
          instant
          disabled={x ? x * position.x >= reach.x : y * position.y >= reach.y}
          onPress={() => onMove({ to: { x: (x * frame.width) / 2, y: (y * frame.height) / 2 } })}
        />
      ))}
      <IconButton
        filled
        instant
        label="Zoom in"
        icon={ZoomInIcon}
        disabled={position.zoom === MAX_ZOOM}
        onPress={() => onMove({ factor: 2 })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'center', paddingTop: space.sm } });
