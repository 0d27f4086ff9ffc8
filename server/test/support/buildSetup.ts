import { execFileSync } from 'node:child_process';

/** Some tests run the built command. */
export default function setUp() {
  execFileSync(process.execPath, ['scripts/ready.js', 'server'], { stdio: 'inherit' });
}
