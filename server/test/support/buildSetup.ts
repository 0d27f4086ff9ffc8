import { execFileSync } from 'node:child_process';
import { prepareDatabase } from './prepared';

/** Some tests run the built command. */
export default async function setUp() {
  execFileSync(process.execPath, ['scripts/ready.js', 'server'], { stdio: 'inherit' });
  await prepareDatabase();
}
