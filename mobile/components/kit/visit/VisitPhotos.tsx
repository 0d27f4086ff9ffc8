import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { AddPhotoSheet } from '@/components/kit/photos/AddPhotoSheet';
import { useDevicePhotos } from '@/components/kit/photos/devicePhotos';
import { PhotoCamera } from '@/components/kit/photos/PhotoCamera';
import { PhotoGallery } from '@/components/kit/photos/PhotoGallery';
import type { GalleryPhoto } from '@/components/kit/photos/StoredPicture';
import type { KeepPhoto } from '@/components/kit/photos/usePhotoIntake';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { CameraIcon, CloudUploadIcon, HistoryIcon } from '@/constants/icons';
import { device, useDevice } from '@/stores/device';
import { FieldMarks, historyPath } from './FieldMarks';
import { TypedInput } from './TypedInput';
import { PLAIN_TEXT, useTypedField } from './useTypedField';
import { useVisitForm } from './visitForm';
import { belongsTo, equipmentIdOf, WorkSection } from './WorkSection';

interface AdderProps {
  unit?: VisitUnit;
  caption?: string;
  onClose: () => void;
}

function useKeepOnVisit({ unit, caption }: AdderProps): KeepPhoto {
  const { downloaded, scope } = useVisitForm();
  return useDevicePhotos({
    scope,
    ownerType: 'visit',
    ownerId: downloaded.id,
    equipmentId: equipmentIdOf(unit),
    caption: caption ?? null,
  });
}

export function VisitCamera(props: AdderProps): ReactElement {
  return <PhotoCamera keep={useKeepOnVisit(props)} onClose={props.onClose} />;
}

function VisitPhotoSheet(props: AdderProps): ReactElement {
  const { unit, onClose } = props;
  return <AddPhotoSheet subtitle={unit?.name} keep={useKeepOnVisit(props)} onClose={onClose} />;
}

function Caption({ photo, onLeave }: { photo: GalleryPhoto; onLeave: () => void }): ReactElement {
  const { downloaded } = useVisitForm();
  const address = { recordType: 'photo', recordId: photo.id, field: 'caption' } as const;
  const openHistory = (): void => {
    onLeave();
    router.push(historyPath(downloaded.id, address));
  };
  return (
    <>
      <TypedInput
        typed={useTypedField(address, PLAIN_TEXT)}
        label="Caption"
        suffix={
          <IconButton icon={HistoryIcon} label="History" variant="ghost" onPress={openHistory} />
        }
      />
      <FieldMarks recordType="photo" recordId={photo.id} onLeave={onLeave} />
    </>
  );
}

function UploadState({ photo }: { photo: GalleryPhoto }): ReactElement {
  const file = useDevice((engine) => engine.file(photo.fileKey));
  return (
    <>
      {file?.waiting && !file.problem && <Badge label="To upload" icon={CloudUploadIcon} />}
      {file?.waiting && file.problem && (
        <>
          <Badge label="Not uploaded" tone="danger" />
          <Text variant="caption" tone="danger">
            {file.problem.message}
          </Text>
        </>
      )}
      <FieldMarks recordType="photo" recordId={photo.id} />
    </>
  );
}

/** One unit's photos, or without a unit the whole visit's. */
export function PhotosSection({ unit }: { unit?: VisitUnit }): ReactElement {
  const { downloaded, scope, locked } = useVisitForm();
  const [adding, setAdding] = useState(false);
  const records = useDevice(({ view }) => view.where('photo', 'ownerId', downloaded.id));
  const photos = records
    .filter(({ values }) => belongsTo(unit, values))
    .flatMap(({ id, values: { fileKey, caption } }) => (fileKey ? [{ id, fileKey, caption }] : []));

  function remove({ id }: GalleryPhoto): void {
    const shown = records.find((record) => record.id === id);
    device()
      .edit({ scope, recordType: 'photo', recordId: id, values: { fileKey: null }, shown })
      // A failed write stays shown in the app's own warning.
      .catch(() => undefined);
  }

  return (
    <WorkSection
      title="Photos"
      count={photos.length}
      addLabel="Add photo"
      icon={CameraIcon}
      onAdd={() => setAdding(true)}
    >
      <PhotoGallery
        photos={photos}
        note={(photo) => <UploadState photo={photo} />}
        details={(photo, close) => <Caption photo={photo} onLeave={close} />}
        onRemove={locked ? undefined : remove}
      />
      {adding && <VisitPhotoSheet unit={unit} onClose={() => setAdding(false)} />}
    </WorkSection>
  );
}
