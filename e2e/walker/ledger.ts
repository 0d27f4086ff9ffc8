import { definitionOf, RECORD_TYPES } from '@emw/core/records/registry';
import type { HistoryLine } from '@emw/core/records/stored';
import type { TestMember } from '../../server/test/support/client';
import { marksIn } from './marks';

export interface Ledger {
  /** The marks that are a field's value, or are held in an open conflict. */
  standing: Set<string>;
  /** Of every record that has a mark, each one's oldest line first. */
  history: HistoryLine[];
}

/** What the server holds, read through its API. */
export async function readLedger(owner: TestMember): Promise<Ledger> {
  async function listAll(path: string, filters = {}) {
    const items = [];
    let cursor: string | null = null;
    do {
      const query = new URLSearchParams({ ...filters, ...(cursor && { cursor }) });
      const page = await owner.get(`${path}?${query}`);
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }

  const conflicts = await listAll('/conflicts');
  const standing = conflicts.flatMap(({ localValue }) => marksIn(JSON.stringify(localValue)));
  const history = [];
  for (const recordType of RECORD_TYPES) {
    const { collection, fields } = definitionOf(recordType);
    // A report's content repeats old values, which does not make them stand.
    const names = Object.keys(fields).filter((name) => name !== 'content');
    for (const record of await listAll(`/${collection}`)) {
      const marks = marksIn(JSON.stringify(names.map((name) => record[name])));
      standing.push(...marks);
      if (marks.length === 0) continue;
      history.push(...(await listAll('/history', { recordType, recordId: record.id })).reverse());
    }
  }
  return { standing: new Set(standing), history };
}
