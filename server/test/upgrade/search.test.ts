import { sql } from 'drizzle-orm';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DROP_COPY_SCHEMA } from '../../src/models/copySchema';
import { upgrade } from '../../src/database/format';
import { PATIENCE } from '../operating/scene';
import { FIXTURES_DIR, WORK } from './fixtures';
import { serveFixture } from './restored';

test(
  "the first release's records are in use, and are searched and sorted as new ones are",
  async () => {
    const { server, signIn } = await serveFixture(join(FIXTURES_DIR, 'database-1-device-1'));
    const technician = await signIn(WORK.email);
    const [unit] = (await technician.get('/equipment')).items;
    expect(unit).toMatchObject({ name: 'Freezer 1', removed: false });
    const { rows } = await server.db.execute(sql`select sort_key from equipment`);
    expect(rows[0].sort_key).toMatch(/^freezer 011\t/);

    await server.db.execute(sql`update equipment set serial = 'KT48-2207'`);
    await server.db.execute(sql.raw(DROP_COPY_SCHEMA));
    await upgrade(server.db);
    expect((await technician.get('/search?q=KT482207')).equipment).toMatchObject([{ id: unit.id }]);
  },
  PATIENCE,
);
