import { filesNamedBy } from '../../records/relations';
import { expiryOf } from '../../rules/retention';
import { siteScope, visitScope } from '../scopes';
import { recordKeyOf } from '../wire';
import { sentBatchesOf } from './batches';
import { refusalOf } from './changes';
import { dropEndedCombinedTexts } from './combinedText';
import { Editor } from './editor';
import { DeviceFiles } from './files';
import type { DevicePorts } from './ports';
import { discardRejected, requeueRejected } from './queue';
import { discardScope, purgeExpired, unsentWorkOf } from './retention';
import { SyncRunner } from './runner';
import { DeviceStore, type Transaction } from './store';
import { readTables } from './tables';
import type { DeviceEngine, DeviceStatus, Shown, ShownRecord } from './types';
import { LayeredView } from './view';

const ignore = (): void => undefined;

/** Opens one member's data on this device and runs the launch purge. It needs no network. */
export async function openDeviceEngine(ports: DevicePorts): Promise<DeviceEngine> {
  const tables = readTables(await ports.storage.load());
  const listeners = new Set<() => void>();
  const notify = (): void => listeners.forEach((listener) => listener());
  const store = new DeviceStore(tables, ports, (changes) => {
    view.follow(changes);
    notify();
  });
  const view = new LayeredView(tables, ports.memberId);
  const editor = new Editor(store, view, ports, notify);
  const files: DeviceFiles = new DeviceFiles(store, ports, (progress) => runner.report(progress));
  const runner = new SyncRunner({ store, view, editor, files, ports, notify });

  // Tidying may fail on a full disk; the work on it must still open.
  await store.commit((tx) => purgeExpired(tx, view)).catch(ignore);
  await files.collect().catch(ignore);
  await files.matchStorage().catch(ignore);

  const readStatus = (): DeviceStatus => ({
    saving: editor.unsaved.size > 0 && editor.failure === null,
    saveFailure: editor.failure,
    busy: runner.isBusy,
    progress: runner.progress,
    failure: runner.failure,
    lastSyncAt: store.meta.lastSyncAt,
    waitingChanges: runner.exchange.waitingChanges + (editor.failure ? editor.unsaved.size : 0),
    waitingFiles: [...tables.file.values()].filter(({ waiting }) => waiting).length,
    rejectedChanges: tables.rejected.size,
    removed: store.meta.removed,
    holdsLostWork: store.meta.removed && sentBatchesOf(tables, store.meta.outbox).length > 0,
    purged: store.meta.purged,
  });
  let status = readStatus();
  listeners.add(() => {
    const next = readStatus();
    const keys = Object.keys(next) as (keyof DeviceStatus)[];
    if (keys.some((key) => next[key] !== status[key])) status = next;
  });

  let knownConflicts: unknown;
  listeners.add(() => {
    if (knownConflicts === view.all('conflict')) return;
    knownConflicts = view.all('conflict');
    store.commit((tx) => dropEndedCombinedTexts(tx, view)).catch(ignore);
  });

  const discard = async (build: (tx: Transaction) => void): Promise<void> => {
    await store.commit(build);
    await files.collect();
  };

  return {
    view,
    status: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async edit(...edits) {
      await editor.edit(edits);
      files.release(filesNamedBy(edits));
      const removesFile = edits.some(({ values }) => 'fileKey' in values && !values.fileKey);
      if (removesFile) await files.collect().catch(ignore);
    },
    retrySave: () => editor.save(),
    resolve: (...choice) => editor.resolve(...choice),
    addFile: (scope, bytes, mime) => files.add(scope, bytes, mime),
    readFile: (key) => files.read(key),
    carryFile: (scope, key, onBytes) => files.carry(scope, key, { onBytes }),
    file: (key) => tables.file.get(key),

    sync: () => runner.sync(),
    download: (visitIds) => runner.download(visitIds),
    async downloadSite(siteId) {
      const scope = siteScope(siteId);
      await store.commit((tx) =>
        tx.put('scope', scope, { ...tx.get('scope', scope), scope, keptAt: tx.now }),
      );
      return runner.sync();
    },
    downloaded: (scope) => tables.scope.get(scope),
    downloadedScopes: () => [...tables.scope.values()],
    unsent: () => unsentWorkOf(tables, [...editor.unsaved.values()]),
    ownChanges: (scope) =>
      [
        ...[...tables.batch.values()].flatMap(({ changes }) => changes),
        ...[tables.pending, tables.rejected, editor.unsaved].flatMap((each) => [...each.values()]),
      ].filter((change) => change.scope === scope),

    canRetryRecord(recordType, recordId) {
      const address = { recordType, recordId };
      const { values = {}, states = {} }: Partial<Shown & Pick<ShownRecord, 'states'>> =
        view.get(recordType, recordId) ?? {};
      const refused = Object.entries(values).filter(([field]) => states[field] === 'rejected');
      return !refusalOf(view, address, view.copiedValuesOf(address), Object.fromEntries(refused));
    },
    retryRecord: (recordType, recordId) =>
      store.commit((tx) => requeueRejected(tx, recordKeyOf({ recordType, recordId }))),
    discardRecord: (recordType, recordId) =>
      discard((tx) => discardRejected(tx, recordKeyOf({ recordType, recordId }))),
    retryFile: (key) => files.retry(key),
    async discardFile(key) {
      await editor.edit(
        view
          .where('photo', 'fileKey', key)
          .filter(({ values }) => values.ownerType === 'visit')
          .map((shown) => ({
            scope: visitScope(shown.values.ownerId),
            recordType: 'photo',
            recordId: shown.id,
            values: { fileKey: null },
            shown,
          })),
      );
      await files.discard(key);
    },
    discardScope: (scope) => discard((tx) => discardScope(tx, scope)),

    draft: (formType, recordId) => tables.draft.get(`${formType}/${recordId}`),
    drafts: () => [...tables.draft.values()],
    saveDraft: (formType, recordId, payload) =>
      store.commit((tx) => {
        const draft = { formType, recordId, payload, savedAt: tx.now, expiresAt: expiryOf(tx.now) };
        tx.put('draft', `${formType}/${recordId}`, draft);
      }),
    removeDraft: (formType, recordId) =>
      store.commit((tx) => tx.remove('draft', `${formType}/${recordId}`)),
    memo: (scope, name) => tables.memo.get(`${scope}/${name}`)?.value,
    saveMemo: (scope, name, value) =>
      store.commit((tx) => tx.put('memo', `${scope}/${name}`, { scope, value })),
    dismissPurgeNotice: () => store.commit((tx) => tx.updateMeta({ purged: null })),

    close: () => store.close(),
    async wipe() {
      await store.close();
      await ports.storage.wipe();
    },
  };
}
