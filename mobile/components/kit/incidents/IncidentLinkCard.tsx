import type { ReactElement } from 'react';
import type { IncidentLink, NewIncidentLink } from '@emw/core/records/incidents';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { attempt } from '@/lib/attempt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { LinkIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { formatDateTime } from '@/lib/format';
import { useOnline } from '@/stores/connection';

interface IncidentLinkCardProps {
  link: IncidentLink;
  onReplaced: (link: NewIncidentLink) => void;
}

export function IncidentLinkCard({ link, onReplaced }: IncidentLinkCardProps): ReactElement {
  const online = useOnline();
  const path = `/incident-links/${link.id}`;
  const title = link.unitName ?? 'Whole site';

  async function replace(): Promise<void> {
    const sure = await confirm({
      title: 'Replace this link?',
      message: 'It stops working at once, and you get a new one with the same expiry to hand out.',
      confirmLabel: 'Replace',
    });
    if (sure) onReplaced(await postJson(`${path}/replace`));
  }

  async function revoke(): Promise<void> {
    const sure = await confirm({
      title: 'Revoke this link?',
      message: 'Whoever opens it will read that it is no longer active.',
      confirmLabel: 'Revoke link',
      destructive: true,
    });
    if (sure) await attempt('The link was not revoked', () => postJson(`${path}/revoke`));
  }

  return (
    <Card role="group" aria-label={`Link: ${title}`} gap="md">
      <RecordSummary
        icon={LinkIcon}
        title={title}
        lines={[
          `Made ${formatDateTime(link.createdAt)}`,
          `Expires ${formatDateTime(link.expiresAt)}`,
        ]}
      />
      <Row wrap align="flex-start">
        <ChangeButton label="Replace link" variant="soft" send={replace} />
        {/* Revoking needs no subscription. */}
        <Button
          label="Revoke"
          variant="dangerSoft"
          disabledReason={online ? null : 'Connection needed'}
          onPress={() => void revoke()}
        />
      </Row>
    </Card>
  );
}
