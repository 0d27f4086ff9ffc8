import type { Sha256 } from '../../report/hash';
import type { PiecePlace } from '../filePieces';
import type { CopiesRequest, DevicePosition, SyncRequest } from '../wire';

/** JSON values by key; `undefined` deletes. */
export type StorageWrite = ReadonlyMap<string, unknown>;

/** One member's data on one device. */
export interface DeviceStorage {
  load(): Promise<Map<string, unknown>>;
  /**
   * Resolves once the write is durable. After a rejection or a crash, all of it is stored or none.
   * Its cost must not grow with what is already stored. The engine never overlaps two calls.
   */
  write(entries: StorageWrite): Promise<void>;
  /** Whole or absent after a crash. */
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  readFile(key: string): Promise<Uint8Array | null>;
  removeFile(key: string): Promise<void>;
  listFiles(): Promise<string[]>;
  /** Removes every value and file. */
  wipe(): Promise<void>;
  /** Where the platform can tell. */
  freeBytes?(): Promise<number>;
}

export interface HttpAnswer {
  status: number;
  body: unknown;
}

export interface FilePiece {
  /** Null when the server did not give the file. */
  bytes: Uint8Array | null;
  /** The server has no such file for this member. */
  isAbsent?: boolean;
  /** Of the whole file. Left out, `bytes` is the whole file. */
  size?: number;
  /** Of the whole file as it is served, if that is not its key. It comes with the last piece. */
  sha256?: string;
}

/** Resolves with any HTTP answer, and rejects only when there is none. */
export interface Transport {
  sync(request: SyncRequest): Promise<HttpAnswer>;
  download(visitIds: string[], request: DevicePosition & CopiesRequest): Promise<HttpAnswer>;
  /** An empty piece only asks how much the server has. */
  upload(place: PiecePlace, bytes: Uint8Array): Promise<HttpAnswer>;
  fetchFile(key: string, offset: number, length: number): Promise<FilePiece>;
}

export interface DevicePorts {
  /** The member whose data this is. */
  memberId: string;
  storage: DeviceStorage;
  transport: Transport;
  /** The device's clock in milliseconds. It may be wrong. */
  now(): number;
  /** A random UUID. */
  newId(): string;
  sha256: Sha256;
}
