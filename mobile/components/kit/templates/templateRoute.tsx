import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RemoteGate } from '@/components/kit/records/RecordGate';
import { PageRecordContext } from '@/components/kit/removing/removable';
import { templatePathOf, type Template } from './template';

/** A route that waits for the template whose id the address holds. */
export function templateRoute(draw: (template: Template) => ReactElement): () => ReactElement {
  return function TemplateRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
      <RemoteGate<Template> path={templatePathOf(id)} title="Template" back="/templates">
        {(template) => {
          const record = { type: 'template', id, name: template.name } as const;
          const removedWith = template.removed ? record : undefined;
          return (
            <PageRecordContext value={{ ...record, removedWith }}>
              {draw(template)}
            </PageRecordContext>
          );
        }}
      </RemoteGate>
    );
  };
}
