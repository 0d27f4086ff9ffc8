import { xor } from 'es-toolkit';
import type { Actor } from '../../src/base/actor';
import { inSnapshot, readCopies } from '../../src/base/copies/readCopies';
import type { Dependencies } from '../../src/dependencies';
import { linesOf, storedCopiesOf } from '../support/copies';
import type { Disk } from '../support/disk';
import { promise } from './oracle';

/** The whole copy that each tag has stood for, through every restore. */
export class WholeCopies {
  private readonly byTag = new Map<string, string[]>();

  /** Reads them anew beside each answer, so a change that no stamp noted shows as a tag used twice. */
  async read({ db, now }: Dependencies, actor: Actor, scopes: string[]) {
    const held = Object.fromEntries(scopes.map((scope) => [scope, null]));
    const { copies } = await inSnapshot(db, (snapshot) =>
      readCopies(snapshot, actor, { held }, now()),
    );
    for (const { scope, tag, records } of copies) {
      const lines = linesOf(records);
      this.compare('The server', scope, tag, lines);
      this.byTag.set(`${scope} ${tag}`, lines);
    }
  }

  /** A copy that is still arriving has a tag that no whole one has. */
  check(name: string, disk: Disk) {
    for (const { scope, tag, lines } of storedCopiesOf(disk)) this.compare(name, scope, tag, lines);
  }

  private compare(holder: string, scope: string, tag: string, lines: string[]) {
    const whole = this.byTag.get(`${scope} ${tag}`) ?? lines;
    promise(
      'Converged',
      whole.join() === lines.join(),
      () => `${holder} has another ${scope} under the tag ${tag}:\n${xor(whole, lines).join('\n')}`,
    );
  }
}
