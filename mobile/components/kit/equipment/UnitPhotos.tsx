import { useState, type ReactElement } from 'react';
import { canChangePhoto } from '@emw/core/rules/writeRules';
import { attach, detach, upload } from '@/components/kit/documents/attachments';
import { AddPhotoSheet } from '@/components/kit/photos/AddPhotoSheet';
import { PhotoGallery } from '@/components/kit/photos/PhotoGallery';
import type { GalleryPhoto } from '@/components/kit/photos/StoredPicture';
import { useAuthor } from '@/components/kit/records/useWritableFields';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CameraIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { PHOTO_MIME } from '@/lib/platform/photoFile';
import { useWriteLock } from '@/stores/session';
import { useUnitRecords, type UnitSource } from './useUnitRecords';

export function UnitPhotos(source: UnitSource): ReactElement {
  const { unitId, downloaded } = source;
  const list = useUnitRecords('photo', source);
  const [adding, setAdding] = useState(false);
  const locked = useWriteLock() !== null || downloaded;
  const author = useAuthor();
  const recordOf = ({ id }: GalleryPhoto): Labelled<'photo'> =>
    list.data!.find((photo) => photo.id === id)!;
  return (
    <Section
      title="Photos"
      action={
        !downloaded && (
          <WriteButton
            label="Add photo"
            icon={CameraIcon}
            variant="soft"
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <RemoteView remote={list} quiet>
        {(photos) =>
          photos.length === 0 ? (
            <Text color="muted">None added.</Text>
          ) : (
            <PhotoGallery
              photos={photos}
              canRemove={(photo) => !locked && canChangePhoto(author, recordOf(photo))}
              onRemove={(photo) => detach('photo', recordOf(photo))}
            />
          )
        }
      </RemoteView>
      {adding && (
        <AddPhotoSheet
          keep={async (bytes) =>
            attach(
              'photo',
              { ownerType: 'equipment', ownerId: unitId },
              await upload(bytes, PHOTO_MIME),
            )
          }
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
