import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../src/database/db';

export type Backup = Awaited<ReturnType<typeof createBackup>>;

let backups = 0;

/** One workspace's rows, copied inside the database so that each way takes a few milliseconds. */
export async function createBackup(db: Db, workspaceId: string) {
  const schema = `backup_${++backups}`;
  const tables = await queryRows<{ name: string; columns: string }>(
    db,
    sql`select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
      from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER'
      group by table_name having bool_or(column_name = 'workspace_id')`,
  );
  const own = `where workspace_id = '${workspaceId}'`;
  const each = (statement: (name: string, columns: string) => string) =>
    tables.map(({ name, columns }) => statement(name, columns)).join('\n');
  const run = async (statement: string) => void (await db.execute(sql.raw(statement)));

  await run(`do $$ begin
    create schema ${schema};
    ${each((name, columns) => `create table ${schema}.${name} as select ${columns} from ${name} ${own};`)}
    create function ${schema}.take() returns void language plpgsql as $take$ begin
      ${each(
        (name, columns) => `delete from ${schema}.${name};
          insert into ${schema}.${name} select ${columns} from public.${name} ${own};`,
      )}
    end $take$;
    create function ${schema}.restore() returns void language plpgsql
      set session_replication_role = replica as $restore$ begin
      ${each(
        (name, columns) => `delete from public.${name} ${own};
          insert into public.${name} (${columns}) overriding system value select * from ${schema}.${name};`,
      )}
    end $restore$;
  end $$`);
  return {
    /** Replaces the backup with the rows as they are now. */
    take: () => run(`select ${schema}.take()`),
    restore: () => run(`select ${schema}.restore()`),
  };
}
