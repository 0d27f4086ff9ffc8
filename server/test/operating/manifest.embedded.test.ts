import { expect, test } from 'vitest';
import root from '../../../package.json';
import server from '../../package.json';

test("the package's dependencies are the server's, since it ships without its workspaces", () => {
  const { '@emw/core': _bundled, ...needed } = server.dependencies;
  expect(root.dependencies).toEqual(needed);
});
