import { randomUUID } from 'node:crypto';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else a Buffer. */
  body: any;
}

export type ApiClient = ReturnType<typeof apiClient>;
export type TestMember = Awaited<ReturnType<typeof asMember>>;
export type Firm = Awaited<ReturnType<typeof createFirm>>;

/** A running server, and the mail it sends. */
export interface Reachable {
  url: string;
  /** The code in the latest email to this address. */
  codeFor(email: string): string | Promise<string>;
}

export const PASSWORD = 'correct horse battery';

export const newEmail = (name = 'person') => `${name}-${randomUUID().slice(-12)}@example.test`;

/** `get`, `post`, `patch` and `delete` give the body and throw on a refusal; `send` never throws. */
export function apiClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}): Promise<Answer> {
    const isRaw = body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(`${url}/api${path}`, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!(body instanceof FormData) && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const succeed = (method: string) => async (path: string, body?: unknown) => {
    const answer = await send(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
  };

  return {
    token,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

/** A multipart body, as in `member.post('/files', fileForm(bytes))`. */
export function fileForm(bytes: Uint8Array | string, name = 'file', fields = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, String(value));
  form.set('file', new Blob([bytes]), name);
  return form;
}

export async function verifiedAccount(server: Reachable, name = 'Pat Doe', email = newEmail()) {
  const form = { name, email, password: PASSWORD };
  const { token } = await apiClient(server.url).post('/auth/signup', form);
  const account = { ...apiClient(server.url, token), ...form };
  await account.post('/auth/verify', { code: await server.codeFor(email) });
  return account;
}

/** Signs in as after a restore: with a new password, by emailed code. */
export async function withNewPassword(server: Reachable, email: string) {
  const visitor = apiClient(server.url);
  await visitor.post('/auth/forgot', { email });
  const form = { email, password: 'chosen after the restore' };
  const { token } = await visitor.post('/auth/reset', {
    ...form,
    code: await server.codeFor(email),
  });
  return { ...apiClient(server.url, token), ...form };
}

async function asMember(account: Awaited<ReturnType<typeof verifiedAccount>>) {
  const { member } = await account.get('/me');
  return { ...account, id: member.id as string, workspaceId: member.workspaceId as string };
}

/** A new workspace with one member of each role, made through the API. */
export async function createFirm(server: Reachable, settings = {}) {
  const founder = await verifiedAccount(server, 'Olive Owens', newEmail('owner'));
  const workspace = await founder.post('/workspaces', {
    name: 'Polar Service',
    currency: 'EUR',
    timeZone: 'UTC',
    ...settings,
  });

  async function addMember(role: string, name = 'Max Meyer') {
    const email = newEmail(role);
    await founder.post('/invitations', { email, role });
    return asMember(await verifiedAccount(server, name, email));
  }

  const [owner, office, technician] = await Promise.all([
    asMember(founder),
    addMember('office', 'Oscar Field'),
    addMember('technician', 'Tess Turner'),
  ]);
  return { workspace, owner, office, technician, addMember };
}
