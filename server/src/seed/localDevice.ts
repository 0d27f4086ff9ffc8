import { openDeviceEngine } from '@emw/core/sync/device/engine';
import type { DeviceStorage, HttpAnswer, Transport } from '@emw/core/sync/device/ports';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { syncRequest } from '@emw/core/sync/wire';
import { createHash, randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import type { Actor } from '../base/actor';
import { readStoredFile, storeBytes } from '../base/files/files';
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

function directTransport(dependencies: Dependencies, actor: Actor): Transport {
  const { workspaceId } = actor;
  const ok = (body: unknown): HttpAnswer => ({ status: 200, body });
  return {
    sync: async (request) => ok(await synchronize(dependencies, actor, syncRequest.parse(request))),
    download: async (ids, request) =>
      ok(await downloadVisits(dependencies, actor, ids, request, request)),
    async upload({ bytes, mime }) {
      const { key } = await storeBytes(dependencies, workspaceId, bytes, mime);
      await onFileArrived(dependencies, workspaceId, key);
      return ok({ fileKey: key });
    },
    fetchFile: async (key) => ok((await readStoredFile(dependencies, workspaceId, key)).bytes),
  };
}

/** The real engine, calling the server's services without HTTP. */
export const openLocalDevice = (dependencies: Dependencies, actor: Actor): Promise<DeviceEngine> =>
  openDeviceEngine({
    storage: memoryStorage(),
    transport: directTransport(dependencies, actor),
    now: () => dependencies.now().getTime(),
    newId: randomUUID,
    sha256,
  });
