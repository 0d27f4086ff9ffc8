import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import type {
  DownloadedSignature,
  DownloadedVersion,
} from '@emw/core/sync/device/report/downloaded';
import { reportEmailEdit } from '@emw/core/sync/device/report/emails';
import type { ShownRecord } from '@emw/core/sync/device/types';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { MailIcon, SendIcon } from '@/constants/icons';
import { attempt } from '@/lib/attempt';
import { formatDateTime } from '@/lib/format';
import { newId } from '@/lib/platform/ids';
import { isOnline } from '@/stores/connection';
import { device, useDevice } from '@/stores/device';
import { DeliveryNotice } from './DeliveryNotice';
import { AddressField, addressIn, MISTYPED_ADDRESS, usualAddressOf } from './reportAddress';

const mistypedDraft = z.object({ typed: z.string() });

const syncQuietly = (): void => void (isOnline() && device().sync());

function EmailState({
  email,
  hasPdf,
}: {
  email: ShownRecord<'reportEmail'>;
  hasPdf: boolean;
}): ReactElement {
  const { to, status, problem = null, sentAt = null, asLink } = email.values;
  if (sentAt) {
    const how = asLink ? ', as a link since it is too large to attach' : '';
    return (
      <Banner tone="success" message={`Emailed to ${to} on ${formatDateTime(sentAt)}${how}.`} />
    );
  }
  if (!status || (!hasPdf && !problem)) {
    return (
      <Banner icon={MailIcon} message={`It will be emailed to ${to} once everything has synced.`} />
    );
  }
  return (
    <DeliveryNotice
      delivery={{ to, status, problem, sentAt }}
      refresh={problem ? undefined : syncQuietly}
      advice="Check the address, and send it again."
    />
  );
}

interface ReportEmailsProps {
  version: DownloadedVersion;
  signature: DownloadedSignature | null;
}

/** Where one PDF of a version has been emailed, and the way to email it again. */
export function ReportEmails({ version, signature }: ReportEmailsProps): ReactElement {
  const { id: reportVersionId, visitId } = version;
  const signatureId = signature?.id ?? null;
  const isAsIssued =
    version.outcome === 'signed' ? version.signatures[0]?.id === signature?.id : !signature;
  const emails = useDevice(({ view }) =>
    view.where('reportEmail', 'reportVersionId', reportVersionId),
  ).filter(({ values }) => (values.signatureId ? values.signatureId === signatureId : isAsIssued));
  const draftId = signatureId ?? reportVersionId;
  const [mistyped] = useState(
    () => mistypedDraft.safeParse(device().draft(MISTYPED_ADDRESS, draftId)?.payload).data?.typed,
  );
  const [typed, setTyped] = useState(mistyped);
  const [isChecked, setIsChecked] = useState(mistyped !== undefined);
  const [isSending, setIsSending] = useState(false);
  const to = addressIn(typed ?? '');
  const isOnItsWay = emails.some(
    ({ values }) => values.to === to && (values.status ?? 'waiting') === 'waiting',
  );

  function close(): void {
    setTyped(undefined);
    setIsChecked(false);
    // A draft that stays only expires.
    device()
      .removeDraft(MISTYPED_ADDRESS, draftId)
      .catch(() => undefined);
  }

  async function send(): Promise<void> {
    setIsChecked(true);
    if (!to || isOnItsWay) return;
    setIsSending(true);
    const edit = reportEmailEdit({ visitId, reportVersionId, signatureId }, newId(), to);
    if (await attempt('The email was not saved', () => device().edit(edit))) close();
    setIsSending(false);
  }

  const last = emails.at(-1)?.values;
  return (
    <Stack gap="sm">
      {emails.map((email) => (
        <EmailState key={email.id} email={email} hasPdf={Boolean((signature ?? version).pdfKey)} />
      ))}
      {typed === undefined ? (
        <WriteButton
          label={last ? 'Email again' : 'Email to customer'}
          icon={MailIcon}
          variant="soft"
          onPress={() => setTyped(last?.to ?? usualAddressOf(visitId))}
        />
      ) : (
        <>
          {mistyped !== undefined && !last && (
            <Banner
              tone="warning"
              message="The report is saved, but not emailed yet. Check the address."
            />
          )}
          <AddressField
            value={typed}
            onChange={setTyped}
            isChecked={isChecked}
            error={
              isOnItsWay && !isSending ? 'It is on its way to this address already.' : undefined
            }
            onSubmit={() => void send()}
          />
          <Row>
            <WriteButton label="Send email" icon={SendIcon} grow busy={isSending} onPress={send} />
            <Button label="Do not send" variant="ghost" grow onPress={close} />
          </Row>
        </>
      )}
    </Stack>
  );
}
