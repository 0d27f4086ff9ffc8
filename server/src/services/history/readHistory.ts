import { id as idField, oneOf, text } from '@emw/core/records/fields';
import { canRead } from '@emw/core/records/permissions';
import { RECORD_TYPES } from '@emw/core/records/registry';
import { visitIdOf } from '@emw/core/records/relations';
import type { HistoryLine } from '@emw/core/records/stored';
import { eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { Db } from '../../database/db';
import { pageQuery, readPage, type Page } from '../../database/paging';
import { forbidden, invalid, notFound } from '../../errors';
import { history } from '../../models/sync';
import type { Actor } from '../../base/actor';
import { isWellFormedId, RowCache } from '../../base/records/rowCache';
import { subjectsOf } from '../../base/records/subjects';

const historyQuery = pageQuery.extend({
  visitId: idField.optional(),
  recordType: oneOf(RECORD_TYPES).optional(),
  recordId: text.optional(),
  field: text.optional(),
});

/** Who changed what on a visit, a record or one field, newest first. */
export async function readHistory(
  db: Db,
  actor: Actor,
  query: unknown,
): Promise<Page<HistoryLine>> {
  const { visitId, recordType, recordId, field, ...page } = historyQuery.parse(query);
  const rows = new RowCache(db, actor.workspaceId);
  const type = visitId ? 'visit' : recordType;
  const id = visitId ?? recordId;
  if (!type || !id) throw invalid({ recordId: 'Name a visit, or a record and its type.' });
  if (!canRead(actor.role, type)) throw forbidden();
  if (!isWellFormedId(type, id)) throw notFound();
  await rows.loadIds(type, [id]);
  const subjectVisitId = visitIdOf(type, id, rows.find(type, id) ?? {});
  const [subject] = await rows.loadIds(subjectVisitId ? 'visit' : type, [subjectVisitId ?? id]);
  if (!subject) throw notFound();

  const readable = RECORD_TYPES.filter((each) => canRead(actor.role, each));
  const conditions = [
    eq(history.workspaceId, actor.workspaceId),
    eq(history.subjectId, subject.id),
    or(ne(history.outcome, 'unchanged'), isNotNull(history.conflictId)),
    // A form sends a new record's empty lists too.
    sql`(coalesce(${history.oldValue}, 'null'), coalesce(${history.newValue}, 'null')) not in (('null', '[]'), ('null', '{}'))`,
    inArray(history.recordType, readable),
    recordId ? eq(history.recordId, recordId) : undefined,
    field ? eq(history.field, field) : undefined,
  ];
  const newestFirst = { by: [history.ordinal], descending: true };
  const { items: lines, next } = await readPage(db, history, conditions, newestFirst, page);
  const subjects = await subjectsOf(rows, lines, (line) => [line.oldValue, line.newValue]);
  await rows.loadIds(
    'member',
    lines.flatMap(({ memberId }) => memberId ?? []),
  );
  const items = lines.map((line, position) => {
    const { recordType, recordId, field, oldValue, newValue, memberId } = line;
    return {
      ...{ recordType, recordId, field, oldValue, newValue, memberId },
      outcome: line.outcome === 'unchanged' ? 'applied' : line.outcome,
      isChoice: line.conflictId !== null,
      id: String(line.ordinal),
      subject: subjects[position],
      memberName: rows.get('member', memberId ?? '')?.name ?? null,
      editedAt: line.editedAt,
      receivedAt: line.receivedAt,
    } as HistoryLine;
  });
  return { items, next };
}
