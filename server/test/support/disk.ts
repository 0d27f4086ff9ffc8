import type { DeviceStorage } from '@emw/core/sync/device/ports';

/** A device's storage that a test can fill, cut off in mid-run, copy and put back. */
export class Disk {
  values = new Map<string, string>();
  files = new Map<string, Uint8Array>();
  /** Every write fails. `doubtful` stores it all the same, as a failed flush may. */
  trouble: 'full' | 'doubtful' | null = null;
  /** The app dies once this many more writes are stored. */
  writesLeft = Infinity;
  freeBytes = Infinity;

  get hasCrashed() {
    return this.writesLeft <= 0;
  }

  copy() {
    const copy = new Disk();
    copy.values = new Map(this.values);
    copy.files = new Map(this.files);
    return copy;
  }

  private async change(store: () => void) {
    if (this.hasCrashed) throw new Error('The app has died.');
    if (this.trouble !== 'full') store();
    this.writesLeft -= 1;
    if (this.trouble === 'full') throw new Error('database or disk is full');
    if (this.trouble || this.hasCrashed) throw new Error('The write failed.');
  }

  readonly storage: DeviceStorage = {
    load: async () => new Map([...this.values].map(([key, json]) => [key, JSON.parse(json)])),
    write: (entries) =>
      this.change(() => {
        for (const [key, value] of entries) {
          if (value === undefined) this.values.delete(key);
          else this.values.set(key, JSON.stringify(value));
        }
      }),
    writeFile: (key, bytes) => this.change(() => this.files.set(key, bytes)),
    readFile: async (key) => this.files.get(key) ?? null,
    removeFile: (key) => this.change(() => this.files.delete(key)),
    listFiles: async () => [...this.files.keys()],
    freeBytes: async () => this.freeBytes,
    wipe: () =>
      this.change(() => {
        this.values.clear();
        this.files.clear();
      }),
  };
}
