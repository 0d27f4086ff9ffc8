import type { Mutation } from './mutations';

const inWrite = (name: string) => ({
  tests: 'engine/mergeRules.test',
  file: `server/src/base/write/${name}.ts`,
});

export const MERGE_MUTATIONS: Mutation[] = [
  {
    rule: 'additions by the office and an offline technician combine',
    ...inWrite('merge'),
    find: 'return edit && listAfter(',
    put: 'return undefined && listAfter(',
  },
  {
    rule: 'whole lists from forms and other clients merge against their base',
    ...inWrite('fieldHistory'),
    find: '.filter((line) => this.isOwn(line))',
    put: '.filter(() => false)',
  },
  {
    rule: 'a refused removal holds back neither the added unit nor the times',
    ...inWrite('decideRecords'),
    find: 'const ids = isProgress ?',
    put: 'const ids = false ?',
  },
  {
    rule: "a refused change leaves its record's other changes to land",
    ...inWrite('decideRecords'),
    find: 'if (!context.deviceId ||',
    put: 'if (true ||',
  },
  {
    rule: 'a removal does not replace a caption that it has not seen',
    ...inWrite('fieldHistory'),
    find: 'line && !isOutdated',
    put: 'line',
  },
  {
    rule: 'a caption on a removed photo holds the photo for review',
    ...inWrite('removals'),
    find: 'if (!standing ||',
    put: 'if (true ||',
  },
  {
    rule: 'a later choice does not override the value in force',
    tests: 'engine/mergeRules.test',
    file: 'core/src/sync/decide.ts',
    find: 'if (meeting.isOverruled)',
    put: 'if (false)',
  },
];
