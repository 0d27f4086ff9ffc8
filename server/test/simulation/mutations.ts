import { COPY_MUTATIONS } from './copyMutations.ts';
import { FILE_MUTATIONS } from './fileMutations.ts';
import { MERGE_MUTATIONS } from './mergeMutations.ts';

export interface Mutation {
  /** The name of the test that must fail without the rule. */
  rule: string;
  /** That test's file, if not `engine/rules.test`. */
  tests?: string;
  file: string;
  /** Must occur exactly once in the file. */
  find: string;
  put: string;
}

const device = (name: string) => `core/src/sync/device/${name}.ts`;
const base = (name: string) => `server/src/base/${name}.ts`;

export function mutate(source: string, { rule, file, find, put }: Mutation) {
  const parts = source.split(find);
  if (parts.length !== 2) throw new Error(`The patch for "${rule}" no longer matches ${file}.`);
  return parts.join(put);
}

export const MUTATIONS: Mutation[] = [
  ...COPY_MUTATIONS.map((mutation) => ({ ...mutation, tests: 'engine/copyRules.test' })),
  ...FILE_MUTATIONS,
  ...MERGE_MUTATIONS,
  {
    rule: "a device's own earlier edit never raises a conflict",
    file: 'core/src/sync/decide.ts',
    find: 'if (lastSent &&',
    put: 'if (false &&',
  },
  {
    rule: 'a repeated batch gets its first outcome and fresh copies',
    file: base('sync/sync'),
    find: 'if (earlier) return earlier;',
    put: 'if (earlier) return { ...earlier, outcome: await applyWrites(context, groupIntoWrites(changes)) };',
  },
  {
    rule: "choosing the server's value is a change that closes the conflict",
    file: device('changes'),
    find: ', resolves: { id, rev }',
    put: '',
  },
  {
    rule: "a resolution is based on the server's value that was shown",
    file: device('changes'),
    find: 'baseRev: serverRev',
    put: 'baseRev: conflict.baseRev',
  },
  {
    rule: 'a resolution leaves open a conflict whose held value has changed',
    file: base('write/conflicts'),
    find: ' && change.resolves.rev === conflict.rev',
    put: '',
  },
  {
    rule: "a resolver gets a new conflict when the server's value has moved again",
    file: base('write/merge'),
    find: 'baseRev: replacesNothing ||',
    put: 'baseRev: change.resolves || replacesNothing ||',
  },
  {
    rule: 'a value changed and changed back still reaches the device',
    file: device('copies'),
    find: 'JSON.stringify(before?.records) === JSON.stringify(records)',
    put: 'JSON.stringify(before?.records[0].values) === JSON.stringify(records[0]?.values)',
  },
  {
    rule: 'a held value is shown from the copies, never from an old answer',
    file: device('batches'),
    find: '  const accepted = ',
    put: `const held = batch.changes.filter((change) =>
        answer.conflicts.some((conflict) => fieldKeyOf(conflict) === fieldKeyOf(change)));
      tx.put('batch', 'held', { id: 'held', changes: held.map((change) => ({ ...change })) });
      const accepted = `,
  },
  {
    rule: 'an edit is based on the value seen when it began',
    file: device('changes'),
    find: 'shown?.bases[field] ?? null',
    put: 'current?.bases[field] ?? null',
  },
  {
    rule: 'an edit over an unsent value that was not shown keeps both',
    file: device('editor'),
    find: 'made.unseen ? sequence :',
    put: 'false ? sequence :',
  },
  {
    rule: 'an edit over a sent value that was not shown keeps both',
    file: base('write/merge'),
    find: 'change.unseen',
    put: 'false',
  },
  {
    rule: 'an edit over a held value that was not shown leaves it held',
    file: base('write/conflicts'),
    find: 'isOwn && change.unseen',
    put: 'false',
  },
  {
    rule: "an edit over a held value takes that value's base",
    file: device('view'),
    find: 'bases[field] = base;',
    put: "if (state !== 'held') bases[field] = base;",
  },
  {
    rule: "an edit over a pending value takes that value's base",
    file: device('view'),
    find: 'bases[field] = base;',
    put: "if (state !== 'pending') bases[field] = base;",
  },
  {
    rule: 'an edit after an unsent resolution still closes the conflict',
    file: device('queue'),
    find: '...(earlier.resolves && { resolves: earlier.resolves }),',
    put: '',
  },
  {
    rule: "a new edit removes the field's rejected change",
    file: device('queue'),
    find: "tx.remove('rejected', key);\n  tx.put('pending', key, collapse(",
    put: "tx.put('pending', key, collapse(",
  },
  {
    rule: 'a batch is frozen in one write',
    file: device('exchange'),
    find: 'await this.store.commit((tx) => freezeBatch(tx, this.ports.newId()));',
    put: `await this.store.commit(async (tx) => {
      freezeBatch(tx, this.ports.newId());
      const removals = [...tx.staged.keys()].filter((key) => key.startsWith('pending/'));
      await this.ports.storage.write(new Map(removals.map((key) => [key, undefined])));
    });`,
  },
  {
    rule: 'an answer and its copies are stored in one write',
    file: device('exchange'),
    find: 'if (batch) acknowledge(tx, batch, reply.answer);',
    put: 'if (batch) acknowledge(tx, batch, reply.answer); }); await this.store.commit((tx) => {',
  },
  {
    rule: 'a write that failed but was stored leaves no ghost behind',
    file: device('store'),
    find: 'for (const [storageKey, row] of tx.staged)',
    put: 'this.doubtful.clear(); for (const [storageKey, row] of tx.staged)',
  },
  {
    rule: 'a sync with nothing to send still finds a gap',
    file: base('sync/sync'),
    find: 'if (!batch) await requireInOrder(',
    put: 'if (false) await requireInOrder(',
  },
  {
    rule: 'a download gives lost work back before it takes copies',
    file: base('sync/sync'),
    find: 'if (position) await requireInOrder(',
    put: 'if (false) await requireInOrder(',
  },
  {
    rule: 'a rejected change is left out of a repeat',
    file: device('batches'),
    find: 'changes: accepted }',
    put: 'changes: batch.changes }',
  },
  {
    rule: 'a rejection during a repeat needs attention',
    file: device('batches'),
    find: 'return refusal ? [',
    put: 'return refusal && !batch.sent ? [',
  },
  {
    rule: 'a late duplicate that a restored server rejects is told to its device',
    file: base('sync/batches'),
    find: 'if (previousReceipt &&',
    put: 'if (false &&',
  },
  {
    rule: 'when the missing batches are gone, the kept ones are still given back',
    file: device('batches'),
    find: 'tx.updateMeta({ lastBatchId, lastReceipt,',
    put: 'if (known >= 0 || lastBatchId === null) tx.updateMeta({ lastBatchId, lastReceipt,',
  },
  {
    rule: "typing goes on in a colleague's record that a restore has lost",
    file: device('changes'),
    find: 'const whole = isKnownInPart',
    put: 'const whole = false',
  },
  {
    rule: 'a restored server never issues a rev twice',
    file: 'core/src/sync/decide.ts',
    find: '-${tag}`',
    put: '`',
  },
];
