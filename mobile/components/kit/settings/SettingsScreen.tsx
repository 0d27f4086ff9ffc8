import type { ReactElement } from 'react';
import { fieldLabelOf, type Editable } from '@emw/core/records/registry';
import { timeZoneLabelOf } from '@/components/kit/auth/regionOptions';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PencilIcon } from '@/constants/icons';
import { useRecord } from '@/lib/api/records';
import { useSession } from '@/stores/session';
import { LastBackup } from './LastBackup';
import { YourData } from './YourData';

type Settings = Editable<'workspace'>;

const GROUPS: { title: string; hint: string; fields: (keyof Settings)[] }[] = [
  {
    title: 'Your firm',
    hint: 'Printed at the top of new reports. Reports already issued never change.',
    fields: ['name', 'addressText', 'phone', 'email', 'registration'],
  },
  {
    title: 'Money and time',
    hint: 'New proposals start in this currency. Days and times are shown in this time zone.',
    fields: ['currency', 'timeZone'],
  },
];

export function SettingsScreen(): ReactElement {
  const workspace = useRecord(
    'workspace',
    useSession(({ me }) => me?.workspace.id),
  );
  return (
    <Screen
      eyebrow="Workspace"
      title="Settings"
      width="form"
      onRefresh={workspace.retry}
      actions={
        <WriteButton label="Edit" icon={PencilIcon} variant="onDark" href="/settings/edit" />
      }
    >
      <RemoteView remote={workspace}>
        {(settings) =>
          GROUPS.map(({ fields, ...heading }) => (
            <Section key={heading.title} {...heading}>
              <Card>
                <Facts
                  items={fields.map((field) => ({
                    label: fieldLabelOf('workspace', field),
                    value:
                      field === 'timeZone'
                        ? timeZoneLabelOf(settings.timeZone)
                        : (settings[field] ?? 'Not set'),
                    full: true,
                  }))}
                />
              </Card>
            </Section>
          ))
        }
      </RemoteView>
      <LastBackup />
      <YourData />
    </Screen>
  );
}
