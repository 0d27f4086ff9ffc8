import { useState } from 'react';
import {
  carryDocuments,
  documentsToCarry,
  totalSizeOf,
  withSizes,
} from '@emw/core/sync/device/documents';
import { downloadAll, visitIdsToCarry } from '@emw/core/sync/device/downloadAll';
import { CARRY_PROBLEMS } from '@/components/kit/documents/carryProblems';
import { confirm } from '@/components/ui/confirm';
import { getJson } from '@/lib/api/json';
import { attempt } from '@/lib/attempt';
import { formatBytes, workspaceZone } from '@/lib/format';
import { device } from '@/stores/device';
import { useSession } from '@/stores/session';

/** More than this is worth a question on mobile data. */
const ASKED_FROM_BYTES = 50e6;

export const fetchSizes = (keys: string[]): Promise<Record<string, number>> =>
  getJson<{ sizes: Record<string, number> }>('/file-sizes', { keys: keys.join() }).then(
    ({ sizes }) => sizes,
  );

interface DownloadAll {
  start(): void;
  busy: boolean;
  /** Set while documents are on their way. */
  bytes: { done: number; total: number } | null;
}

/** Downloads the visits, and then the documents of their units and sites. */
export function useDownloadAll(): DownloadAll {
  const memberId = useSession(({ me }) => me?.member.id ?? '');
  const [busy, setBusy] = useState(false);
  const [bytes, setBytes] = useState<DownloadAll['bytes']>(null);

  async function download(): Promise<void> {
    const engine = device();
    const day = { memberId, now: Date.now(), zone: workspaceZone() };
    const failure = await downloadAll(engine, day);
    if (failure) throw new Error(failure.message);

    const lacking = documentsToCarry(engine, visitIdsToCarry(engine, day));
    const documents = await withSizes(lacking, fetchSizes);
    const total = totalSizeOf(documents);
    const question = {
      title: `Download ${formatBytes(total)} of documents?`,
      message: 'The visits are ready. Without this, their documents open only with a connection.',
      confirmLabel: 'Download',
    };
    if (total > ASKED_FROM_BYTES && !(await confirm(question))) return;
    const outcome = await carryDocuments(engine, documents, (done) => setBytes({ done, total }));
    if (outcome !== 'kept') throw new Error(CARRY_PROBLEMS[outcome]);
  }

  function start(): void {
    setBusy(true);
    void attempt('The download did not finish', download).then(() => {
      setBusy(false);
      setBytes(null);
    });
  }
  return { start, busy, bytes };
}
