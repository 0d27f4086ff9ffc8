import { AxiosError } from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

/** The built server, on the demo's data. `npm test` at the root builds it. */
export async function startDemoServer() {
  const cli = join(process.cwd(), '../server/dist/cli.js');
  const env = { PATH: process.env.PATH, TZ: 'UTC', PORT: '0' };
  // Optimising PGlite's WebAssembly costs a short-lived process more than it gives back.
  const child = spawn(process.execPath, ['--liftoff-only', cli, 'demo'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines: string[] = [];
  await new Promise((resolve, reject) => {
    child.on('close', () => reject(new Error('The demo did not start.')));
    createInterface({ input: child.stdout }).on('line', (line) => {
      lines.push(line);
      if (line.startsWith('Ready at ')) resolve(line);
    });
  });
  const wordsAfter = (start) =>
    lines
      .find((line) => line.startsWith(start))
      .slice(start.length)
      .split(' ');
  const [email, password] = wordsAfter('Demo owner: ');
  return {
    url: wordsAfter('Ready at ')[0],
    owner: { email, password },
    stop: () => child.kill() && once(child, 'close'),
  };
}

/** Plays the phone's network layer, which also gzips a text body when the header asks for it. */
export const phoneNetworkFor = (api) => async (config) => {
  const headers = config.headers.toJSON();
  const sent = config.data === undefined ? undefined : Buffer.from(config.data);
  const outgoing = request(api.getUri(config), { method: config.method, headers, agent: false });
  outgoing.end(sent && headers['Content-Encoding'] ? gzipSync(sent) : sent);
  const [incoming] = await once(outgoing, 'response');
  const bytes = await buffer(incoming);
  const data =
    config.responseType === 'arraybuffer' ? Uint8Array.from(bytes).buffer : String(bytes);
  const response = { status: incoming.statusCode, headers: incoming.headers, data, config };
  if (response.status < 300) return response;
  throw new AxiosError('Refused', undefined, config, outgoing, response);
};
