import type { Mutation } from './mutations';

const inDevice = (name: string) => ({
  tests: 'engine/fileRules.test',
  file: `core/src/sync/device/${name}.ts`,
});

export const FILE_MUTATIONS: Mutation[] = [
  {
    rule: 'after a cut and a restart, an upload sends only what the server lacks',
    ...inDevice('uploads'),
    find: 'const asksFirst = !transfer &&',
    put: 'const asksFirst = false &&',
  },
  {
    rule: 'progress is what the server has confirmed',
    ...inDevice('uploads'),
    find: '{ sentBytes: received,',
    put: '{ sentBytes: offset + piece.length,',
  },
  {
    rule: 'pieces shrink until they pass a link that loses every long request',
    ...inDevice('uploads'),
    find: "if (asked.kind === 'answer')",
    put: 'if (false)',
  },
  {
    rule: "pieces shrink to what a proxy's limit allows",
    ...inDevice('uploads'),
    find: '!wasCut && !wasTooLarge',
    put: '!wasCut',
  },
  {
    rule: 'pieces grow on a good link, and take about six seconds on a slow one',
    ...inDevice('uploads'),
    find: "if (reply.kind === 'answer')",
    put: 'if (false)',
  },
  {
    rule: 'a server that is slow to answer does not shrink the pieces to nothing',
    ...inDevice('pieceSize'),
    find: ', FEWEST_UNCUT_BYTES)',
    put: ')',
  },
  {
    rule: 'a signature goes before photos, even one that is half sent',
    ...inDevice('uploads'),
    find: 'signs(right) - signs(left) ||',
    put: '',
  },
  {
    rule: 'a signature that met a passing fault does not wait for every photo',
    ...inDevice('uploads'),
    find: 'passed.delete(other)',
    put: '{}',
  },
  {
    rule: 'a file that is never answered falls behind the others',
    ...inDevice('uploads'),
    find: 'this.demotionOf(left.key) - this.demotionOf(right.key) ||',
    put: '',
  },
  {
    rule: 'a new reading does not wait for the rest of a photo',
    ...inDevice('uploads'),
    find: 'await between()',
    put: "outcome !== 'unfinished' && (await between())",
  },
  {
    rule: 'a download does not wait for the rest of a photo',
    ...inDevice('runner'),
    find: 'this.overtaking.push(overtake);',
    put: '',
  },
  {
    rule: 'pieces that do not make up the file are never stored as it',
    tests: 'engine/fileRules.test',
    file: 'server/src/base/files/pieces.ts',
    find: '(await sha256Of(scratchPath)) !== key',
    put: 'false',
  },
  {
    rule: 'a link that carries something between cuts is tried again at once',
    ...inDevice('autoSync'),
    find: 'if (hasMoved &&',
    put: 'if (false &&',
  },
  {
    rule: 'a cut download goes on from what had arrived',
    ...inDevice('fetches'),
    find: 'if (offset > 0)',
    put: 'if (false)',
  },
  {
    rule: 'a download shrinks its pieces until they pass',
    ...inDevice('fetches'),
    find: 'this.pieceSize.wasCut(length)',
    put: '{}',
  },
  {
    rule: 'pictures that the server has leave room for new work, and the download says so',
    ...inDevice('files'),
    find: 'free < RESERVED_BYTES',
    put: 'false',
  },
];
