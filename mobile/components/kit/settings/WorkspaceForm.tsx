import type { ReactElement } from 'react';
import { RemoteGate } from '@/components/kit/records/RecordGate';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { goBack } from '@/components/ui/Screen';
import { pathOf, type Labelled } from '@/lib/api/records';
import { refreshQuietly, useSession } from '@/stores/session';
import { FormTimeZone } from './FormTimeZone';

const TITLE = 'Edit settings';

function WorkspaceForm({ workspace }: { workspace: Labelled<'workspace'> }): ReactElement {
  const editor = useRecordForm('workspace', {
    record: workspace,
    onSaved() {
      refreshQuietly();
      goBack('/settings');
    },
  });
  return (
    <RecordFormScreen
      editor={editor}
      title={TITLE}
      back="/settings"
      submitLabel="Save settings"
      inputs={{ timeZone: <FormTimeZone form={editor.form} /> }}
    />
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
