import { memo, type ReactElement } from 'react';
import type { ReportLayout } from '@emw/core/report/blocks';
import { Card } from '@/components/ui/Card';
import { PreviewBlock } from './PreviewBlock';

/** Drawn from the layout alone, so nothing that syncs meanwhile can change what is being signed. */
export const ReportPreview = memo(function ReportPreview({
  layout,
}: {
  layout: ReportLayout;
}): ReactElement {
  return (
    <Card accent gap="md" role="article" aria-label={layout.title}>
      {layout.blocks.map((block, index) => (
        <PreviewBlock key={index} block={block} />
      ))}
    </Card>
  );
});
