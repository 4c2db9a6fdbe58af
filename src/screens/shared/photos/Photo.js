import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/frames/Sheet';
import { ZoomInIcon } from '../../../components/icons';
import { radius, space, useColors } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { MissingPhoto } from './MissingPhoto';
import { PhotoViewer } from './PhotoViewer';
import { StoredImage } from './StoredImage';

/**
 * A record's photo, which opens a full view.
 * @param {{name: string | null | undefined, label: string, cropped?: boolean}} props The label says
 *   what it shows. A `cropped` one fills a narrow frame.
 */
export function Photo({ name, label, cropped }) {
  const { surface, accent, accentSoft } = useColors();
  const [open, setOpen] = useState(false);
  if (!name) return null;
  return (
    <View style={[styles.frame, cropped && styles.cropped, { backgroundColor: surface }]}>
      <StoredImage
        name={name}
        size="full"
        fit={cropped ? 'cover' : 'contain'}
        whenMissing={<MissingPhoto />}
      >
        <Touchable
          aria-label={`View photo: ${label}`}
          onPress={() => setOpen(true)}
          style={StyleSheet.absoluteFill}
        >
          <View style={[styles.hint, { backgroundColor: accentSoft }]}>
            <ZoomInIcon size={20} color={accent} />
          </View>
        </Touchable>
      </StoredImage>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <PhotoViewer name={name} label={label} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 240, borderRadius: radius.card, overflow: 'hidden' },
  cropped: { minHeight: 200 },
  hint: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    padding: space.sm,
    borderRadius: radius.round,
  },
});
