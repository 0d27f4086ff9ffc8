import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { hashToken } from '../../src/services/accounts/tokens';
import { temporaryFolder } from '../operating/scene';
import { sha256Of } from '../support/exports';
import { jsonAt, serveFixture } from './restored';

const RELEASED = join(import.meta.dirname, 'fixtures/database-1-device-1');

test('the session of a member whom the first release removed stays ended', async () => {
  const folder = temporaryFolder();
  cpSync(RELEASED, folder, { recursive: true });
  const manifest = jsonAt(folder, 'database/backup.json');
  function rewrite(table: string, change) {
    const path = join(folder, `database/tables/${table}.jsonl`);
    const { columns } = manifest.tables[table];
    const rows = readFileSync(path, 'utf8')
      .trim()
      .split('\n')
      .map((line) => {
        const values = JSON.parse(line);
        const row = Object.fromEntries(columns.map((name, index) => [name, values[index]]));
        return { ...row, ...change(row) };
      });
    const text = rows.map((row) => `${JSON.stringify(Object.values(row))}\n`).join('');
    writeFileSync(path, text);
    manifest.tables[table].sha256 = sha256Of(text);
    return rows;
  }
  const members = rewrite(
    'members',
    ({ role }) => role === 'office' && { removed_at: manifest.takenAt },
  );
  rewrite('sessions', ({ user_id }) => ({ token_hash: hashToken(user_id) }));
  writeFileSync(join(folder, 'database/backup.json'), JSON.stringify(manifest));

  const { server } = await serveFixture(folder);
  const [owner, removed] = ['owner', 'office'].map((role) => {
    const { user_id, email } = members.find((member) => member.role === role);
    return { ...server.client(user_id), email };
  });
  const { id } = await owner.post('/invitations', { email: removed.email, role: 'office' });
  expect((await removed.send('POST', `/my-invitations/${id}/accept`)).body.code).toBe(
    'member_removed',
  );
  expect((await owner.get('/sessions')).items).toMatchObject([{ current: true, signedInAt: null }]);
});
