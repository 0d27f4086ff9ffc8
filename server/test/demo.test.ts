import { expect, test } from 'vitest';
import { seedDemo } from '../src/seed/demo';
import { serverForFile } from './support/server';

const server = await serverForFile();

test('the demo has visits to do, signed and corrected reports, and a conflict', async () => {
  const accounts = await seedDemo(server.dependencies);
  expect(accounts.map(({ role }) => role)).toEqual(['owner', 'office', 'technician']);
  const { token } = await server.client().post('/auth/signin', accounts[2]);
  const itemsOf = async (path) => (await server.client(token).get(path)).items;

  expect(await itemsOf('/visits?status=planned')).toHaveLength(9);
  expect(await itemsOf('/visits?status=synced&needsCorrection=false')).toHaveLength(8);
  expect(await itemsOf('/signatures')).toHaveLength(8);
  expect(await itemsOf('/follow-ups?status=open')).toHaveLength(2);
  expect(await itemsOf('/follow-ups?status=planned')).toHaveLength(1);
  expect(await itemsOf('/reports?version=2')).toMatchObject([{ outcome: 'not_asked' }]);
  expect(await itemsOf('/conflicts')).toMatchObject([{ localValue: '4.6', serverValue: '4.1' }]);
});
