import { DAY_MS } from '@emw/core/utils/calendar';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { API_ROUTES } from '../../src/routes';
import { newEmail, type Answer, type ApiClient } from '../support/client';

const rank = (name: string) =>
  name === 'POST /auth/signout' ? 2 : Number(!name.startsWith('GET'));

/** Reads come before the writes that could change them, and signing out comes last. */
export const ROUTES = API_ROUTES.map(({ name }) => name).sort((a, b) => rank(a) - rank(b));

const dayIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);
export const PERIOD = { from: dayIn(-730), to: dayIn(30) };

function textOf({ body, headers }: Answer): string {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  if (!headers.get('content-type')?.includes('zip')) return body.toString();
  return Object.entries(unzipSync(body))
    .map(([name, bytes]) => name + Buffer.from(bytes).toString())
    .join('\n');
}

export type Targets = Awaited<ReturnType<typeof targetsOf>>;

/** A real record of the owner's workspace for every route that takes one, unless `chosen` has it. */
export async function targetsOf(owner: ApiClient, chosen: Record<string, string>) {
  const ids = { ...chosen };
  for (const route of ROUTES) {
    const collection = /^\w+ \/([^:]+)\/:/.exec(route)?.[1];
    if (!collection || ids[collection]) continue;
    ids[collection] = (await owner.get(`/${collection}`)).items[0]?.id;
    if (!ids[collection]) throw new Error(`The walk needs a record in /${collection}.`);
  }
  const visit = await owner.get(`/visits/${ids.visits}`);
  const { technicianId, siteId, startAt, endAt } = visit;
  const queries = {
    'GET /search': { q: 'cold' },
    'GET /history': { visitId: visit.id },
    'GET /visits/download': { ids: visit.id },
    'GET /file-sizes': { keys: ids.files },
    'GET /planner': { from: startAt.slice(0, 10) },
    'GET /planner/clashes': { technicianId, siteId, startAt, endAt },
    'GET /indicators': PERIOD,
    'GET /invoicing/work': PERIOD,
  };
  const held = { me: null, [`visit:${visit.id}`]: null, [`site:${siteId}`]: null };
  return { ids, visit, queries, held };
}

/** Calls every route as this caller. Writes send `body`, and a sync asks for the targets' copies. */
export async function walk(caller: ApiClient, { ids, queries, held }: Targets, body = {}) {
  const bodies = {
    'POST /sync': { deviceId: randomUUID(), changes: [], held },
    // Codes for one address are rate-limited.
    'POST /auth/forgot': { email: newEmail() },
  };
  const visits = [];
  for (const route of ROUTES) {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/^\/([^:]+)\/:\w+/, (_, name) => `/${name}/${ids[name]}`);
    const query = new URLSearchParams(queries[route]);
    const sent = bodies[route] ?? body;
    const answer = await caller.send(
      method,
      `${path}?${query}`,
      method === 'GET' ? undefined : sent,
    );
    const { status, body: received } = answer;
    const outcome = status < 300 ? 'ok' : `${status} ${received.code}`;
    visits.push({ route, status, outcome, body: received, text: textOf(answer) });
  }
  return visits;
}
