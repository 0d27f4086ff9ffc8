import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Settings } from '../config/settings';
import { OperatorError } from '../errors';

export interface Listener {
  url: string;
  /** Requests that arrive before this wait for it. */
  answerWith(app: RequestListener): void;
  /** Takes no more requests, and gives those in progress time to finish. */
  close(): Promise<void>;
}

const GRACE_MS = 8000;

export async function listen({ port, host }: Settings): Promise<Listener> {
  let answerWith!: Listener['answerWith'];
  const app = new Promise<RequestListener>((resolve) => (answerWith = resolve));
  const server = createServer(
    // 25 MB takes a while on a weak signal; and proxies reuse a connection for up to a minute.
    { requestTimeout: 30 * 60_000, keepAliveTimeout: 65_000 },
    (request, response) => void app.then((answer) => answer(request, response)),
  );
  await once(server.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what uses it, or set PORT.`
        : `Could not listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
    );
  });

  const isEverywhere = host === '0.0.0.0' || host === '::';
  const name = isEverywhere ? 'localhost' : isIPv6(host) ? `[${host}]` : host;
  return {
    url: `http://${name}:${(server.address() as AddressInfo).port}`,
    answerWith,
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
