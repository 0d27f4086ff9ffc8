import type { FileUpload, HttpAnswer, Transport } from '@emw/core/sync/device/ports';
import { FILE_HASH_HEADER } from '@emw/core/sync/wire';
import { concatBytes } from '@noble/hashes/utils.js';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { gzipSync, strToU8 } from 'fflate';

const STALL_MS = 15_000;

export interface TransportOptions {
  /**
   * React Native gzips a text body itself when the header asks for it, and on Android it strips that
   * header from a body of bytes. There, a body compressed here would be unreadable.
   */
  networkCompresses?: boolean;
}

/** Built by hand because React Native's FormData cannot carry bytes. No file contains its own hash. */
export function multipartOf(
  { key, mime, bytes }: Omit<FileUpload, 'onProgress'>,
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
    onSent?: (bytes: number) => void,
  ): Promise<HttpAnswer & { sha256?: string }> {
    const stalled = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let finished = false;
    const noteProgress = (): void => {
      clearTimeout(timer);
      if (!finished) timer = setTimeout(() => stalled.abort(), STALL_MS);
    };
    noteProgress();
    try {
      const { status, data, headers } = await client.request<unknown>({
        ...request,
        timeout: 0,
        signal: stalled.signal,
        onDownloadProgress: noteProgress,
        onUploadProgress: ({ loaded }) => {
          noteProgress();
          if (!finished) onSent?.(loaded);
        },
      });
      return { status, body: data, sha256: headers[FILE_HASH_HEADER] as string | undefined };
    } catch (error) {
      // Refusals arrive as errors so that the client's interceptors hear them too.
      if (!isAxiosError(error) || !error.response) throw error;
      return { status: error.response.status, body: error.response.data };
    } finally {
      finished = true;
      clearTimeout(timer);
    }
  }

  return {
    sync(request) {
      const json = JSON.stringify(request);
      return exchange({
        method: 'POST',
        url: '/sync',
        // axios sends a view's whole buffer, so the bytes get one of their own.
        data: networkCompresses ? json : gzipSync(strToU8(json), { mtime: 0 }).slice().buffer,
        headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      });
    },

    download: (visitIds, { held, ...request }) =>
      exchange({
        url: '/visits/download',
        params: { ids: visitIds.join(','), held: JSON.stringify(held), ...request },
      }),

    upload: (file) =>
      exchange({ method: 'POST', url: '/files', ...multipartOf(file) }, (sent) =>
        file.onProgress(Math.min(sent, file.bytes.length)),
      ),

    async fetchFile(key) {
      const { status, body, sha256 } = await exchange({
        url: `/files/${key}`,
        responseType: 'arraybuffer',
      });
      return { status, sha256, body: status === 200 ? new Uint8Array(body as ArrayBuffer) : null };
    },
  };
}
