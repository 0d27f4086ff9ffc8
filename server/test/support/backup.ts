import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../src/database/db';

export type Backup = Awaited<ReturnType<typeof createBackup>>;

let backups = 0;

/**
 * One workspace's rows, copied inside the database so that each way takes a few milliseconds. The
 * stamps go back with them, as they would from a snapshot of the disk.
 */
export async function createBackup(db: Db, workspaceId: string) {
  const schema = `backup_${++backups}`;
  const tables = await queryRows<{ home: string; name: string; columns: string }>(
    db,
    sql`select table_schema as home, table_name as name, string_agg(quote_ident(column_name), ', ') as columns
      from information_schema.columns where table_schema in ('public', 'copies') and is_generated = 'NEVER'
      group by table_schema, table_name having bool_or(column_name = 'workspace_id')`,
  );
  const own = `where workspace_id = '${workspaceId}'`;
  const each = (statement: (name: string, columns: string, source: string) => string) =>
    tables.map(({ home, name, columns }) => statement(name, columns, `${home}.${name}`)).join('\n');
  const run = async (statement: string) => void (await db.execute(sql.raw(statement)));

  await run(`do $$ begin
    create schema ${schema};
    ${each((name, columns, source) => `create table ${schema}.${name} as select ${columns} from ${source} ${own};`)}
    create function ${schema}.take() returns void language plpgsql as $take$ begin
      ${each(
        (name, columns, source) => `delete from ${schema}.${name};
          insert into ${schema}.${name} select ${columns} from ${source} ${own};`,
      )}
    end $take$;
    create function ${schema}.restore() returns void language plpgsql
      set session_replication_role = replica as $restore$ begin
      ${each(
        (name, columns, source) => `delete from ${source} ${own};
          insert into ${source} (${columns}) overriding system value select * from ${schema}.${name};`,
      )}
    end $restore$;
  end $$`);
  return {
    /** Replaces the backup with the rows as they are now. */
    take: () => run(`select ${schema}.take()`),
    restore: () => run(`select ${schema}.restore()`),
  };
}
