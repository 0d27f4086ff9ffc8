import type { HttpAnswer, Transport } from '@emw/core/sync/device/ports';
import { packChanges, unpackAnswer } from '@emw/core/sync/packing';
import { FILE_HASH_HEADER } from '@emw/core/sync/wire';
import { concatBytes } from '@noble/hashes/utils.js';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { gzipSync, strToU8 } from 'fflate';

const STALL_MS = 15_000;
// Below this, gzip alone does as well.
const FEWEST_PACKED = 10;
const SLOWEST_BYTES_PER_MS = 2;
const LONGEST_SENDING_MS = 120_000;

/**
 * A socket reports a body as sent once it is in the system's buffer, so silence proves nothing until
 * a slow link could have carried it.
 */
function sendingMsOf(body: unknown): number {
  const bytes = typeof body === 'string' ? body.length : ((body as ArrayBuffer)?.byteLength ?? 0);
  return Math.min(bytes / SLOWEST_BYTES_PER_MS, LONGEST_SENDING_MS);
}

export interface TransportOptions {
  /**
   * React Native gzips a text body itself when the header asks for it, and on Android it strips that
   * header from a body of bytes. There, a body compressed here would be unreadable.
   */
  networkCompresses?: boolean;
}

/** Built by hand because React Native's FormData cannot carry bytes. No file contains its own hash. */
export function multipartOf(
  { key, mime, bytes }: { key: string; mime: string; bytes: Uint8Array },
  extension = '',
): AxiosRequestConfig {
  const head = [
    `--${key}`,
    `Content-Disposition: form-data; name="file"; filename="${key.slice(0, 12)}${extension}"`,
    `Content-Type: ${mime}`,
  ];
  const body = [strToU8(`${head.join('\r\n')}\r\n\r\n`), bytes, strToU8(`\r\n--${key}--\r\n`)];
  return {
    data: concatBytes(...body).buffer,
    headers: { 'Content-Type': `multipart/form-data; boundary=${key}` },
  };
}

export function createSyncTransport(
  client: AxiosInstance,
  { networkCompresses = false }: TransportOptions = {},
): Transport {
  /** Gives up only when nothing moves, so that a slow link still finishes. */
  async function exchange(
    request: AxiosRequestConfig,
  ): Promise<HttpAnswer & { headers?: Record<string, unknown> }> {
    const stalled = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let finished = false;
    const allow = (extraMs: number): void => {
      clearTimeout(timer);
      if (!finished) timer = setTimeout(() => stalled.abort(), STALL_MS + extraMs);
    };
    const sendingMs = sendingMsOf(request.data);
    allow(sendingMs);
    try {
      const { status, data, headers } = await client.request<unknown>({
        ...request,
        timeout: 0,
        signal: stalled.signal,
        onDownloadProgress: () => allow(0),
        onUploadProgress: () => allow(sendingMs),
      });
      return { status, body: data, headers };
    } catch (error) {
      // Refusals arrive as errors so that the client's interceptors hear them too.
      // An error beside a good status is an answer that was cut short.
      if (!isAxiosError(error) || !error.response || error.response.status < 300) throw error;
      return { status: error.response.status, body: error.response.data };
    } finally {
      finished = true;
      clearTimeout(timer);
    }
  }

  function postSync(request: object): Promise<HttpAnswer> {
    const json = JSON.stringify(request);
    return exchange({
      method: 'POST',
      url: '/sync',
      // axios sends a view's whole buffer, so the bytes get one of their own.
      data: networkCompresses ? json : gzipSync(strToU8(json), { mtime: 0 }).slice().buffer,
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    });
  }

  return {
    async sync(request) {
      const { changes } = request;
      if (changes.length < FEWEST_PACKED) return postSync(request);
      const answer = await postSync({ ...request, changes: packChanges(changes) });
      return { ...answer, body: unpackAnswer(answer.body, changes) };
    },

    download: (visitIds, { held, ...request }) =>
      exchange({
        url: '/visits/download',
        params: { ids: visitIds.join(','), held: JSON.stringify(held), ...request },
      }),

    upload: (place, bytes) =>
      exchange({
        method: 'POST',
        url: '/files/pieces',
        params: place,
        data: bytes.length > 0 ? new Uint8Array(bytes).buffer : undefined,
        headers: { 'Content-Type': 'application/octet-stream' },
      }),

    async fetchFile(key, offset, length) {
      const { status, body, headers } = await exchange({
        url: `/files/${key}`,
        headers: { Range: `bytes=${offset}-${offset + length - 1}` },
        responseType: 'arraybuffer',
      });
      if (status !== 200 && status !== 206) return { bytes: null, isAbsent: status === 404 };
      const size = /\/(\d+)$/.exec(String(headers?.['content-range']))?.[1];
      return {
        bytes: new Uint8Array(body as ArrayBuffer),
        size: size === undefined ? undefined : Number(size),
        sha256: headers?.[FILE_HASH_HEADER] as string | undefined,
      };
    },
  };
}
