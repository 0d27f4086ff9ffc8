import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import { canChangePhoto } from '@emw/core/rules/writeRules';
import { AddPhotoSheet } from '@/components/kit/photos/AddPhotoSheet';
import { PhotoGallery } from '@/components/kit/photos/PhotoGallery';
import type { GalleryPhoto } from '@/components/kit/photos/StoredPicture';
import { changeRecord } from '@/components/kit/records/useChange';
import { useAuthor } from '@/components/kit/records/useWritableFields';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { attempt } from '@/lib/attempt';
import { IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CameraIcon, DownloadIcon, PaperclipIcon, TrashIcon } from '@/constants/icons';
import { api } from '@/lib/api/client';
import { postJson } from '@/lib/api/json';
import { pathOf, type Labelled } from '@/lib/api/records';
import { multipartOf } from '@/lib/api/syncTransport';
import { downloadAndShare } from '@/lib/platform/download';
import { newId } from '@/lib/platform/ids';
import { PHOTO_MIME } from '@/lib/platform/photoFile';
import { useRole, useWriteLock } from '@/stores/session';
import { useUnitRecords, type UnitSource } from './useUnitRecords';

type Kind = 'photo' | 'document';

const ANY_FILE = 'application/octet-stream';

async function attach(
  type: Kind,
  ownerId: string,
  bytes: Uint8Array,
  mime: string,
  caption?: string,
): Promise<void> {
  const upload = multipartOf({ key: newId(), mime, bytes }, caption?.match(/\.\w+$/)?.[0]);
  const { data } = await api.request<{ fileKey: string }>({
    method: 'POST',
    url: '/files',
    timeout: 0,
    ...upload,
  });
  const takenAt = new Date().toISOString();
  await postJson(pathOf(type), {
    ownerType: 'equipment',
    ownerId,
    fileKey: data.fileKey,
    mime,
    caption,
    takenAt,
  });
}

const detach = (type: Kind, record: Labelled<Kind>): void =>
  void attempt('It was not removed', () => changeRecord(type, record, { fileKey: null }));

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
          keep={(bytes) => attach('photo', unitId, bytes, PHOTO_MIME)}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}

const nameOf = ({ caption }: Labelled<'document'>): string => caption || 'Document';

function DocumentRow({
  document,
  removable,
}: {
  document: Labelled<'document'>;
  removable: boolean;
}): ReactElement {
  const name = nameOf(document);
  const offer = {
    url: `/files/${document.fileKey}`,
    params: {},
    name,
    mime: document.mime ?? ANY_FILE,
  };
  async function remove(): Promise<void> {
    if (await confirm({ title: `Remove ${name}?`, confirmLabel: 'Remove', destructive: true }))
      detach('document', document);
  }
  return (
    <ListRow
      title={name}
      trailing={
        <Row gap="xs">
          <IconButton
            icon={DownloadIcon}
            label={`Download ${name}`}
            variant="ghost"
            onPress={() => void attempt('It could not be opened', () => downloadAndShare(offer))}
          />
          {removable && (
            <IconButton
              icon={TrashIcon}
              label={`Remove ${name}`}
              variant="ghost"
              onPress={() => void remove()}
            />
          )}
        </Row>
      }
    />
  );
}

export function UnitDocuments(source: UnitSource): ReactElement {
  const { unitId, downloaded } = source;
  const list = useUnitRecords('document', source);
  const [busy, setBusy] = useState(false);
  const writes = canCreate(useRole(), 'document') && !downloaded;
  const removable = useWriteLock() === null && writes;
  async function add(): Promise<void> {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    setBusy(true);
    for (const { uri, name, mimeType } of assets ?? []) {
      await attempt(`${name} was not added`, async () => {
        const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
        await attach('document', unitId, bytes, mimeType || ANY_FILE, name);
      });
    }
    setBusy(false);
  }
  return (
    <Section
      title="Documents"
      action={
        writes && (
          <WriteButton
            label="Add document"
            icon={PaperclipIcon}
            variant="soft"
            busy={busy}
            onPress={() => void add()}
          />
        )
      }
    >
      <RemoteView remote={list} quiet>
        {(documents) => {
          if (documents.length === 0) return <Text color="muted">None added.</Text>;
          return (
            <ListGroup>
              {documents.map((document) =>
                downloaded ? (
                  <ListRow key={document.id} title={nameOf(document)} />
                ) : (
                  <DocumentRow key={document.id} {...{ document, removable }} />
                ),
              )}
            </ListGroup>
          );
        }}
      </RemoteView>
    </Section>
  );
}
