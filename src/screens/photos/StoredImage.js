import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePhotoUri } from './usePhotoUri';

/**
 * A stored photo that fills its parent. Give it the name as its key.
 * @param {object} props
 * @param {string} props.name
 * @param {import('../../redux/photos/photo').PhotoSize} props.size
 * @param {import('react').ReactNode} props.whenMissing
 * @param {'cover' | 'contain'} [props.fit]
 * @param {import('react').ReactNode} [props.children] Shown over the photo.
 */
export function StoredImage({ name, size, whenMissing, fit = 'cover', children }) {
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
