import { CALL_OUT_TEMPLATE } from '@emw/core/records/starterTemplates';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PATIENCE } from '../operating/scene';
import { FIXTURES_DIR, WORK } from './fixtures';
import { serveFixture } from './restored';

test(
  'a workspace of the first release gains the Call-out template, and its visits keep theirs',
  async () => {
    const { signIn } = await serveFixture(join(FIXTURES_DIR, 'database-1-device-1'));
    const technician = await signIn(WORK.email);
    const added = (await technician.get('/templates')).items.filter(
      ({ name }) => name === 'Call-out',
    );
    const items = CALL_OUT_TEMPLATE.items.map(({ label, kind }) => ({ label, kind }));
    expect(added).toMatchObject([{ versions: [{ version: 1, items }] }]);
    const [visit] = (await technician.get('/visits')).items;
    expect(visit).toMatchObject({
      labels: { templateVersionId: 'Freezer service' },
      helperIds: [],
    });
    expect(visit.unitTemplates).toEqual({});
  },
  PATIENCE,
);
