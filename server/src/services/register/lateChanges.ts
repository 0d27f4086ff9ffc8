import type { Values } from '@emw/core/records/registry';
import { removedAmongOwners, removedRecordText } from '@emw/core/records/removal';
import { recordNameOf } from '@emw/core/records/subjects';
import { groupBy } from 'es-toolkit';
import { loadOwners } from '../../base/records/inUse';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { notify, officeMemberIds } from '../notifications/notify';

const PAGES = ['site', 'equipment', 'request'] as const;

/** The record on whose page a change shows. A visit's work is `noteLateWork`'s. */
function pageOf({ type, id, values }: RecordWrite): { page: (typeof PAGES)[number]; id: string }[] {
  const { ownerType, ownerId, requestId }: Values = values;
  const [kind, pageId] =
    type === 'part' ? ['request', requestId] : [ownerType ?? type, ownerId ?? id];
  return PAGES.filter((page) => page === kind).map((page) => ({ page, id: String(pageId) }));
}

/** What a device sends for a removed record is kept with it, where no list shows it. So the office is told. */
export async function noteChangesToRemoved(
  context: WriteContext,
  writes: RecordWrite[],
): Promise<void> {
  const { rows, deviceId, memberId } = context;
  if (!deviceId) return;
  const changes = writes
    .filter((write) =>
      write.decided.some(
        ({ change, decision }) => decision !== 'unchanged' && change.field !== 'removed',
      ),
    )
    .flatMap((write) => pageOf(write).map((place) => ({ ...place, write })));
  for (const some of Object.values(groupBy(changes, ({ page }) => page))) {
    await loadOwners(
      rows,
      some[0]!.page,
      some.map(({ id }) => id),
    );
  }
  const late = changes.flatMap(({ page, id, write }) => {
    const removed =
      removedAmongOwners(rows.find, page, id) ??
      removedAmongOwners(rows.find, write.type, write.id);
    return removed ? { page, id, removed, isNew: write.isNew && write.id === id } : [];
  });
  if (late.length === 0) return;

  const [author] = await rows.loadIds('member', [memberId ?? '']);
  const to = (await officeMemberIds(context)).filter((id) => id !== memberId);
  await notify(
    context,
    late.map(({ page, id, removed, isNew }) => {
      const deed = `${isNew ? 'added' : 'sent changes for'} "${recordNameOf(rows.find, page, id)}"`;
      const what = removed.id === id ? 'it' : removedRecordText(removed);
      const message = `${author?.name ?? 'Someone'} ${deed} after ${what} was removed.`;
      return { to, kind: 'late_work', targetType: page, targetId: id, message };
    }),
  );
}
