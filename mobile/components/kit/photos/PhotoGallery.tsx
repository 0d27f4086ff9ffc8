import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';
import { StoredPicture, type GalleryPhoto } from './StoredPicture';

interface PhotoGalleryProps extends Omit<PhotoViewerProps, 'shown' | 'onShow'> {
  /** Goes under a thumbnail, such as why its upload failed. */
  note?: (photo: GalleryPhoto) => ReactNode;
}

/** Thumbnails that open a full-screen view. */
export function PhotoGallery({ note, ...viewer }: PhotoGalleryProps): ReactElement | null {
  const { photos } = viewer;
  const [shownId, setShownId] = useState<string | null>(null);
  const shown = photos.find(({ id }) => id === shownId);
  if (photos.length === 0) return null;
  return (
    <Row wrap align="flex-start">
      {photos.map((photo, index) => (
        <Stack key={photo.id} gap="xs" style={styles.cell}>
          <Tappable aria-label={`Open photo ${index + 1}`} onPress={() => setShownId(photo.id)}>
            <View style={styles.thumbnail}>
              <StoredPicture photo={photo} fit="cover" />
            </View>
          </Tappable>
          {photo.caption ? (
            <Text variant="small" numberOfLines={2}>
              {photo.caption}
            </Text>
          ) : null}
          {note?.(photo)}
        </Stack>
      ))}
      {shown && <PhotoViewer {...viewer} shown={shown} onShow={setShownId} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: '48%', maxWidth: 200 },
  thumbnail: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
