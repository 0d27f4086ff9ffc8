import type { ReactElement } from 'react';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRecords, type Labelled } from '@/lib/api/records';
import { PartCard } from './PartCard';

export function PartSection({ request }: { request: Labelled<'request'> }): ReactElement {
  const under = { requestId: request.id };
  const parts = useRecords('part', under);
  return (
    <Section
      title="Parts"
      action={
        request.status !== 'closed' && (
          <AddButton type="part" under={under} label="Add part" variant="soft" />
        )
      }
    >
      <RemoteCards
        list={parts}
        quiet={parts.offline}
        card={(part) => <PartCard part={part} />}
        empty={<Text color="muted">No parts are needed so far.</Text>}
      />
    </Section>
  );
}
