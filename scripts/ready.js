// Installs and builds what is missing or stale: `node scripts/ready.js [server] [web] [browser]`.
// It runs before anything is installed, so it imports packages only after that step.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const NOT_SOURCE = /^(\..*|.*\.tsbuildinfo|node_modules|dist|test|ios|android|expo-env\.d\.ts)$/;

/** Output goes to stderr, since stdout belongs to the command that follows. */
function run(doing, command) {
  console.error(`${doing}…`);
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(command, { shell: true, stdio: ['ignore', 2, 2], env });
  if (status !== 0) throw new Error(`"${command}" failed.`);
}

const sourcesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => !NOT_SOURCE.test(name))
    .map((name) => join(folder, name));

function changedSince(time, path) {
  const found = statSync(path);
  if (found.mtimeMs > time) return true;
  return found.isDirectory() && sourcesIn(path).some((source) => changedSince(time, source));
}

const isStale = (output, sources) =>
  !existsSync(output) ||
  [...sources, 'core/src', 'package-lock.json'].some((source) =>
    changedSince(statSync(output).mtimeMs, source),
  );

function install() {
  const stamp = 'node_modules/.installed-lock';
  const wanted = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  const how = existsSync('node_modules') ? 'install --no-save' : 'ci';
  run('Installing packages', `npm ${how} --include=dev --no-audit --no-fund`);
  // ESLint's cache does not notice a plugin's new version.
  rmSync('node_modules/.cache/eslint', { recursive: true, force: true });
  // A new file, in case node_modules is a hard-linked copy of another checkout's.
  rmSync(stamp, { force: true });
  writeFileSync(stamp, wanted);
}

async function server() {
  if (!isStale('server/dist/cli.js', ['server/src'])) return;
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync('server/package.json', 'utf8'));
  await build({
    entryPoints: ['server/src/cli.ts', 'server/src/checkImport.ts'],
    outdir: 'server/dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies).filter((name) => name !== '@emw/core'),
  });
}

function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    const path = join(folder, name);
    if (!/\.(js|wasm)$/.test(name) || existsSync(`${path}.br`)) continue;
    const bytes = readFileSync(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params }));
  }
}

function web() {
  // The service worker is written last, so half a build never passes for a fresh one.
  if (isStale('mobile/dist/sw.js', sourcesIn('mobile'))) {
    run('Building the web app', 'npm run build:web -w mobile');
  }
  precompress('mobile/dist');
}

async function browser() {
  const { findChromium } = await import('./chromium.js');
  if (!findChromium()) run('Installing a browser', 'npx playwright install --with-deps chromium');
}

try {
  install();
  for (const step of process.argv.slice(2)) await { server, web, browser }[step]();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
