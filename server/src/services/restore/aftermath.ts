// A backup cannot know what was ended after it, so none of its ways in is trusted.
import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { holdBackEmails } from '../../base/outbox/queue';
import type { Db } from '../../database/db';
import { tablesIn } from '../../database/dump';
import { emailCodes, sessions, users } from '../../models/accounts';
import { reportLinks } from '../../models/emails';
import { incidentLinks } from '../../models/incidents';
import { proposalPasses, proposals } from '../../models/proposals';
import { invitations, members } from '../../models/workspaces';

const NUMBERS_MARGIN = 1000;

/** Whatever nobody could vouch for, and its holder can simply ask for again. */
async function endSecrets(tx: Db): Promise<void> {
  await tx.delete(sessions).where(isNull(sessions.endedMemberId));
  await tx.delete(emailCodes);
  await tx.update(users).set({ passwordHash: null });
  await tx.delete(proposalPasses);
  await tx.delete(reportLinks);
  await holdBackEmails(tx);
}

export async function holdForOwners(
  tx: Db,
  table: PgTable & { workspaceId: PgColumn; id: PgColumn },
  which: SQL | undefined,
): Promise<void> {
  await tx.execute(sql`insert into unconfirmed (workspace_id, id)
    select ${table.workspaceId}, ${table.id} from ${table} where ${which} on conflict do nothing`);
}

/**
 * The clock is all that two restores of one backup can go by, so numbers skip one for each second
 * since the backup. The later restore then starts beyond whatever the earlier one went on to issue.
 */
async function recordRestore(tx: Db, backupAt: Date, now: Date): Promise<void> {
  const seconds = Math.max(0, Math.ceil((now.getTime() - backupAt.getTime()) / 1000));
  const highestOf = (table: string, column: string): SQL =>
    sql`(select max(${sql.identifier(column)}) from ${sql.identifier(table)}
      where workspace_id = workspaces.id)`;
  const numbered = (await tablesIn(tx)).filter(({ columns }) =>
    ['workspace_id', 'number'].every((wanted) => columns.some(({ name }) => name === wanted)),
  );
  const highest = [
    ...numbered.map(({ name }) => highestOf(name, 'number')),
    highestOf('restores', 'skipped_to'),
  ];
  await tx.execute(sql`insert into restores (workspace_id, backup_at, restored_at, skipped_to)
    select id, ${backupAt.toISOString()}::timestamptz, ${now.toISOString()}::timestamptz,
      greatest(0, ${sql.join(highest, sql`, `)}) + ${NUMBERS_MARGIN + seconds}::integer
    from workspaces`);
}

export async function distrustBackup(tx: Db, backupAt: Date, now: Date): Promise<void> {
  await endSecrets(tx);
  await holdForOwners(tx, members, and(isNull(members.removedAt), ne(members.role, 'owner')));
  await holdForOwners(tx, invitations, isNull(invitations.declinedAt));
  await holdForOwners(tx, incidentLinks, isNull(incidentLinks.revokedAt));
  await holdForOwners(tx, proposals, eq(proposals.status, 'sent'));
  await recordRestore(tx, backupAt, now);
}
