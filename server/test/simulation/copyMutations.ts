import type { Mutation } from './mutations.ts';

const device = (name: string) => `core/src/sync/device/${name}.ts`;
const copies = (name: string) => `server/src/base/copies/${name}.ts`;

/** The rules of `engine/copyRules.test.ts`. */
export const COPY_MUTATIONS: Mutation[] = [
  {
    rule: 'one answer brings back and stores one record',
    file: copies('readCopies'),
    find: 'readTag(held[standing.name])',
    put: 'null',
  },
  {
    rule: 'a record that leaves a scope leaves its copy',
    file: 'server/src/models/copySchema/watch.ts',
    find: "'table old_rows union all table new_rows'",
    put: "'table new_rows'",
  },
  {
    rule: 'a tag from before a restore never looks current',
    file: copies('due'),
    find: ' && token === held.token',
    put: '',
  },
  {
    rule: 'a whole copy removes what a restore has lost',
    file: device('copies'),
    find: 'if (endsWhole) dropRecords(',
    put: 'if (false) dropRecords(',
  },
  {
    rule: 'a patch for a copy discarded meanwhile is dropped',
    file: device('copies'),
    find: 'if (!beginsWhole && downloaded?.tag !== askedWith) return;',
    put: '',
  },
  {
    rule: 'the passing of days moves the schedule',
    file: copies('meCopy'),
    find: '  dayNumberOf(now),\n]',
    put: ']',
  },
  {
    rule: 'a full schedule lets in the next visit when one leaves',
    file: copies('meCopy'),
    find: 'most: MOST_VISITS,',
    put: '',
  },
  {
    rule: 'parts are kept through cuts and restarts, and a visit opens only once it is whole',
    file: copies('due'),
    find: 'rank.toString(36)',
    put: "(kind.name === 'visit' ? 0 : rank).toString(36)",
  },
  {
    rule: 'what changes behind the parts already sent still arrives',
    file: copies('parts'),
    find: 'return this.pass.to < this.due.standing.tag.count;',
    put: 'return false;',
  },
  {
    rule: 'a part read after the backup does not outlive a restore',
    file: copies('parts'),
    find: 'writeTag({ ...tag,',
    put: 'writeTag({ ...tag, ...(!this.hasEnded && this.due.held?.pass && this.due.held),',
  },
  {
    rule: "a visit is ready once its own units have come, and the site's rest follows",
    file: copies('parts'),
    find: 'pass.ahead?.units === units ?',
    put: 'pass.ahead ?',
  },
  {
    rule: 'a visit never lists a unit that has not come',
    file: copies('parts'),
    find: 'if (section.kind === upTo) break;',
    put: '',
  },
  {
    rule: 'a download that is tried again goes on where it was cut',
    file: device('exchange'),
    find: 'if (isUnderWay) return',
    put: 'if (false) return',
  },
  {
    rule: 'a visit that is still arriving does not wait for the photos',
    file: device('runner'),
    find: " || this.exchange.lacks('behind')",
    put: '',
  },
  {
    rule: 'an acknowledgement does not wait behind a large copy',
    file: device('room'),
    find: 'Math.min(this.size, BESIDE_A_BATCH + 2 * batchCharacters)',
    put: 'this.size',
  },
  {
    rule: 'an acknowledged change stays on screen until its copy shows it',
    file: device('awaited'),
    find: 'if (awaited.length > 0) return;',
    put: '',
  },
  {
    rule: 'a batch too long for the link is halved until it passes',
    file: device('exchange'),
    find: 'isSilence(reply) && isWorthHalving(batch)',
    put: 'false',
  },
  {
    rule: 'after a silence the device asks for smaller parts',
    file: device('requests'),
    find: 'this.room.afterSilence();',
    put: ';',
  },
  {
    rule: 'a copy older than the kept stamps comes whole',
    file: copies('due'),
    find: ' || !isUnbroken',
    put: '',
  },
  {
    rule: 'a phone restored from before a trimmed batch is not taken for a restored server',
    file: 'server/src/base/sync/batches.ts',
    find: 'if (!named && (await wasTrimmed(',
    put: 'if (false && (await wasTrimmed(',
  },
];
