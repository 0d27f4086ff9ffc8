import type { PartName } from '@emw/core/records/stored';
import { sql } from 'drizzle-orm';
import { selectJson } from '../../database/batchedReads';
import { readOnly, type StampedKind } from './sections';

/** The names that the firm has used lately, so that a technician picks one without a signal. */
export const partNames: StampedKind = {
  name: 'partName',
  async list({ rows: { db }, actor: { workspaceId, memberId } }) {
    const found = await selectJson<PartName & { key: string }>(
      db,
      sql`select key, name, popularity from copies.part_names where workspace_id = ${workspaceId}`,
    );
    return found.map(({ key, ...values }) => ({
      ownerId: memberId,
      key,
      records: [readOnly('partName', key, values)],
    }));
  },
};
