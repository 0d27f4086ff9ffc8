import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Values } from '@emw/core/records/registry';
import { removedRecordText, type RemovedRecord } from '@emw/core/records/removal';
import { recordNameOf } from '@emw/core/records/subjects';
import { matcherOf } from '@emw/core/rules/serials';
import { joined } from '@emw/core/utils/text';
import { optionsOf } from '@/components/kit/form/options';
import { recordLink } from '@/components/kit/records/RecordDetails';
import { useListSearch } from '@/components/kit/records/RecordListScreen';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row, Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SearchIcon, TrashIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { addressOf, type RemovableKind } from './removable';
import { PutBackButton } from './RemovedNotice';

const KINDS = optionsOf<RemovableKind>({
  customer: 'Customers',
  site: 'Sites',
  equipment: 'Units',
  maintenancePlan: 'Plans',
  template: 'Templates',
  part: 'Parts',
});

interface Removed extends Values {
  id: string;
  labels?: Partial<Record<string, string>>;
  removedWith?: RemovedRecord;
}

function RemovedCard({ type, record }: { type: RemovableKind; record: Removed }): ReactElement {
  const { id, labels = {}, removedWith } = record;
  const name = recordNameOf(() => record, type, id) ?? '';
  const place = joined([labels.customerId, labels.siteId, labels.equipmentId, labels.requestId]);
  const detail = joined([
    place,
    (record.serial ?? record.addressText ?? record.email) as string | null,
  ]);
  const owner =
    removedWith &&
    removedWith.id !== id &&
    `Out of use while ${removedRecordText(removedWith)} is removed.`;
  return (
    <Card role="group" aria-label={name}>
      <Row gap="md">
        <Stack gap="xs" grow>
          {recordLink(
            name,
            type === 'part' ? `/requests/${String(record.requestId)}` : addressOf(type, id),
          )}
          {[detail, owner].filter(Boolean).map((line) => (
            <Text key={String(line)} variant="small" color="muted">
              {line}
            </Text>
          ))}
        </Stack>
        <PutBackButton record={{ type, id, name }} variant="soft" />
      </Row>
    </Card>
  );
}

function RemovedOfKind({ type, q }: { type: RemovableKind; q?: string }): ReactElement {
  const list = useRemoteList<Removed>(addressOf(type), { removed: true, q });
  // Templates come all at once, and are searched here.
  const matches = matcherOf(type === 'template' ? (q ?? '') : '');
  const data = list.data?.filter(({ name }) => matches(String(name)));
  return (
    <>
      {type === 'equipment' && (data?.length ?? 0) > 1 && (
        <Button
          label="Choose many to put back"
          variant="secondary"
          href="/equipment?removed=true"
        />
      )}
      <RemoteCards
        list={{ ...list, data }}
        card={(record) => <RemovedCard type={type} record={record} />}
        empty={
          <EmptyState
            icon={TrashIcon}
            tone="neutral"
            title={q ? 'Nothing found' : 'None removed'}
            message="What left with a customer, a site or a unit comes back with it."
          />
        }
      />
    </>
  );
}

export function RemovedList(): ReactElement {
  const { kind } = useLocalSearchParams();
  const type = KINDS.find(({ value }) => value === kind)?.value ?? 'customer';
  const search = useListSearch();
  return (
    <Screen eyebrow="Register" title="Removed">
      <ChipChoice
        scroll
        label="Kind"
        options={KINDS}
        value={type}
        onChange={(chosen) => router.setParams({ kind: chosen })}
      />
      <TextField
        label="Search what was removed"
        hideLabel
        icon={SearchIcon}
        placeholder="Search"
        autoCorrect={false}
        value={search.typed}
        onChangeText={search.onType}
      />
      <RemovedOfKind key={type} type={type} q={search.q} />
    </Screen>
  );
}
