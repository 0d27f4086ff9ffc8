import type { Editable, RecordLookup, RecordType, Values } from '../../records/registry';
import type { Conflict, CopiedType, CopiedValues } from '../../records/stored';
import type { Author } from '../../rules/writeRules';
import type { Change, Revs } from '../wire';

/** A change that this device made. */
export interface LocalChange extends Change {
  recordType: RecordType;
  editedAt: string;
  /** The scope that shows it. It is kept, and refreshed, with the change. */
  scope: string;
  /** Orders this device's edits without trusting its clock. */
  sequence: number;
  /** Shared by an `unseen` change and the edits made over it. Only one branch's changes collapse. */
  branch?: number;
}

export interface RejectedChange extends LocalChange {
  code: string;
  message: string;
}

/** A record as a person had it in front of them. Any `ShownRecord` is one. */
export interface Shown {
  values: Values;
  bases: Revs;
}

export type Edit = {
  [T in RecordType]: {
    scope: string;
    recordType: T;
    recordId: string;
    values: Partial<Editable<T>>;
    /**
     * What the screen drew before the person changed it. Left out, they were shown nothing, so the
     * edit can only make a new record or fill in a blank answer.
     */
    shown?: Shown;
  };
}[RecordType];

/** Why a field shows something other than the server's value. */
export type FieldState = 'held' | 'rejected' | 'pending' | 'unsaved';

export interface ShownRecord<T extends CopiedType = CopiedType> {
  recordType: T;
  id: string;
  values: CopiedValues<T>;
  /** The rev that an edit of each field would be based on. */
  bases: Revs;
  states: Partial<Record<string, FieldState>>;
  /** No copy holds it yet. */
  localOnly: boolean;
}

export type OpenConflict = Conflict & { id: string };

/**
 * The copies with this device's held values and changes laid over them. Results keep their identity
 * until they change, so they are safe to return from a selector.
 */
export interface DeviceView {
  get<T extends CopiedType>(type: T, id: string): ShownRecord<T> | undefined;
  readonly find: RecordLookup;
  all<T extends CopiedType>(type: T): readonly ShownRecord<T>[];
  where<T extends CopiedType>(
    type: T,
    field: keyof CopiedValues<T> & string,
    value: string,
  ): readonly ShownRecord<T>[];
  /** Open conflicts, less those already resolved on this device. */
  conflicts(): readonly OpenConflict[];
  /** Those of them that this member may decide. */
  conflictsToReview(): readonly OpenConflict[];
  readonly deviceId: string;
  /** This member as the write rules know them, once the workspace has been downloaded. */
  readonly author: Author | undefined;
}

export interface LocalFile {
  key: string;
  mime: string;
  size: number;
  scope: string;
  addedAt: number;
  /** Added, and not yet named by an edit. */
  staged?: true;
  /** An edit names it and the server lacks it. */
  waiting: boolean;
  /** How much of a waiting file the server has confirmed. */
  sentBytes?: number;
  /** Why the last upload failed. `refused` means that the same bytes would fail again. */
  problem?: { message: string; refused: boolean };
}

/** `absent`: the server answered, and has no such file to give. `cut`: trying again may finish it. */
export type CarryOutcome = 'kept' | 'absent' | 'cut' | 'no_room';

/** What the device knows of a scope that it holds. */
export interface DownloadedScope {
  scope: string;
  /** The last download or local edit. */
  keptAt: number;
  /** Proposes the time at which work started. */
  firstEditAt?: number;
  /** The server no longer has it. */
  gone?: true;
  /** Files that it names and the server lacks. */
  missingFiles?: string[];
}

export interface Draft {
  formType: string;
  recordId: string;
  payload: unknown;
  savedAt: number;
  expiresAt: number;
}

export type FailureKind =
  | 'unreachable'
  | 'server'
  | 'server_full'
  | 'storage_limit'
  | 'not_our_server'
  | 'signed_out'
  | 'removed'
  | 'unconfirmed'
  | 'subscription'
  | 'device_full'
  | 'storage';

export interface SyncFailure {
  kind: FailureKind;
  /** A plain sentence, fit to show. */
  message: string;
  /** When the member was removed, if the server says. */
  removedAt?: number;
}

export interface Progress {
  step: 'changes' | 'files' | 'download' | 'copies' | 'pictures';
  done: number;
  total: number;
  /** The file on its way while `step` is `files`, and how much of it the server has confirmed. */
  file?: { key: string; sentBytes: number; size: number };
}

