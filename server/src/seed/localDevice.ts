import { openDeviceEngine } from '@emw/core/sync/device/engine';
import type { DeviceStorage, HttpAnswer, Transport } from '@emw/core/sync/device/ports';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import type { PieceAnswer, PiecePlace } from '@emw/core/sync/filePieces';
import { syncRequest } from '@emw/core/sync/wire';
import { fileTypeFromBuffer } from 'file-type';
import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Dependencies } from '../dependencies';
import type { Actor } from '../base/actor';
import { readStoredFile, storeBytes } from '../base/files/files';
import { receivePiece } from '../base/files/pieces';
import { downloadVisits, synchronize } from '../base/sync/sync';
import { onFileArrived } from '../services/visits/files';

export const sha256 = async (bytes: Uint8Array): Promise<string> =>
  createHash('sha256').update(bytes).digest('hex');

/** Storage for a device that lives no longer than its process. */
export function memoryStorage(): DeviceStorage {
  const values = new Map<string, string>();
  const files = new Map<string, Uint8Array>();
  return {
    load: async () => new Map([...values].map(([key, json]) => [key, JSON.parse(json)])),
    async write(entries) {
      for (const [key, value] of entries) {
        if (value === undefined) values.delete(key);
        else values.set(key, JSON.stringify(value));
      }
    },
    writeFile: async (key, bytes) => void files.set(key, bytes),
    readFile: async (key) => files.get(key) ?? null,
    removeFile: async (key) => void files.delete(key),
    listFiles: async () => [...files.keys()],
    async wipe() {
      values.clear();
      files.clear();
    },
  };
}

/** What the upload route does, for pictures of our own making, which need no inspection. */
export async function takePiece(
  dependencies: Dependencies,
  { workspaceId, memberId: sender }: Pick<Actor, 'workspaceId' | 'memberId'>,
  place: PiecePlace,
  bytes: Uint8Array,
  inspect: (whole: Buffer) => void = () => undefined,
): Promise<PieceAnswer> {
  const piece = { ...place, workspaceId, sender, chunks: bytes.length > 0 ? [bytes] : [] };
  const { received, file } = await receivePiece(dependencies, piece, async (path) => {
    const whole = await readFile(path);
    inspect(whole);
    const mime = (await fileTypeFromBuffer(whole))?.mime ?? 'application/octet-stream';
    return storeBytes(dependencies, workspaceId, whole, mime);
  });
  if (file) await onFileArrived(dependencies, workspaceId, file.key);
  return { received, fileKey: file?.key };
}

function directTransport(dependencies: Dependencies, actor: Actor): Transport {
  const { workspaceId } = actor;
  const ok = (body: unknown): HttpAnswer => ({ status: 200, body });
  return {
    sync: async (request) => ok(await synchronize(dependencies, actor, syncRequest.parse(request))),
    download: async (ids, request) =>
      ok(await downloadVisits(dependencies, actor, ids, request, request)),
    upload: async (place, bytes) => ok(await takePiece(dependencies, actor, place, bytes)),
    fetchFile: (key) =>
      readStoredFile(dependencies, workspaceId, key).then(({ bytes }) => ({ bytes })),
  };
}

/** The real engine, calling the server's services without HTTP. */
export const openLocalDevice = (dependencies: Dependencies, actor: Actor): Promise<DeviceEngine> =>
  openDeviceEngine({
    memberId: actor.memberId,
    storage: memoryStorage(),
    transport: directTransport(dependencies, actor),
    now: () => dependencies.now().getTime(),
    newId: randomUUID,
    sha256,
  });
