import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import { documentsOf } from '@emw/core/sync/device/documents';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { DownloadIcon, PaperclipIcon, TrashIcon } from '@/constants/icons';
import { problemOf } from '@/lib/api/problem';
import { useRecords, type Labelled } from '@/lib/api/records';
import { attempt } from '@/lib/attempt';
import { formatCount } from '@/lib/format';
import { downloadAndShare } from '@/lib/platform/download';
import { useDevice } from '@/stores/device';
import { useRole, useWriteLock } from '@/stores/session';
import { ANY_FILE, attach, detach, uploadPicked, type Owner } from './attachments';
import { DownloadedDocuments } from './DownloadedDocuments';

const NONE = <Text color="muted">None added.</Text>;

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
    if (
      await confirm({
        title: `Remove ${name}?`,
        message: 'Technicians can then no longer open it from here.',
        confirmLabel: 'Remove',
        destructive: true,
      })
    )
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

function StoredDocuments(owner: Owner): ReactElement {
  const list = useRecords('document', { ownerId: owner.ownerId, limit: 500 });
  const [busy, setBusy] = useState(false);
  const [refused, setRefused] = useState<string[]>([]);
  const writes = canCreate(useRole(), 'document');
  const removable = useWriteLock() === null && writes;

  async function add(): Promise<void> {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    setBusy(true);
    setRefused([]);
    for (const picked of assets ?? []) {
      try {
        await attach('document', owner, await uploadPicked(picked));
      } catch (error) {
        setRefused((earlier) => [...earlier, `${picked.name}: ${problemOf(error).message}`]);
      }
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
      {refused.length > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(refused.length, 'document was', 'documents were')} not added`}
          message={refused.join('\n')}
          onDismiss={() => setRefused([])}
        />
      )}
      <RemoteView remote={list} quiet>
        {(all) => {
          const documents = all.filter(({ fileKey }) => fileKey !== null);
          if (documents.length === 0) return NONE;
          return (
            <ListGroup>
              {documents.map((document) => (
                <DocumentRow key={document.id} {...{ document, removable }} />
              ))}
            </ListGroup>
          );
        }}
      </RemoteView>
    </Section>
  );
}

/** A unit's or a site's documents. */
export function DocumentSection({
  downloaded,
  ...owner
}: Owner & { downloaded?: boolean }): ReactElement {
  const holdsAny = useDevice(({ view }) => documentsOf(view, owner.ownerId).length > 0);
  if (!downloaded) return <StoredDocuments {...owner} />;
  return (
    <Section title="Documents">
      {holdsAny ? <DownloadedDocuments ownerId={owner.ownerId} /> : NONE}
    </Section>
  );
}
