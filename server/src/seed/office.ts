import type { Editable, RecordType } from '@emw/core/records/registry';
import { DateTime } from 'luxon';
import type { Dependencies } from '../dependencies';
import type { Actor } from '../base/actor';
import { createRecord, editRecord } from '../base/write/edit';

/** The sample firm's people, and a clock that can be put back to write its history. */
export class DemoFirm {
  readonly dependencies: Dependencies;
  private readonly today: DateTime;
  private pretendedNow: Date | null = null;

  constructor(
    real: Dependencies,
    readonly people: Record<'owner' | 'office' | 'technician' | 'colleague', Actor>,
  ) {
    this.dependencies = { ...real, now: () => this.pretendedNow ?? real.now() };
    const zone = people.owner.workspace.timeZone;
    this.today = DateTime.fromJSDate(real.now(), { zone }).startOf('day');
  }

  /** An instant, by days from today and the hour in the firm's zone. */
  at(days: number, hour: number): string {
    const time = { hour: Math.floor(hour), minute: Math.round((hour % 1) * 60) };
    return this.today.plus({ days }).set(time).toJSDate().toISOString();
  }

  day(days: number): string {
    return this.today.plus({ days }).toFormat('yyyy-MM-dd');
  }

  /** `null` returns to the present. */
  travelTo(instant: string | null): void {
    this.pretendedNow = instant === null ? null : new Date(instant);
  }

  async add<T extends RecordType>(type: T, values: Partial<Editable<T>>): Promise<string> {
    return (await createRecord(this.dependencies, this.people.office, type, values)).id;
  }

  async change<T extends RecordType>(
    type: T,
    id: string,
    values: Partial<Editable<T>>,
  ): Promise<void> {
    await editRecord(this.dependencies, this.people.office, type, id, ({ revs }) => ({
      values,
      baseRevs: revs,
    }));
  }
}
