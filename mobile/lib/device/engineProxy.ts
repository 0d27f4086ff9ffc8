import { storageFailureOf } from '@emw/core/sync/device/replies';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import type { EngineHolder } from './engineHolder';

/** One engine for the screens, however often the real one is reopened behind it. */
export const engineProxyOf = (holder: EngineHolder): DeviceEngine => ({
  get view() {
    return holder.shown.view;
  },
  status: () => holder.status(),
  subscribe(listener) {
    holder.listeners.add(listener);
    return () => holder.listeners.delete(listener);
  },

  file: (key) => holder.shown.file(key),
  readFile: (key) => holder.shown.readFile(key),
  downloaded: (scope) => holder.shown.downloaded(scope),
  downloadedScopes: () => holder.shown.downloadedScopes(),
  unsent: () => holder.shown.unsent(),
  ownChanges: (scope) => holder.shown.ownChanges(scope),
  canRetryRecord: (...record) => holder.shown.canRetryRecord(...record),
  draft: (...key) => holder.shown.draft(...key),
  drafts: () => holder.shown.drafts(),
  memo: (...key) => holder.shown.memo(...key),

  edit: (...edits) => holder.edit(edits),
  retrySave: () => holder.retrySave(),
  resolve: (...choice) => holder.asOwner((engine) => engine.resolve(...choice)),
  addFile: (...file) => holder.asOwner((engine) => engine.addFile(...file)),
  carryFile: (...file) => holder.asOwner((engine) => engine.carryFile(...file)),
  sync: () => holder.asOwner((engine) => engine.sync()).catch(storageFailureOf),
  download: (ids) => holder.asOwner((engine) => engine.download(ids)).catch(storageFailureOf),
  downloadSite: (id) => holder.asOwner((engine) => engine.downloadSite(id)).catch(storageFailureOf),
  retryRecord: (...record) => holder.asOwner((engine) => engine.retryRecord(...record)),
  discardRecord: (...record) => holder.asOwner((engine) => engine.discardRecord(...record)),
  retryFile: (key) => holder.asOwner((engine) => engine.retryFile(key)),
  discardFile: (key) => holder.asOwner((engine) => engine.discardFile(key)),
  discardScope: (scope) => holder.asOwner((engine) => engine.discardScope(scope)),
  saveDraft: (...draft) => holder.asOwner((engine) => engine.saveDraft(...draft)),
  removeDraft: (...key) => holder.asOwner((engine) => engine.removeDraft(...key)),
  saveMemo: (...memo) => holder.asOwner((engine) => engine.saveMemo(...memo)),
  dismissPurgeNotice: () => holder.asOwner((engine) => engine.dismissPurgeNotice()),

  close: () => holder.close(),
  wipe: () => holder.wipe(),
});
