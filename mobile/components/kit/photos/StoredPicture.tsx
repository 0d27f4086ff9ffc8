import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CloudOffIcon } from '@/constants/icons';
import { colors, space } from '@/constants/theme';
import { useFileUri } from '@/lib/device/useFileUri';

export interface GalleryPhoto {
  id: string;
  fileKey: string;
  caption: string | null;
}

interface StoredPictureProps {
  photo: GalleryPhoto;
  fit: 'cover' | 'contain';
}

/** Fills its parent, and says so when the file cannot be had. */
export function StoredPicture({ photo, fit }: StoredPictureProps): ReactElement {
  const { uri, missing } = useFileUri(photo.fileKey);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={photo.caption || 'Photo'}
        resizeMode={fit}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Stack gap="xs" align="center" justify="center" style={[StyleSheet.absoluteFill, styles.blank]}>
      {missing ? (
        <>
          <CloudOffIcon color={colors.neutral} size={22} />
          <Text variant="caption" tone="neutral" align="center">
            Not on this device yet
          </Text>
        </>
      ) : (
        <ActivityIndicator aria-hidden color={colors.forest} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  blank: { padding: space.sm, backgroundColor: colors.neutralSoft },
});
