import { useState, type ReactElement } from 'react';
import type { ReportLayout } from '@emw/core/report/blocks';
import { Sheet } from '@/components/ui/Sheet';
import { LongReport } from './LongReport';
import { isLongReport } from './previewPieces';
import { ReportPreview } from './ReportPreview';

interface ReportSheetProps {
  title: string;
  layoutOf(): ReportLayout;
  onClose(): void;
}

/** An issued version, to read. */
export function ReportSheet({ title, layoutOf, onClose }: ReportSheetProps): ReactElement {
  const [layout] = useState(layoutOf);
  const isLong = isLongReport(layout);
  return (
    <Sheet visible title={title} scroll={!isLong} onClose={onClose}>
      {isLong ? <LongReport layout={layout} /> : <ReportPreview layout={layout} />}
    </Sheet>
  );
}
