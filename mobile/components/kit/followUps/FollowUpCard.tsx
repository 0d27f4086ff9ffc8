import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isUnsettled, type FollowUp } from '@emw/core/records/followUps';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { recordLink } from '@/components/kit/records/RecordDetails';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { ShieldCheckIcon, WrenchIcon } from '@/constants/icons';
import { getJson, postJson } from '@/lib/api/json';
import { rememberRemote } from '@/lib/api/queries';
import { pathOf, type Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';
import { DismissSheet } from './DismissSheet';
import { faultLinesOf, FOLLOW_UP_BADGES, followUpTitleOf } from './followUpWords';

async function repairRequestIdOf({ id }: FollowUp): Promise<string> {
  const request = await postJson<Labelled<'request'>>(`/follow-ups/${id}/request`);
  rememberRemote(pathOf('request', request.id), request);
  return request.id;
}

async function quote(followUp: FollowUp): Promise<void> {
  const requestId = await repairRequestIdOf(followUp);
  const drafts = { requestId, status: 'draft' };
  const [draft] = (await getJson<{ items: { id: string }[] }>(pathOf('proposal'), drafts)).items;
  const filledIn = `/proposals/new?requestId=${requestId}&followUpId=${followUp.id}`;
  router.push(draft ? pathOf('proposal', draft.id) : filledIn);
}

async function planRepair(followUp: FollowUp): Promise<void> {
  router.push(`/visits/new?requestId=${await repairRequestIdOf(followUp)}`);
}

function Actions({ followUp }: { followUp: FollowUp }): ReactElement {
  const [dismissing, setDismissing] = useState(false);
  return (
    <Row wrap justify="flex-end" align="flex-start" style={styles.actions}>
      <WriteButton label="Dismiss" variant="ghost" onPress={() => setDismissing(true)} />
      {followUp.status === 'open' && (
        <ChangeButton label="Quote" variant="soft" send={() => quote(followUp)} />
      )}
      {followUp.status !== 'planned' && (
        <ChangeButton label="Plan repair" variant="soft" send={() => planRepair(followUp)} />
      )}
      {dismissing && <DismissSheet followUp={followUp} onClose={() => setDismissing(false)} />}
    </Row>
  );
}

interface FollowUpCardProps {
  followUp: FollowUp;
  /** The unit or request whose screen it is on. In the queue it names its site as well. */
  shownOn?: string;
}

export function FollowUpCard({ followUp, shownOn }: FollowUpCardProps): ReactElement {
  const { status, reasons, equipmentId, repairRequestId, dismissReason, labels } = followUp;
  const title = followUpTitleOf(followUp);
  const decides = useRole() !== 'technician' && isUnsettled(followUp);
  return (
    <Card role="group" aria-label={title}>
      <Row wrap gap="md" justify="flex-end">
        <Stack style={styles.summary}>
          <RecordSummary
            icon={WrenchIcon}
            title={title}
            lines={[
              !shownOn && placeOf(followUp),
              ...faultLinesOf(reasons),
              dismissReason && `Dismissed by ${labels.dismissedBy}: ${dismissReason}`,
            ]}
            badges={
              <>
                <Badge {...FOLLOW_UP_BADGES[status]} />
                {followUp.quoteDeclined && <Badge label="Quote declined" tone="danger" />}
                {followUp.cover.map((term) => (
                  <Badge key={term} label={term} tone="success" icon={ShieldCheckIcon} />
                ))}
                {recordLink('Report', `/visits/${reasons.at(-1)?.visitId}/reports`)}
                {equipmentId &&
                  equipmentId !== shownOn &&
                  recordLink('Unit', pathOf('equipment', equipmentId))}
                {repairRequestId &&
                  repairRequestId !== shownOn &&
                  recordLink('Repair request', pathOf('request', repairRequestId))}
              </>
            }
          />
        </Stack>
        {decides && <Actions followUp={followUp} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  actions: { flexShrink: 1 },
});
