/* global jest */
// Stands in for expo-sqlite: real SQLite, on a disk in memory that a power cut leaves with only what
// was flushed. Each database has a marker in the mocked file system, so it moves and goes with its folder.
const { File } = require('expo-file-system');
const { Platform } = require('react-native');

/** By path: `cached` is what a reader gets, `flushed` what a power cut leaves. */
const files = new Map();
const handles = [];
const connections = new Map();
const disk = { isFull: false, flushesDrive: false };

function resized(bytes, size) {
  const next = Buffer.alloc(size);
  bytes.copy(next);
  return next;
}

const fs = {
  ...jest.requireActual('node:fs'),
  openSync(path) {
    if (!files.has(path)) files.set(path, { cached: Buffer.alloc(0), flushed: Buffer.alloc(0) });
    return handles.push(files.get(path)) - 1;
  },
  readSync: (fd, into, _at, length, from) =>
    handles[fd].cached.subarray(Number(from), Number(from) + length).copy(into),
  writeSync(fd, bytes, _at, length, from) {
    const file = handles[fd];
    if (disk.isFull) throw new Error('ENOSPC');
    if (from + length > file.cached.length) file.cached = resized(file.cached, from + length);
    file.cached.set(bytes, from);
    return length;
  },
  fsyncSync(fd) {
    if (disk.flushesDrive) handles[fd].flushed = Buffer.from(handles[fd].cached);
  },
  ftruncateSync: (fd, size) => void (handles[fd].cached = resized(handles[fd].cached, size)),
  fstatSync: (fd) => ({ size: handles[fd].cached.length }),
  accessSync(path) {
    if (!files.has(path)) throw new Error('ENOENT');
  },
  unlinkSync: (path) => files.delete(path),
  closeSync() {},
  // The library's locks are folders. Connections are shared here, as expo-sqlite shares them.
  mkdirSync() {},
  rmdirSync() {},
};

let Database;
jest.isolateModules(() => {
  jest.doMock('node:fs', () => fs);
  ({ Database } = require('node-sqlite3-wasm'));
});
jest.dontMock('node:fs');

function connect(path) {
  const database = new Database(path);
  const asNative =
    (method) =>
    async (...args) => {
      if (connections.get(path) !== connection) throw new Error('Access to closed resource');
      // On iOS a plain fsync stops at the drive's cache.
      disk.flushesDrive = Platform.OS !== 'ios' || database.get('PRAGMA fullfsync').fullfsync === 1;
      try {
        return database[method](...args);
      } catch (error) {
        // SQLite's own Unix layer tells a full disk from other failures; this build's does not.
        const isFull = disk.isFull && /I\/O/.test(error.message);
        throw isFull ? new Error('Error code 13: database or disk is full') : error;
      }
    };
  const connection = {
    execAsync: asNative('exec'),
    runAsync: asNative('run'),
    getFirstAsync: asNative('get'),
    getAllAsync: asNative('all'),
    closeAsync: () => asNative('close')().then(() => connections.delete(path)),
  };
  return connection;
}

let databases = 0;

module.exports = {
  disk,
  async openDatabaseAsync(name, _options, directory) {
    const marker = new File(directory, name);
    if (!marker.exists) {
      marker.create({ intermediates: true });
      marker.write(`/databases/${++databases}`);
    }
    const path = marker.textSync();
    if (!connections.has(path)) connections.set(path, connect(path));
    return connections.get(path);
  },
  /** The app dies where it stands. */
  kill: () => connections.clear(),
  cutPower() {
    connections.clear();
    for (const file of files.values()) file.cached = Buffer.from(file.flushed);
  },
  bytesOnDisk: () => Buffer.concat([...files.values()].map(({ cached }) => cached)),
};
