import { visitsToFetchUnasked } from './downloadAll';
import type { DeviceEngine, Progress } from './types';

const AFTER_EDIT_MS = 2_000;
const WHILE_OPEN_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

export interface AutoSyncPorts {
  isOnline(): boolean;
  now(): number;
  /** Calls `run` after `delayMs`, unless the returned function is called first. */
  after(delayMs: number, run: () => void): () => void;
  /** From 0 to 1. It keeps devices that failed together from retrying together. */
  random(): number;
}

export interface AutoSync {
  /** Call on reconnect, on return to the foreground and after a new sign-in. */
  wake(): void;
  stop(): void;
}

function hasAdvanced(before: Progress | null, now: Progress | null): boolean {
  if (!before || now?.step !== before.step) return false;
  const [was, is] = [before.file, now.file];
  return (
    now.done > before.done || Boolean(is && is.key === was?.key && is.sentBytes > was.sentBytes)
  );
}

/**
 * Syncs at launch, shortly after an edit, on a timer, and with back-off after a failure. Each sync
 * is followed by a download of the visits that have come due.
 */
export function startAutoSync(engine: DeviceEngine, ports: AutoSyncPorts): AutoSync {
  let cancel = (): void => undefined;
  let isStopped = false;
  let isDueSoon = false;
  let failures = 0;
  let hasMoved = false;
  let last = engine.status();
  // A download that brings nothing, as of a visit that has just gone, waits for the next round.
  const asked = new Set<string>();

  const plan = (delayMs: number): void => {
    cancel();
    isDueSoon = delayMs <= AFTER_EDIT_MS;
    if (!isStopped) cancel = ports.after(delayMs, run);
  };

  function run(): void {
    plan(WHILE_OPEN_MS);
    asked.clear();
    if (!isStopped && ports.isOnline()) void engine.sync();
  }

  function downloadDue(): void {
    const due = visitsToFetchUnasked(engine, ports.now()).filter((id) => !asked.has(id));
    for (const id of due) asked.add(id);
    if (due.length > 0) void engine.download(due);
  }

  // Following the status, and not our own calls, makes a failed "Sync now" retry as well.
  const unsubscribe = engine.subscribe(() => {
    const [before, now] = [last, engine.status()];
    last = now;
    hasMoved ||= hasAdvanced(before.progress, now.progress);
    if (now.busy) return;
    if (before.busy) {
      // A link that carries something between its cuts is worth trying again at once.
      if (hasMoved && now.failure?.kind === 'unreachable') failures = 0;
      hasMoved = false;
      failures = now.failure ? failures + 1 : 0;
      const backOff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      if (now.failure) plan(backOff * (1 + ports.random() / 2));
      else plan(now.waitingChanges > 0 ? AFTER_EDIT_MS : WHILE_OPEN_MS);
      // A lapsed subscription stops only the sending.
      if (!now.failure || now.failure.kind === 'subscription') downloadDue();
    } else if (before.waitingChanges < now.waitingChanges && failures === 0 && !isDueSoon) {
      plan(AFTER_EDIT_MS);
    }
  });

  run();
  return {
    wake: run,
    stop() {
      isStopped = true;
      cancel();
      unsubscribe();
    },
  };
}
