import type { ReactElement } from 'react';
import { BACKUP_FAILURES, type BackupStatus } from '@emw/core/business/backups';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Section } from '@/components/ui/Section';
import { useRemote } from '@/lib/api/queries';
import { formatDateTime } from '@/lib/format';

export function LastBackup(): ReactElement {
  const status = useRemote<BackupStatus>('/backups');
  return (
    <Section title="Backups" hint="The server takes one each day.">
      <RemoteView remote={status} quiet>
        {({ takenAt, failure }) => (
          <>
            {failure && <Banner tone="danger" title={BACKUP_FAILURES[failure]} />}
            <Card>
              <Facts
                items={[
                  { label: 'Last backup', value: takenAt ? formatDateTime(takenAt) : 'None yet' },
                ]}
              />
            </Card>
          </>
        )}
      </RemoteView>
    </Section>
  );
}
