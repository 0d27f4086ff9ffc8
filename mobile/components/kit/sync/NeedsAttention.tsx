import type { ReactElement, ReactNode } from 'react';
import { filesNamedBy } from '@emw/core/records/relations';
import { joined } from '@emw/core/utils/text';
import { groupByRecord } from '@emw/core/sync/device/queue';
import { scopeNameOf, subjectOfChange } from '@emw/core/sync/device/subjects';
import type { LocalFile, RejectedChange } from '@emw/core/sync/device/types';
import { isInternal, valueText } from '@emw/core/sync/valueText';
import { idInScope } from '@emw/core/sync/scopes';
import { useVisitLock } from '@/components/kit/report/useVisitLock';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { DEVICE_WORDING } from '@/lib/device/valueWording';
import { device, useDevice } from '@/stores/device';
import { attempt } from '@/lib/attempt';
import { useWriteLock } from '@/stores/session';
import { SaveCopyButton } from './SaveCopyButton';
import { scopePathOf } from './scopePath';
import { useBacklog } from './useBacklog';
import { fileNameOf } from './WaitingWork';

interface TroubleProps {
  scope: string;
  lines: string[];
  cause: string;
  children: ReactNode;
}

function Trouble({ scope, lines, cause, children }: TroubleProps): ReactElement {
  const { title, place } = useDevice(({ view }) => scopeNameOf(view, scope));
  return (
    <Card outline="danger">
      <Text variant="strong">{joined([title, place])}</Text>
      {lines.map((line) => (
        <Text key={line} variant="small" numberOfLines={3}>
          {line}
        </Text>
      ))}
      <Text variant="label" tone="danger">
        {cause}
      </Text>
      <Row wrap>{children}</Row>
    </Card>
  );
}

interface DiscardProps {
  what: string;
  /** What else follows from it. */
  effect?: string;
  discard: () => Promise<void>;
}

function Discard({ what, effect = '', discard }: DiscardProps): ReactElement {
  async function ask(): Promise<void> {
    const message =
      `${what} exists only on this device. Discarding it cannot be undone. ${effect}`.trim();
    const question = { title: 'Discard this work?', message, confirmLabel: 'Discard for good' };
    if (await confirm({ ...question, destructive: true })) await attempt('Not discarded', discard);
  }
  return <Button label="Discard" variant="dangerSoft" onPress={ask} />;
}

function Retry({ requeue }: { requeue: () => Promise<void> }): ReactElement {
  const retry = (): void => void attempt('Not queued', () => requeue().then(() => device().sync()));
  return <Button label="Try again" variant="secondary" onPress={retry} />;
}

/** Offered only where the form that it opens can be changed. */
function Fix({ scope }: { scope: string }): ReactElement | null {
  const visitId = idInScope('visit', scope);
  const isReported = useVisitLock(visitId ?? '');
  const href = scopePathOf(scope);
  if (useWriteLock() || !href) return null;
  return isReported ? (
    <Button label="Correct the report" href={`${href}/reports`} />
  ) : (
    <Button label="Open and fix" href={href} />
  );
}

function RejectedRecord({ changes }: { changes: RejectedChange[] }): ReactElement {
  const [{ scope, recordType, recordId }] = changes as [RejectedChange];
  const cause = [...new Set(changes.map(({ message }) => message))].join(' ');
  const isFixable = changes.some(({ code }) => code !== 'forbidden');
  const canRetry = useDevice((engine) => engine.canRetryRecord(recordType, recordId));
  const lines = useDevice(({ view }) =>
    changes
      .filter((change) => !isInternal(change))
      .map((change) => {
        const subject = subjectOfChange(view, change);
        const value = valueText({ ...change, subject }, change.value, DEVICE_WORDING);
        return `${joined([subject.unitName, subject.label])} – ${value}`;
      }),
  );
  return (
    <Trouble scope={scope} lines={lines} cause={cause}>
      {isFixable && <Fix scope={scope} />}
      {canRetry && <Retry requeue={() => device().retryRecord(recordType, recordId)} />}
      <SaveCopyButton scope={scope} />
      <Discard
        what="This change, with anything that depends on it,"
        discard={() => device().discardRecord(recordType, recordId)}
      />
    </Trouble>
  );
}

function RefusedFile({ file }: { file: LocalFile }): ReactElement {
  const name = useDevice(({ view }) => fileNameOf(view, file));
  const isInReport = useDevice(({ view }) =>
    filesNamedBy(
      [...view.all('report'), ...view.all('signature')].map(({ values }) => values),
    ).includes(file.key),
  );
  const effect = isInReport
    ? 'A report shows it, so that visit will need a corrected report.'
    : 'It will be taken off its visit.';
  return (
    <Trouble scope={file.scope} lines={[name]} cause={file.problem?.message ?? ''}>
      <Retry requeue={() => device().retryFile(file.key)} />
      <SaveCopyButton scope={file.scope} />
      <Discard what="This picture" effect={effect} discard={() => device().discardFile(file.key)} />
    </Trouble>
  );
}

function GoneScope({ scope }: { scope: string }): ReactElement {
  const cause = 'The server no longer has this. Save a copy and give it to the office.';
  return (
    <Trouble scope={scope} lines={[]} cause={cause}>
      <SaveCopyButton scope={scope} variant="primary" />
      <Discard what="This, with all its work," discard={() => device().discardScope(scope)} />
    </Trouble>
  );
}

export function NeedsAttention(): ReactElement | null {
  const { stuck } = useBacklog();
  const { rejected, files } = useDevice((engine) => engine.unsent());
  const gone = useDevice((engine) =>
    engine.downloadedScopes().flatMap((downloaded) => (downloaded.gone ? downloaded.scope : [])),
  );
  if (stuck === 0) return null;
  const records = groupByRecord(rejected.filter(({ scope }) => !gone.includes(scope)));
  return (
    <Section title="Needs attention" tone="danger" hint="Kept on this device until you decide.">
      {gone.map((scope) => (
        <GoneScope key={scope} scope={scope} />
      ))}
      {[...records].map(([key, changes]) => (
        <RejectedRecord key={key} changes={changes} />
      ))}
      {files.map((file) => file.problem?.refused && <RefusedFile key={file.key} file={file} />)}
    </Section>
  );
}
