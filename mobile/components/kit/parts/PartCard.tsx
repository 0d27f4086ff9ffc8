import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joined } from '@emw/core/utils/text';
import { isBlockingPart } from '@emw/core/rules/closing';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { recordLink } from '@/components/kit/records/RecordDetails';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { changeRecord, useChange } from '@/components/kit/records/useChange';
import { useWritableFields } from '@/components/kit/records/useWritableFields';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { PART_STATUS_BADGES } from '@/components/kit/requests/requestBadges';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Toggle } from '@/components/ui/Toggle';
import { useIsWide } from '@/components/ui/useIsWide';
import { PackageIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';

const NEXT_STEPS = {
  to_order: { status: 'ordered', label: 'Mark ordered' },
  ordered: { status: 'received', label: 'Mark received' },
  received: null,
} as const;

interface PartCardProps {
  part: Labelled<'part'>;
  /** Names the request and its site, for a list that spans requests. */
  withRequest?: boolean;
}

export function PartCard({ part, withRequest }: PartCardProps): ReactElement {
  const { name, qty, status, labels } = part;
  const writable = useWritableFields('part', part);
  const { busy, blockedReason, run } = useChange();
  const wide = useIsWide();
  const next = writable.includes('status') && NEXT_STEPS[status];
  const hasToggle = writable.includes('blocking') && status !== 'received';
  return (
    <Card role="group" aria-label={name}>
      <Row wrap gap="md" justify="flex-end">
        <Stack gap="sm" style={styles.summary}>
          <RecordSummary
            icon={PackageIcon}
            title={name}
            lines={[joined([`Quantity ${qty}`, labels.equipmentId]), withRequest && placeOf(part)]}
            badges={
              <>
                <Badge {...PART_STATUS_BADGES[status]} />
                {!hasToggle && isBlockingPart(part) && (
                  <Badge label="Blocks closing" tone="danger" />
                )}
                {withRequest && recordLink(labels.requestId, `/requests/${part.requestId}`)}
              </>
            }
          />
        </Stack>
        <Row wrap justify="flex-end" align="flex-start" style={styles.actions}>
          {hasToggle && (
            <Toggle
              label="Blocks closing"
              value={part.blocking}
              disabled={busy || blockedReason !== null}
              onChange={(blocking) => void run(() => changeRecord('part', part, { blocking }))}
            />
          )}
          <EditButton type="part" record={part} aria-label="Edit part" variant="ghost" />
          {next && (
            <ChangeButton
              label={next.label}
              variant="soft"
              style={!wide && styles.spread}
              send={() => changeRecord('part', part, { status: next.status })}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  spread: { flexGrow: 1 },
  actions: { flexShrink: 1 },
});
