import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { onArrival } from '../../../redux/device/photos/arrivals';
import { usePhotoUri } from './usePhotoUri';

/**
 * @typedef {object} Props
 * @property {string} name
 * @property {import('../../../redux/device/photos/photo').PhotoSize} size
 * @property {import('react').ReactNode} whenMissing
 * @property {'cover' | 'contain'} [fit]
 * @property {import('react').ReactNode} [children] Shown over the photo.
 */

/**
 * A stored photo that fills its parent. A missing one appears when a restore brings it.
 * @param {Props} props
 */
export function StoredImage(props) {
  const { name } = props;
  const [arrivals, setArrivals] = useState(0);
  useEffect(() => onArrival((arrived) => arrived === name && setArrivals((n) => n + 1)), [name]);
  // The key also keeps a recycled row from showing the photo of the row before.
  return <Attempt key={`${name} ${arrivals}`} {...props} />;
}

/** @param {Props} props */
function Attempt({ name, size, whenMissing, fit = 'cover', children }) {
  const uri = usePhotoUri(name, size);
  const [failed, setFailed] = useState(false);
  if (failed || uri === null) return whenMissing;
  if (!uri) return null;
  return (
    <>
      <Image
        testID={`photo-${size}`}
        source={{ uri }}
        resizeMode={fit}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
}
