import { useState, type ReactElement } from 'react';
import { canEdit } from '@emw/core/records/permissions';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { changeRecord } from '@/components/kit/records/useChange';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { ArchiveIcon, HistoryIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';
import { ClosingSheet } from './ClosingSheet';

/** Closes a request by way of its checklist, or reopens it. */
export function ClosingButton({ request }: { request: Labelled<'request'> }): ReactElement | null {
  const [checking, setChecking] = useState(false);
  if (!canEdit(useRole(), 'request', 'status')) return null;
  return (
    <>
      {request.status === 'closed' ? (
        <ChangeButton
          label="Reopen"
          icon={HistoryIcon}
          variant="onDark"
          send={() => changeRecord('request', request, { status: 'open' })}
        />
      ) : (
        <WriteButton
          label="Close"
          icon={ArchiveIcon}
          variant="onDark"
          onPress={() => setChecking(true)}
        />
      )}
      {checking && <ClosingSheet request={request} onClose={() => setChecking(false)} />}
    </>
  );
}
