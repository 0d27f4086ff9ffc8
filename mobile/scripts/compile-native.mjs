// Has Hermes compile the exported phone bundles, since it refuses some code that Metro accepts.
// `expo export` would do so too, but one bundle after the other and with the slow optimiser.
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const COMPILERS = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

const [folder] = process.argv.slice(2);
const machine = `${process.platform} ${process.arch}`;
if (!COMPILERS[machine]) {
  console.warn(`Hermes has no compiler for ${machine}, so the bundles were not compiled.`);
  process.exit(0);
}

const fromReactNative = createRequire(import.meta.resolve('react-native/package.json'));
const compilers = join(dirname(fromReactNative.resolve('hermes-compiler/package.json')), 'hermesc');
const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));

async function compile(platform) {
  const bundle = join(folder, fileMetadata[platform].bundle);
  const options = ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle];
  try {
    await promisify(execFile)(join(compilers, COMPILERS[machine]), options);
    console.log(`Hermes compiled the ${platform} bundle.`);
  } catch (error) {
    console.error(`Hermes refused the ${platform} bundle.\n${error.stderr || error.message}`);
    process.exitCode = 1;
  }
}

await Promise.all(['ios', 'android'].map(compile));
