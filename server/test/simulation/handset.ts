import { openDeviceEngine } from '@emw/core/sync/device/engine';
import { StorageFailure } from '@emw/core/sync/device/store';
import type { DeviceEngine, Edit } from '@emw/core/sync/device/types';
import { sha256 } from '../../src/seed/localDevice';
import type { Actor } from '../../src/base/actor';
import type { Disk } from '../support/disk';
import { transportOf } from './network';
import { Person, type Typed } from './oracle';
import type { World } from './world';

/** A failed write is the schedule's own doing; any other error is a fault. */
export function unlessStorage(error: unknown): undefined {
  if (!(error instanceof StorageFailure)) throw error;
}

/** One person with the real engine on one device. */
export class Handset {
  readonly person: Person;
  engine!: DeviceEngine;
  isSignedOut = false;
  clockOffset = 0;
  /** An edit that was begun, and is finished by calling this. */
  unfinished?: () => Promise<void>;
  /** The pictures taken here, with the edit that names each. */
  readonly pictures: { key: string; typed: Typed[] }[] = [];
  private unsaved: Typed[] = [];
  private backedUp?: { disk: Disk; typedCount: number };

  constructor(
    private readonly world: World,
    readonly name: string,
    readonly actor: Actor,
    public disk: Disk,
  ) {
    this.person = new Person(name);
  }

  async launch() {
    const { world } = this;
    this.disk = this.disk.copy();
    this.unsaved = [];
    this.unfinished = undefined;
    this.engine = await openDeviceEngine({
      memberId: this.actor.memberId,
      storage: this.disk.storage,
      transport: transportOf(world, this),
      now: () => world.now + this.clockOffset,
      newId: world.chance.uuid,
      sha256,
    });
  }

  /** Does something that saves, and notes whether the screen then said "Saved". */
  async save(typed: Typed[], act: () => Promise<void>) {
    this.unsaved.push(...typed);
    const words = typed.map(
      ({ key, value }) => `${key.replace(/(\w{4})[\w-]{32}/g, '$1')}=${value}`,
    );
    this.world.tell(`${this.name} types ${words.join(' ')}`);
    await act().catch(unlessStorage);
    const { saving, saveFailure } = this.engine.status();
    if (saving || saveFailure) return this.world.tell(`${this.name} is told that it is not saved`);
    for (const one of this.unsaved.splice(0)) one.saved = true;
  }

  /** Makes new records. The oracle follows their plain values. */
  async create(...edits: Edit[]) {
    const typed = edits.flatMap(({ recordType, recordId, values }) =>
      Object.entries(values)
        .filter(([field, value]) => typeof value === 'string' && !field.endsWith('At'))
        .map(([field, value]) => this.person.types(`${recordType}/${recordId}/${field}`, value)),
    );
    await this.save(typed, () => this.engine.edit(...edits));
    return typed;
  }

  backUp() {
    this.world.tell(`${this.name} is backed up`);
    const inDoubt = this.person.typed.indexOf(this.unsaved[0]);
    const typedCount = inDoubt < 0 ? this.person.typed.length : inDoubt;
    this.backedUp = { disk: this.disk.copy(), typedCount };
  }

  async restore() {
    if (!this.backedUp) return this.backUp();
    this.world.tell(`${this.name} is restored`);
    for (const typed of this.person.typed.slice(this.backedUp.typedCount)) typed.givenUp = true;
    this.disk = this.backedUp.disk;
    this.world.oracle.expectsQuiet = false;
    await this.launch();
  }
}
