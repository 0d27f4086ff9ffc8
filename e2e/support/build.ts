import { execFileSync } from 'node:child_process';
import { prepareDatabase } from '../../server/test/support/prepared';

/** The tests run the built product, so it is rebuilt first if its sources have changed. */
export default async function build() {
  execFileSync(process.execPath, ['scripts/ready.js', 'server', 'web'], { stdio: 'inherit' });
  await prepareDatabase();
}
