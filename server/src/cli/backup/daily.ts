import type { BackupStatus } from '@emw/core/business/backups';
import { DateTime } from 'luxon';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FolderInUse, lockFolder } from '../../database/folderLock';
import type { Dependencies } from '../../dependencies';
import { flushFolder } from '../../flush';
import { workspaces } from '../../models/workspaces';
import { repeat } from '../../repeat';
import { tellOwnersOfFailedBackup } from '../../services/backups/failure';
import { dailyBackupsIn, isBackupDue, nameOf, outdatedAmong } from './rotation';
import { takeBackup } from './take';

const EVERY_MS = 5 * 60_000;
const RETRY_AFTER_MS = 60 * 60_000;
/** A backup that is being written or removed. */
const UNFINISHED = 'daily-unfinished';
/** Not the embedded database's, which is held for good and may be in the same folder. */
const LOCK = 'backups.lock';

const causeOf = (error: unknown): NonNullable<BackupStatus['failure']> =>
  (error as NodeJS.ErrnoException).code === 'ENOSPC' ? 'no_room' : 'other';

/** Takes a backup each day. Several servers share the folder, and its lock picks one of them. */
export class DailyBackups {
  private failure?: { at: DateTime; cause: BackupStatus['failure'] };
  private toldAt?: DateTime;
  private readonly stopping = new AbortController();

  constructor(private readonly folder: string) {}

  async status(now: Date): Promise<BackupStatus> {
    const taken = await dailyBackupsIn(this.folder, DateTime.fromJSDate(now)).catch(() => []);
    const last = taken.at(-1);
    // Another server may have succeeded since.
    const failure = this.failure && !(last && last > this.failure.at) ? this.failure.cause : null;
    return { takenAt: last?.toJSDate().toISOString() ?? null, failure };
  }

  /** Looks now and every few minutes. Returns the way to stop, which gives up a backup under way. */
  start(dependencies: Dependencies): () => Promise<unknown> {
    const stop = repeat(
      EVERY_MS,
      () => this.takeIfDue(dependencies),
      (error) => dependencies.log(`The owners could not be told: ${String(error)}`),
    );
    return () => {
      this.stopping.abort();
      return stop();
    };
  }

  async takeIfDue(dependencies: Dependencies): Promise<void> {
    const { log } = dependencies;
    const now = DateTime.fromJSDate(dependencies.now());
    if (this.failure && now < this.failure.at.plus(RETRY_AFTER_MS)) return;
    try {
      await this.takeLocked(dependencies, now);
      this.failure = undefined;
    } catch (error) {
      if (error instanceof FolderInUse || this.stopping.signal.aborted) return;
      const cause = causeOf(error);
      this.failure = { at: now, cause };
      log(`The daily backup into ${this.folder} failed: ${String(error)}`);
      if (this.toldAt?.hasSame(now, 'day')) return;
      await tellOwnersOfFailedBackup(dependencies, cause);
      this.toldAt = now;
    }
  }

  private async takeLocked({ db, files, log }: Dependencies, now: DateTime): Promise<void> {
    // An empty database may be a lost one, whose backups must not be rotated away.
    const [anyFirm] = await db.select({ id: workspaces.id }).from(workspaces).limit(1);
    if (!anyFirm) return;
    const unlock = lockFolder(this.folder, LOCK);
    try {
      const taken = await dailyBackupsIn(this.folder, now);
      if (!isBackupDue(taken, now)) return;
      const pathOf = (at: DateTime): string => join(this.folder, nameOf(at));
      const unfinished = join(this.folder, UNFINISHED);
      const clear = (): Promise<void> => rm(unfinished, { recursive: true, force: true });

      await clear();
      const last = taken.at(-1);
      const { signal } = this.stopping;
      const summary = await takeBackup(db, files, unfinished, {
        earlier: last && pathOf(last),
        signal,
      });
      await rename(unfinished, pathOf(now));
      await flushFolder(this.folder);
      log(`Backed up to ${pathOf(now)}. ${summary}`);

      for (const outdated of outdatedAmong([...taken, now])) {
        await rename(pathOf(outdated), unfinished);
        await clear();
      }
    } finally {
      unlock();
    }
  }
}
