import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ChevronLeftIcon, ChevronRightIcon, TrashIcon } from '@/constants/icons';
import { DarkStage } from './DarkStage';
import { StoredPicture, type GalleryPhoto } from './StoredPicture';

export interface PhotoViewerProps {
  photos: readonly GalleryPhoto[];
  shown: GalleryPhoto;
  /** Null closes the viewer. */
  onShow: (photoId: string | null) => void;
  /** Goes under the picture in place of its plain caption, such as a field to edit it. */
  details?: (photo: GalleryPhoto, close: () => void) => ReactNode;
  onRemove?: (photo: GalleryPhoto) => void;
  /** Unless any of them may be removed. */
  canRemove?: (photo: GalleryPhoto) => boolean;
}

export function PhotoViewer({
  photos,
  shown,
  onShow,
  details,
  onRemove,
  canRemove = () => true,
}: PhotoViewerProps): ReactElement {
  const [removing, setRemoving] = useState<string | null>(null);
  const index = photos.indexOf(shown);
  const close = (): void => onShow(null);
  const stepButton = (label: string, by: 1 | -1): ReactElement => (
    <IconButton
      icon={by === 1 ? ChevronRightIcon : ChevronLeftIcon}
      label={label}
      variant="onDark"
      disabled={!photos[index + by]}
      onPress={() => onShow(photos[index + by]?.id ?? null)}
    />
  );

  // Asked here, so that the picture stays in view.
  const question = (
    <Card>
      <Text variant="strong">Remove this photo?</Text>
      <Row>
        <Button grow label="Keep" variant="secondary" onPress={() => setRemoving(null)} />
        <Button grow label="Remove" variant="danger" onPress={() => onRemove?.(shown)} />
      </Row>
    </Card>
  );
  const caption = details ? (
    <Card key={shown.id}>{details(shown, close)}</Card>
  ) : (
    <Text color="onDark">{shown.caption}</Text>
  );

  return (
    <DarkStage
      title={`Photo ${index + 1} of ${photos.length}`}
      onClose={close}
      tools={
        onRemove &&
        canRemove(shown) && (
          <IconButton
            icon={TrashIcon}
            label="Remove photo"
            variant="onDark"
            onPress={() => setRemoving(shown.id)}
          />
        )
      }
      controls={
        <>
          {photos.length > 1 && (
            <Row justify="space-between">
              {stepButton('Previous photo', -1)}
              {stepButton('Next photo', 1)}
            </Row>
          )}
          {removing === shown.id ? question : caption}
        </>
      }
    >
      <ScrollView key={shown.id} maximumZoomScale={4} contentContainerStyle={styles.fill}>
        <View style={styles.fill}>
          <StoredPicture photo={shown} fit="contain" />
        </View>
      </ScrollView>
    </DarkStage>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
