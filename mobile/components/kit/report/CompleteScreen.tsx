import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { ReportLayout } from '@emw/core/report/blocks';
import { contentOf } from '@emw/core/sync/device/report/compose';
import { issueEdits, signatureEdit, type Ending } from '@emw/core/sync/device/report/edits';
import { freezeContent } from '@emw/core/report/hash';
import { versionsOf } from '@emw/core/sync/device/report/downloaded';
import { layoutOf } from '@emw/core/report/layout';
import type { Edit } from '@emw/core/sync/device/types';
import type { DownloadedVisit } from '@emw/core/sync/device/visits';
import { sha256 } from '@/lib/platform/hash';
import { newId } from '@/lib/platform/ids';
import { device } from '@/stores/device';
import { CompletionCheck, type Completion } from './CompletionCheck';
import { SigningScreen } from './SigningScreen';
import { closeCorrection, draftVersionOf, useVisitLock } from './useVisitLock';

interface Preview {
  layout: ReportLayout;
  later?: true;
  editsOf(ending: Ending): Edit[];
  onStored?(): void;
}

async function freezeNextVersion(visitId: string, completion: Completion): Promise<Preview> {
  const { view } = device();
  const draft = draftVersionOf(device(), visitId);
  const number = (versionsOf(view, visitId).at(-1)?.number ?? 0) + 1;
  const version = { id: newId(), ...draft, ...completion };
  const frozen = await freezeContent(contentOf(view, visitId, version), sha256);
  return {
    layout: layoutOf({ ...frozen, number, provisional: true }),
    editsOf: (ending) => [completion.visitEdit, ...issueEdits(frozen, ending)],
    // Issuing has closed the correction already; a draft that stays only expires.
    onStored: () => void (draft && closeCorrection(visitId).catch(() => undefined)),
  };
}

function issuedVersion(visitId: string, versionId?: string): Preview | undefined {
  const version = versionsOf(device().view, visitId).find(({ id }) => id === versionId);
  return (
    version && {
      layout: layoutOf(version),
      later: true,
      editsOf: (ending) =>
        ending.outcome === 'signed' ? [signatureEdit(version, ending.signature)] : [],
    }
  );
}

/** Issues the next version, or with `signing` adds a signature to that issued one. */
export function CompleteScreen({
  downloaded,
  signing,
}: {
  downloaded: DownloadedVisit;
  signing?: string;
}): ReactElement {
  const [preview, setPreview] = useState(() => issuedVersion(downloaded.id, signing));
  const locked = useVisitLock(downloaded.id);
  if (preview) return <SigningScreen visitId={downloaded.id} {...preview} />;
  if (locked) return <Redirect href={`/visits/${downloaded.id}/reports`} />;
  return (
    <CompletionCheck
      downloaded={downloaded}
      onConfirmed={(completion) => freezeNextVersion(downloaded.id, completion).then(setPreview)}
    />
  );
}
