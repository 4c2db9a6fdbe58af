import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ImageOffIcon } from '../../../components/icons';
import { radius, useColors } from '../../../components/theme';
import { StoredImage } from './StoredImage';

/** A photo in a list row. Screen readers pass over it, since the row names its record. */
export const Thumbnail = memo(
  /** @param {{name: string | null | undefined, size?: number}} props */
  function Thumbnail({ name, size = 56 }) {
    const { line, muted } = useColors();
    if (!name) return null;
    return (
      <View aria-hidden style={[styles.box, { width: size, height: size, backgroundColor: line }]}>
        <StoredImage
          name={name}
          size="thumb"
          whenMissing={<ImageOffIcon testID="photo-missing" size={size / 2.5} color={muted} />}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});
