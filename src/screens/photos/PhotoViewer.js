import { useEffect, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MissingPhoto } from './MissingPhoto';
import { usePhotoUri } from './usePhotoUri';
import { useZoomGestures } from './useZoomGestures';
import { moved, reach, scaleToFit, WHOLE } from './zoom';
import { ZoomButtons } from './ZoomButtons';

/** @import { Move, Size } from './zoom' */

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
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { flexShrink: 0, pointerEvents: 'none' },
});
