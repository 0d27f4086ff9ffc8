/** Every choice of a schedule comes from its seed, so the seed replays it. */
export class Chance {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1);
  }

  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number) {
    this.state = (this.state + 0x9e3779b9) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) % limit;
  }

  percent(share: number) {
    return this.below(100) < share;
  }

  pick<T>(options: readonly T[]): T | undefined {
    return options.length > 0 ? options[this.below(options.length)] : undefined;
  }

  weighted<T>(options: [weight: number, option: T][]): T {
    let roll = this.below(options.reduce((sum, [weight]) => sum + weight, 0));
    return options.find(([weight]) => (roll -= weight) < 0)![1];
  }

  readonly uuid = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.below(16).toString(16));
}
