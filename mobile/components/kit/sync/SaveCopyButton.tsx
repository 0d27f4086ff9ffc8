import { base64 } from '@scure/base';
import { useState, type ReactElement } from 'react';
import { picturesOf } from '@emw/core/report/blocks';
import { htmlOf } from '@emw/core/report/html';
import { rescueLayoutOf, strandedScopesOf, workedScopesOf } from '@emw/core/sync/device/rescue';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { DownloadIcon } from '@/constants/icons';
import { fileTypeOf } from '@/lib/device/fileType';
import { DEVICE_WORDING } from '@/lib/device/valueWording';
import { dayOf } from '@/lib/format';
import { shareFile } from '@/lib/platform/share';
import { device } from '@/stores/device';
import { useSession } from '@/stores/session';
import { attempt } from '@/lib/attempt';

/** One web page with its pictures inside, which any phone or computer opens without this app. */
async function saveCopy(scopes: string[]): Promise<void> {
  const { me } = useSession.getState();
  const author = {
    firm: me?.workspace.name ?? '',
    member: me?.member.name ?? '',
    savedAt: new Date().toISOString(),
  };
  const layout = rescueLayoutOf(device(), scopes, author, DEVICE_WORDING);
  const pictures = new Map<string, string>();
  for (const key of picturesOf(layout)) {
    const bytes = await device().readFile(key);
    if (bytes) pictures.set(key, `data:${fileTypeOf(bytes)};base64,${base64.encode(bytes)}`);
  }
  await shareFile({
    name: `${layout.title} ${dayOf()}.html`,
    mime: 'text/html',
    bytes: new TextEncoder().encode(htmlOf(layout, pictures)),
  });
}

interface SaveCopyButtonProps {
  /** Left out, everything that exists only on this device is saved. */
  scope?: string;
  /** Also what was sent, which a restored server may have lost. */
  withSentWork?: boolean;
  variant?: ButtonVariant;
}

export function SaveCopyButton({
  scope,
  withSentWork,
  variant = 'secondary',
}: SaveCopyButtonProps): ReactElement {
  const [busy, setBusy] = useState(false);
  async function save(): Promise<void> {
    setBusy(true);
    await attempt('The copy could not be saved', () =>
      saveCopy(scope ? [scope] : (withSentWork ? workedScopesOf : strandedScopesOf)(device())),
    );
    setBusy(false);
  }
  return (
    <Button label="Save a copy" icon={DownloadIcon} variant={variant} busy={busy} onPress={save} />
  );
}
