import { useMemo, useState, type ReactElement } from 'react';
import { versionDifference } from '@emw/core/report/difference';
import { shortHashOf } from '@emw/core/report/hash';
import {
  versionsCorrectedBy,
  type DownloadedSignature,
  type DownloadedVersion,
} from '@emw/core/sync/device/report/downloaded';
import { layoutOf } from '@emw/core/report/layout';
import { latestOf, versionNameOf } from '@emw/core/report/versions';
import { OUTCOME_NAMES } from '@emw/core/records/fieldWork';
import { joined } from '@emw/core/utils/text';
import { attempt } from '@/lib/attempt';
import { ReportEmails } from '@/components/kit/email/ReportEmails';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { EyeIcon, PenLineIcon, ShareIcon } from '@/constants/icons';
import { formatDateTime } from '@/lib/format';
import { useWriteLock } from '@/stores/session';
import { Differences } from './Differences';
import { ReportSheet } from './ReportSheet';
import { sharePdf } from './sharePdf';

interface PrintingProps {
  version: DownloadedVersion;
  signature: DownloadedSignature | null;
  current: boolean;
}

/** One PDF of a version: as it was issued, or with a signature added later. */
function Printing({ version, signature, current }: PrintingProps): ReactElement {
  const [viewing, setViewing] = useState(false);
  const [busy, setBusy] = useState(false);
  const { outcome, outcomeNote, number } = version;
  const layout = (): ReturnType<typeof layoutOf> =>
    layoutOf(version, { outcome, outcomeNote, signature });
  const { pdfKey } = signature ?? version;

  async function share(): Promise<void> {
    setBusy(true);
    await attempt('The PDF could not be shared', () => sharePdf(layout(), pdfKey));
    setBusy(false);
  }

  const unsigned =
    outcome === 'signed'
      ? 'Signature not received'
      : joined([OUTCOME_NAMES[outcome], outcomeNote], ': ');
  return (
    <Stack gap="sm">
      <Divider />
      <Text variant="label">
        {signature
          ? `Signed by ${signature.signerName}, ${formatDateTime(signature.signedAt)}`
          : unsigned}
      </Text>
      {signature && !current && <Badge tone="warning" label={`Applies to v${number} only`} />}
      <Text variant="small" color="muted">
        {pdfKey
          ? 'Its PDF is kept on the server.'
          : 'The server keeps a PDF once everything has synced. You can share one now.'}
      </Text>
      <Row>
        <Button
          label="Share PDF"
          icon={ShareIcon}
          variant={current ? 'primary' : 'soft'}
          grow
          busy={busy}
          onPress={share}
        />
        <Button label="View" icon={EyeIcon} variant="soft" grow onPress={() => setViewing(true)} />
      </Row>
      <ReportEmails version={version} signature={signature} />
      {viewing && (
        <ReportSheet
          title={versionNameOf(version)}
          layoutOf={layout}
          onClose={() => setViewing(false)}
        />
      )}
    </Stack>
  );
}

export function VersionCard({
  version,
  all,
}: {
  version: DownloadedVersion;
  all: DownloadedVersion[];
}): ReactElement {
  const { id, visitId, signatures, outcome, pdfKey, correctionReason, createdAt } = version;
  const current = latestOf(all).includes(version);
  const writeLock = useWriteLock();
  const changes = useMemo(
    () =>
      versionsCorrectedBy(version, all).map((earlier) => ({
        earlier,
        differences: versionDifference(earlier.content, version.content),
      })),
    [version, all],
  );
  const keptUnsigned = Boolean(pdfKey) && signatures.every((each) => each.pdfKey !== pdfKey);
  const hasUnsigned = outcome !== 'signed' || signatures.length === 0 || keptUnsigned;
  return (
    <Card accent={current} role="group" aria-label={`Version ${version.number}`}>
      <Row justify="space-between">
        <Text variant="heading" level={2}>
          {versionNameOf(version)}
        </Text>
        <Badge tone={current ? 'success' : 'neutral'} label={current ? 'Latest' : 'Replaced'} />
      </Row>
      <Text variant="small" color="muted">
        {joined([
          createdAt ? formatDateTime(createdAt) : 'Not synced yet',
          `Fingerprint ${shortHashOf(version.contentHash)}`,
        ])}
      </Text>
      {correctionReason ? <Text>{`Reason: ${correctionReason}`}</Text> : null}
      {changes.map(({ earlier, differences }) => (
        <Stack key={earlier.id} gap="xs">
          <Text
            variant="caption"
            color="forest"
          >{`${differences.length > 0 ? 'Changes' : 'No changes'} from version ${earlier.number}`}</Text>
          <Differences differences={differences} />
        </Stack>
      ))}
      {[...signatures, ...(hasUnsigned ? [null] : [])].map((signature) => (
        <Printing key={signature?.id ?? 'unsigned'} {...{ version, signature, current }} />
      ))}
      {current && signatures.length === 0 && !writeLock && (
        <Button
          label="Sign now"
          icon={PenLineIcon}
          variant="secondary"
          href={`/visits/${visitId}/complete?sign=${id}`}
        />
      )}
    </Card>
  );
}
