import { useEffect, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  ZoomInIcon,
  ZoomOutIcon,
} from '../../../components/icons';
import { Row } from '../../../components/layout';
import { space } from '../../../components/theme';
import { MissingPhoto } from './MissingPhoto';
import { usePhotoUri } from './usePhotoUri';
import { useZoomGestures } from './useZoomGestures';
import { MAX_ZOOM, moved, reach, scaleToFit, WHOLE } from './zoom';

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
function ZoomButtons({ position, reach, frame, onMove }) {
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

const DOUBLE_TAP_ZOOM = 3;

/** @type {object} Keeps a browser from zooming or scrolling the page under a gesture. */
const OWN_GESTURES = { touchAction: 'none', userSelect: 'none' };

/**
 * A whole photo, to be zoomed and moved.
 * @param {{name: string, label: string}} props
 */
export function PhotoViewer({ name, label }) {
  const uri = usePhotoUri(name, 'full');
  const [picture, setPicture] = useState(/** @type {Size | null | undefined} */ (undefined));
  useEffect(() => {
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setPicture({ width, height }),
        () => setPicture(null),
      );
  }, [uri]);

  if (uri === null || picture === null) return <MissingPhoto />;
  return uri && picture ? <Zoomable uri={uri} picture={picture} label={label} /> : null;
}

/** @param {{uri: string, picture: Size, label: string}} props */
function Zoomable({ uri, picture, label }) {
  const [frame, setFrame] = useState(/** @type {Size} */ (useWindowDimensions()));
  const [wanted, setWanted] = useState(WHOLE);
  // Turning the device changes what is within reach.
  const position = moved(wanted, {}, picture, frame);
  const move = (/** @type {Move} */ how) => setWanted((now) => moved(now, how, picture, frame));
  const gestures = useZoomGestures(frame, move, (from) =>
    move({ factor: position.zoom > 1 ? 0 : DOUBLE_TAP_ZOOM, from }),
  );
  const transform = [
    { translateX: position.x },
    { translateY: position.y },
    { scale: scaleToFit(picture, frame) * position.zoom },
  ];

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Photo: ${label}`}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={[styles.frame, OWN_GESTURES]}
        {...gestures}
      >
        {/* Phones decode a picture at the size it is laid out, so that is its full size. */}
        <View testID="zoomed-photo" style={[styles.picture, picture, { transform }]}>
          <Image
            source={{ uri }}
            resizeMethod="none"
            accessibilityIgnoresInvertColors
            style={picture}
          />
        </View>
      </View>
      <ZoomButtons
        position={position}
        reach={reach(position.zoom, picture, frame)}
        frame={frame}
        onMove={move}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingTop: space.sm },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { flexShrink: 0, pointerEvents: 'none' },
});
