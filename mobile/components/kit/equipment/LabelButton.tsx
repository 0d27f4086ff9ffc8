import type { ReactElement } from 'react';
import { ExportButton } from '@/components/kit/exports/ExportButton';
import { PrinterIcon } from '@/constants/icons';
import { saveExport } from '@/lib/api/saveExport';

export function LabelButton({ label, path }: { label: string; path: string }): ReactElement {
  return (
    <ExportButton
      label={label}
      icon={PrinterIcon}
      variant="secondary"
      failure="The label could not be made"
      run={() => saveExport(path)}
    />
  );
}
