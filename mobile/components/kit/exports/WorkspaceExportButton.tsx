import type { ReactElement } from 'react';
import type { ButtonVariant } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { problemOf } from '@/lib/api/problem';
import { saveExport } from '@/lib/api/saveExport';
import { ExportButton } from './ExportButton';

const PATH = '/exports/workspace.zip';

async function exportWorkspace(): Promise<void> {
  try {
    await saveExport(PATH);
  } catch (error) {
    const { code, message } = problemOf(error);
    if (code !== 'files_missing') throw error;
    const question = { title: 'Files are missing', message, confirmLabel: 'Export the rest' };
    if (await confirm(question)) await saveExport(PATH, { skipMissing: true });
  }
}

/** For the owner: every record and file of the workspace, as one ZIP. */
export function WorkspaceExportButton({
  variant = 'secondary',
}: {
  variant?: ButtonVariant;
}): ReactElement {
  return <ExportButton label="Export the workspace" variant={variant} run={exportWorkspace} />;
}
