import { definitionOf } from '@emw/core/records/registry';
import { FILE_NAMING_TYPES, filesNamedBy } from '@emw/core/records/relations';
import { and, eq } from 'drizzle-orm';
import { insertRows, isAnyOf } from '../../database/bulk';
import type { Dependencies } from '../../dependencies';
import { awaitedFiles } from '../../models/sync';
import { filesLacking } from '../../base/files/lacking';
import { drawDuePdfs } from '../reports/keptPdfs';
import { refreshRequests } from '../requests/status';
import { withWriteLock, type WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { refreshVisits } from './status';

/** Notes which files a visit now waits for. */
export async function followNamedFiles(
  context: WriteContext,
  writes: RecordWrite[],
): Promise<void> {
  const { tx, workspaceId } = context;
  const naming = writes.filter(
    ({ type, visitId, changesAnything }) =>
      FILE_NAMING_TYPES.has(type) && definitionOf(type).belongsTo && visitId && changesAnything,
  );
  const edited = naming.filter(({ isNew }) => !isNew).map(({ id }) => id);
  if (edited.length > 0) {
    await tx
      .delete(awaitedFiles)
      .where(
        and(eq(awaitedFiles.workspaceId, workspaceId), isAnyOf(awaitedFiles.recordId, edited)),
      );
  }
  const named = naming.flatMap(({ id, visitId, after }) =>
    [...new Set(filesNamedBy(after))].map((key) => ({
      workspaceId,
      visitId: visitId ?? '',
      recordId: id,
      key,
    })),
  );
  const keys = named.map(({ key }) => key);
  const lacking = new Set(await filesLacking(tx, workspaceId, keys));
  await insertRows(
    tx,
    awaitedFiles,
    named.filter(({ key }) => lacking.has(key)),
  );
}

/** Under the write lock, so that a batch naming the file sees either its row or this. */
export async function onFileArrived(
  dependencies: Dependencies,
  workspaceId: string,
  key: string,
): Promise<void> {
  const writer = { workspaceId, memberId: null, role: 'office' } as const;
  const wasAwaited = await withWriteLock(dependencies, writer, async (context) => {
    const waited = await context.tx
      .delete(awaitedFiles)
      .where(and(eq(awaitedFiles.workspaceId, workspaceId), eq(awaitedFiles.key, key)))
      .returning({ visitId: awaitedFiles.visitId });
    const visitIds = waited.map(({ visitId }) => visitId);
    const changed = await refreshVisits(context, visitIds);
    await refreshRequests(
      context,
      changed.map(({ requestId }) => requestId),
    );
    return waited.length > 0;
  });
  if (wasAwaited) await drawDuePdfs(dependencies, workspaceId);
}
