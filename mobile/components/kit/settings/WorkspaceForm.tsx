import type { ReactElement } from 'react';
import { FormText } from '@/components/kit/form/FormText';
import { RemoteGate } from '@/components/kit/records/RecordGate';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { goBack } from '@/components/ui/Screen';
import { pathOf, type Labelled } from '@/lib/api/records';
import { refreshQuietly, useSession } from '@/stores/session';
import { FormRegion } from './FormRegion';

const TITLE = 'Edit settings';

function WorkspaceForm({ workspace }: { workspace: Labelled<'workspace'> }): ReactElement {
  const editor = useRecordForm('workspace', {
    record: workspace,
    onSaved() {
      refreshQuietly();
      goBack('/settings');
    },
  });
  const { form } = editor;
  return (
    <RecordFormScreen editor={editor} title={TITLE} back="/settings" submitLabel="Save settings">
      <FormText form={form} name="name" autoCapitalize="words" />
      <FormText form={form} name="addressText" kind="long" />
      <FormText form={form} name="phone" kind="phone" />
      <FormText form={form} name="email" kind="email" />
      <FormText form={form} name="registration" kind="identifier" />
      <FormRegion form={form} />
    </RecordFormScreen>
  );
}

export function EditSettingsScreen(): ReactElement {
  const id = useSession(({ me }) => me?.workspace.id);
  return (
    <RemoteGate<Labelled<'workspace'>>
      path={pathOf('workspace', id)}
      title={TITLE}
      back="/settings"
    >
      {(workspace) => <WorkspaceForm workspace={workspace} />}
    </RemoteGate>
  );
}