/** A new object whenever any part changes. */
export interface DeviceStatus {
  /** Edits are on their way to storage: do not say "Saved" yet. */
  saving: boolean;
  /** Set until every edit is in storage. */
  saveFailure: string | null;
  /** An exchange with the server is running. */
  busy: boolean;
  progress: Progress | null;
  /** Why the last exchange failed; cleared by one that works. */
  failure: SyncFailure | null;
  /** By the server's clock. */
  lastSyncAt: number | null;
  waitingChanges: number;
  waitingFiles: number;
  rejectedChanges: number;
  /** The server said that this member was removed. */
  removed: boolean;
  /** It said so from a backup older than their return, and so lacks work that this device sent. */
  holdsLostWork: boolean;
  /** What the seven-day purge removed, until it is dismissed. */
  purged: { visits: number; drafts: number } | null;
}

/** Work that the server has not acknowledged. */
export interface UnsentWork {
  changes: LocalChange[];
  /** Those of `changes` that are not in storage yet. */
  unsaved: LocalChange[];
  rejected: RejectedChange[];
  files: LocalFile[];
  /** The scopes that hold any of it. */
  scopes: ReadonlySet<string>;
}

export interface DeviceEngine {
  readonly view: DeviceView;
  status(): DeviceStatus;
  /** Called after anything that this interface shows has changed. */
  subscribe(listener: () => void): () => void;

  /**
   * Shows the edits at once and resolves when all are in storage, in one write. It rejects an
   * edit that the server would refuse without showing it. After a failed write it rejects too, but the edits stay shown
   * as `unsaved` and go with the next write. An edit of a value other than the one `shown` keeps
   * both, and they meet in a conflict.
   */
  edit(...edits: Edit[]): Promise<void>;
  retrySave(): Promise<void>;
  /** Chooses `value` for a conflict, which was drawn beside the record `shown`. */
  resolve(conflict: OpenConflict, value: unknown, shown?: Shown): Promise<void>;
  /** Stores a file and returns its key. It is uploaded once an edit names it. */
  addFile(scope: string, bytes: Uint8Array, mime: string): Promise<string>;
  /** From the device, else from the server; null when neither can give it. */
  readFile(key: string): Promise<Uint8Array | null>;
  /** Fetches a file that this scope's copy names, and keeps it for as long as a copy does. */
  carryFile(scope: string, key: string, onBytes?: (arrived: number) => void): Promise<CarryOutcome>;
  file(key: string): LocalFile | undefined;

  /** Sends what waits and refreshes the copies. Resolves with what went wrong, and never rejects. */
  sync(): Promise<SyncFailure | null>;
  /** Fetches these visits, their sites and `me`, and keeps them for seven days. */
  download(visitIds: string[]): Promise<SyncFailure | null>;
  /** The same for a site with no downloaded visit. If this fails, later syncs go on asking for it. */
  downloadSite(siteId: string): Promise<SyncFailure | null>;
  downloaded(scope: string): DownloadedScope | undefined;
  downloadedScopes(): DownloadedScope[];
  /** Computed when asked, in time that grows with the backlog. */
  unsent(): UnsentWork;
  /** What this device has changed in a scope: all that is unsent, and what it sent in the last seven days. */
  ownChanges(scope: string): LocalChange[];

  /** False while this device's own rules refuse a record's rejected changes too. */
  canRetryRecord(type: RecordType, id: string): boolean;
  /** Queues a record's rejected changes again, with its children's. */
  retryRecord(type: RecordType, id: string): Promise<void>;
  /** Drops a record's rejected changes and its children's. Ask first. */
  discardRecord(type: RecordType, id: string): Promise<void>;
  retryFile(key: string): Promise<void>;
  /** Drops a file that the server refused, and takes its photos off their visits. Ask first. */
  discardFile(key: string): Promise<void>;
  /** Drops a copy and all unsent work in its scope. Ask first. */
  discardScope(scope: string): Promise<void>;

  draft(formType: string, recordId: string): Draft | undefined;
  drafts(): Draft[];
  saveDraft(formType: string, recordId: string, payload: unknown): Promise<void>;
  removeDraft(formType: string, recordId: string): Promise<void>;
  /** A small screen preference, such as the place in a visit. It leaves with its scope. */
  memo(scope: string, name: string): unknown;
  saveMemo(scope: string, name: string, value: unknown): Promise<void>;
  dismissPurgeNotice(): Promise<void>;

  /** Finishes the writes under way and ignores every later answer. */
  close(): Promise<void>;
  /** Closes, then removes everything from storage. */
  wipe(): Promise<void>;
}
