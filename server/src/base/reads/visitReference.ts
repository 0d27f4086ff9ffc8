import { visitReferenceIn } from '@emw/core/report/reference';
import { and, between, sql, type SQL } from 'drizzle-orm';
import { requests, visits } from '../../models/work';

/** The visit whose report prints the reference in this query, if it holds one. */
export function isReferredToBy(query: string): SQL | undefined {
  const reference = visitReferenceIn(query);
  if (!reference) return undefined;
  const { idStart, requestNumber } = reference;
  return and(
    between(visits.id, idStart.padEnd(32, '0'), idStart.padEnd(32, 'f')),
    requestNumber === undefined
      ? undefined
      : sql`exists (select from ${requests} where ${requests.workspaceId} = ${visits.workspaceId}
          and ${requests.id} = ${visits.requestId} and ${requests.number} = ${requestNumber})`,
  );
}
