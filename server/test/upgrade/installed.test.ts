import { sql } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MIGRATIONS_DIR } from '../../src/paths';
import { PATIENCE } from '../operating/scene';
import { FIXTURES_DIR, WORK } from './fixtures';
import { serveFixture } from './restored';

test(
  'an installed day stays that day when its column becomes text, in any date style',
  async () => {
    const { server, signIn } = await serveFixture(join(FIXTURES_DIR, 'database-1-device-1'));
    const name = readdirSync(MIGRATIONS_DIR).find((one) => one.endsWith('_imports.sql'));
    const statements = readFileSync(join(MIGRATIONS_DIR, name), 'utf8').split(
      '--> statement-breakpoint',
    );
    await server.db.transaction(async (tx) => {
      await tx.execute(
        sql`alter table equipment alter installed_at type date using '2019-03-04'::date`,
      );
      await tx.execute(sql`set local datestyle = 'German'`);
      await tx.execute(sql.raw(statements.find((one) => one.includes('installed_at'))));
    });
    const { items } = await (await signIn(WORK.email)).get('/equipment');
    expect(items[0].installedAt).toBe('2019-03-04');
  },
  PATIENCE,
);
