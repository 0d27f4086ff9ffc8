import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RemoteGate } from '@/components/kit/records/RecordGate';
import { templatePathOf, type Template } from '@/components/kit/templates/template';
import { TemplateForm } from '@/components/kit/templates/TemplateForm';

export default function EditTemplateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RemoteGate<Template> path={templatePathOf(id)} title="Template" back="/templates">
      {(template) => <TemplateForm template={template} />}
    </RemoteGate>
  );
}
