// npm runs this for `npm pack` and for an install from a git address, which both need the build.
// It also runs it after every install in the checkout itself, which must stay quick.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';

if (isPacking || realpathSync(project) !== realpathSync('.')) {
  // The outer command's options, such as --global or --dry-run, are not meant for the build.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  execFileSync(process.execPath, ['scripts/ready.js', 'server', 'web'], { stdio: 'inherit', env });
}
