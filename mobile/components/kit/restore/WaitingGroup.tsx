import type { ReactElement, ReactNode } from 'react';
import type { Confirmation } from '@emw/core/records/restore';
import { RequestButton } from '@/components/kit/remote/RequestButton';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { InPortions } from '@/components/ui/InPortions';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { postJson } from '@/lib/api/json';

export interface WaitingItem {
  title: string;
  subtitle: string;
  confirmation: Confirmation;
  /** A choice that the confirmation carries. */
  choice?: ReactNode;
  ending?: { label: string; run: () => Promise<unknown> };
}

const send = (items: WaitingItem[]): Promise<void> =>
  postJson('/restore/confirm', { items: items.map(({ confirmation }) => confirmation) });

function WaitingCard({ item }: { item: WaitingItem }): ReactElement {
  return (
    <Card>
      <Stack role="group" aria-label={item.title}>
        <Stack gap="xs">
          <Text variant="label">{item.title}</Text>
          <Text variant="small" color="muted">
            {item.subtitle}
          </Text>
        </Stack>
        {item.choice}
        <Row wrap align="flex-start">
          <RequestButton label="Confirm" failure="Not confirmed" run={() => send([item])} />
          {item.ending && (
            <RequestButton {...item.ending} variant="dangerSoft" failure="Not ended" />
          )}
        </Row>
      </Stack>
    </Card>
  );
}

interface WaitingGroupProps {
  title: string;
  hint: string;
  items: WaitingItem[];
}

export function WaitingGroup({ title, hint, items }: WaitingGroupProps): ReactElement | null {
  if (items.length === 0) return null;
  async function confirmAll(): Promise<void> {
    const sure = await confirm({
      title: `Confirm all ${items.length} ${title.toLowerCase()}?`,
      message: `Each is confirmed as it is shown. ${hint}`,
      confirmLabel: `Confirm ${items.length}`,
    });
    if (sure) await send(items);
  }
  const all = (
    <RequestButton
      label="Confirm all"
      variant="secondary"
      failure="Not confirmed"
      run={confirmAll}
    />
  );
  return (
    <Section
      title={title}
      count={items.length}
      hint={hint}
      tone="warning"
      action={items.length > 1 && all}
    >
      <InPortions items={items}>
        {(item) => <WaitingCard key={item.confirmation.id} item={item} />}
      </InPortions>
    </Section>
  );
}
