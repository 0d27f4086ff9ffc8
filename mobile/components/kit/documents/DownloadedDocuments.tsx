import { useState, type ReactElement } from 'react';
import { documentsOf, type SiteDocument } from '@emw/core/sync/device/documents';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { FileTextIcon } from '@/constants/icons';
import { problemOf } from '@/lib/api/problem';
import { formatBytes } from '@/lib/format';
import { shareFile } from '@/lib/platform/share';
import { useOnline } from '@/stores/connection';
import { device, useDevice } from '@/stores/device';
import { CARRY_PROBLEMS } from './carryProblems';

const ANY_FILE = 'application/octet-stream';

/** A document that was fetched to be opened stays for the next time, room allowing. */
async function openDocument({ scope, fileKey, name, mime }: SiteDocument): Promise<void> {
  const outcome = await device().carryFile(scope, fileKey);
  if (outcome === 'absent' || outcome === 'cut') throw new Error(CARRY_PROBLEMS[outcome]);
  const bytes = await device().readFile(fileKey);
  if (!bytes) throw new Error(CARRY_PROBLEMS.cut);
  await shareFile({ name, mime: mime ?? ANY_FILE, bytes });
}

function DocumentRow({ document }: { document: SiteDocument }): ReactElement {
  const size = useDevice((engine) => engine.file(document.fileKey)?.size);
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function open(): void {
    setBusy(true);
    setProblem(null);
    void openDocument(document)
      .catch((error: unknown) => setProblem(problemOf(error).message))
      .finally(() => setBusy(false));
  }

  const isHere = size !== undefined;
  const absence = online ? 'Not on this device yet' : 'Not on this device. It needs a connection.';
  const state = isHere ? `On this device, ${formatBytes(size)}` : absence;
  return (
    <ListRow
      icon={FileTextIcon}
      tone={isHere ? 'success' : 'neutral'}
      title={document.name}
      subtitle={busy ? 'Opening…' : state}
      disabled={busy || (!isHere && !online)}
      onPress={open}
    >
      {problem && (
        <Text variant="small" tone="danger" role="alert">
          {problem}
        </Text>
      )}
    </ListRow>
  );
}

/** The documents of a downloaded unit or site. Those on the device open offline. */
export function DownloadedDocuments({ ownerId }: { ownerId: string }): ReactElement | null {
  const documents = useDevice(({ view }) => documentsOf(view, ownerId));
  if (documents.length === 0) return null;
  return (
    <ListGroup>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </ListGroup>
  );
}
