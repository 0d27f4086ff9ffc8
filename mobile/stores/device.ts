import type { DeviceEngine } from '@emw/core/sync/device/types';
import { useMemo, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { EngineHolder } from '@/lib/device/engineHolder';
import { holderFor } from '@/lib/device/memberEngine';
import { engineProxyOf } from '@/lib/device/engineProxy';
import { useSession } from './session';

interface DeviceState {
  /** The member whose engine is ready for the screens. */
  openFor: string | null;
  /** It outlives `openFor`, for screens that are on their way out. */
  engine: DeviceEngine | null;
  openFailure: string | null;
  /** Counts the engine's changes. */
  revision: number;
}

export const useDeviceState = create<DeviceState>(() => ({
  openFor: null,
  engine: null,
  openFailure: null,
  revision: 0,
}));

let current: { memberId: string; holder: EngineHolder } | undefined;
let closing: Promise<unknown> = Promise.resolve();

/** Calling it again after a failure tries again. */
export async function openDevice(memberId: string): Promise<void> {
  if (current?.memberId !== memberId) void closeDevice();
  const { holder } = (current ??= { memberId, holder: holderFor(memberId) });
  useDeviceState.setState({ openFailure: null });
  try {
    await closing;
    await holder.own();
    if (current?.holder === holder && useDeviceState.getState().openFor !== memberId) {
      showEngine(memberId, engineProxyOf(holder));
    }
  } catch (error) {
    const openFailure = (error as Error).message;
    if (current?.holder === holder) useDeviceState.setState({ openFailure });
  }
}

const KEYSTROKE_MS = 100;
let keystroke: ReturnType<typeof setTimeout> | undefined;

const redraw = (): void => useDeviceState.setState(({ revision }) => ({ revision: revision + 1 }));

/** Lets a keystroke be shown and stored before counts and marks around it are drawn again. */
export function putKeystrokeFirst(): void {
  // With nothing waiting yet, the screen says "All synced", which must not outlive the truth.
  if (device().status().waitingChanges === 0) return;
  keystroke ??= setTimeout(() => {
    keystroke = undefined;
    redraw();
  }, KEYSTROKE_MS);
}

/** Hands an open engine to the screens. */
export function showEngine(memberId: string, engine: DeviceEngine): void {
  engine.subscribe(() => {
    if (!keystroke) redraw();
  });
  useDeviceState.setState({ openFor: memberId, engine });
}

/** Leaves the member's data where it is. */
export async function closeDevice(): Promise<void> {
  if (current) closing = current.holder.close();
  current = undefined;
  useDeviceState.setState({ openFor: null, openFailure: null });
  await closing;
}

// This runs before anything else can, so one member's work is never sent with another's token.
useSession.subscribe(({ me }) => {
  if (current && current.memberId !== me?.member.id) void closeDevice();
});

function engineOf({ engine }: DeviceState): DeviceEngine {
  if (!engine) throw new Error('The device engine is used outside DeviceGate.');
  return engine;
}

/** The signed-in member's engine, for event handlers. */
export const device = (): DeviceEngine => engineOf(useDeviceState.getState());

function oncePerChange<T>(selector: (engine: DeviceEngine) => T): (state: DeviceState) => T {
  let last: { state: DeviceState; result: T } | undefined;
  return (state) => {
    if (last?.state !== state) {
      const result = selector(engineOf(state));
      last = { state, result: last && shallow(last.result, result) ? last.result : result };
    }
    return last.result;
  };
}

/** Renders again when the result changes one level deep. The selector may build a new object. */
export function useDevice<T>(selector: (engine: DeviceEngine) => T): T {
  return useDeviceState(useMemo(() => oncePerChange(selector), [selector]));
}

/** For what cannot wait for a keystroke to pass. */
export function useDeviceAtOnce<T extends string>(selector: (engine: DeviceEngine) => T): T {
  const engine = useDeviceState(engineOf);
  return useSyncExternalStore(engine.subscribe, () => selector(engine));
}
