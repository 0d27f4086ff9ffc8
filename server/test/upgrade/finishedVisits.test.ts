import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PATIENCE } from '../operating/scene';
import { reportFixtureOf } from './fixtures';
import { serveFixture } from './restored';

// The first release's backup also holds visits that were done while the office changed their plans.
const folder = reportFixtureOf('service-report/1');

test(
  'visits that the first release left miscredited, unplanned or in a future slot are put right',
  async () => {
    const users = readFileSync(join(folder, 'database/tables/users.jsonl'), 'utf8');
    const [email] = users
      .split('\n')
      .find((line) => line.includes('Oscar Field'))
      .match(/[^"]+@[^"]+/);
    const office = await (await serveFixture(folder)).signIn(email);
    const itemsOf = async (path) => (await office.get(path)).items;

    const lines = await itemsOf('/invoicing/work?from=2025-10-01&to=2025-10-01');
    expect(lines.map(({ request, name, flags }) => [request.title, name, flags.length])).toEqual([
      ['Done, and cancelled', 'Tess Turner', 1],
      ['Done, and moved', 'Tess Turner', 0],
      ['Done after being reassigned', 'Tess Turner', 0],
      ['Issued by the office, then reassigned', 'Tess Turner', 0],
      ['Issued by another client, then reassigned', 'Tess Turner', 0],
    ]);
    expect((await office.get(`/requests/${lines[0].request.id}`)).status).toBe('ready_to_close');
    expect(await itemsOf('/planner?from=2099-03-02&days=1')).toEqual([]);
    expect((await itemsOf('/queue/visits')).map(({ labels }) => labels.requestId)).toContain(
      'Done, and moved',
    );
  },
  PATIENCE,
);
