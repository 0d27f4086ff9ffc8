import { execFileSync } from 'node:child_process';

/** The tests run the built product, so it is rebuilt first if its sources have changed. */
export default function build() {
  execFileSync(process.execPath, ['scripts/ready.js', 'server', 'web'], { stdio: 'inherit' });
}
