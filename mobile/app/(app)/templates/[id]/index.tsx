import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RemoteGate } from '@/components/kit/records/RecordGate';
import { templatePathOf, type Template } from '@/components/kit/templates/template';
import { TemplateDetail } from '@/components/kit/templates/TemplateDetail';

export default function TemplateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RemoteGate<Template> path={templatePathOf(id)} title="Template" back="/templates">
      {(template) => <TemplateDetail template={template} />}
    </RemoteGate>
  );
}
