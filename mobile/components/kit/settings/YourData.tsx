import type { ReactElement } from 'react';
import { WorkspaceExportButton } from '@/components/kit/exports/WorkspaceExportButton';
import { Section } from '@/components/ui/Section';

export function YourData(): ReactElement {
  return (
    <Section
      title="Your data"
      hint="Every record and file in one ZIP, with or without a subscription."
    >
      <WorkspaceExportButton />
    </Section>
  );
}
