import * as fc from 'fast-check';
import { createHash } from 'node:crypto';
import { freezeContent } from '@emw/core/report/hash';
import { sha256 as phone } from '@/lib/platform/hash';
import { sha256 as web } from '@/lib/platform/hash.web';
import { sampleReport } from '../../core/test/sampleReport';

const node = async (bytes) => createHash('sha256').update(bytes).digest('hex');

async function hashOf(content) {
  const frozen = await Promise.all(
    [node, web, phone].map((sha256) => freezeContent(content, sha256)),
  );
  expect(new Set(frozen.map(({ contentHash }) => contentHash)).size).toBe(1);
  return frozen[0].contentHash;
}

const leavesOf = (parent) =>
  Object.entries(parent).flatMap(([name, value]) =>
    value && typeof value === 'object' ? leavesOf(value) : [{ parent, name, value }],
  );

function changed({ name, value }, text) {
  if (name === 'kind') return value === 'text' ? 'check' : 'text';
  if (name === 'min' || name === 'max') return `${value ?? ''}1`;
  if (name.endsWith('At')) return new Date(Date.parse(value) + 1).toISOString();
  return /^[0-9a-f]{64}$/.test(value) ? 'c'.repeat(64) : `${value ?? ''}x${text}`;
}

test('changing anything shown changes the hash, alike in Node, a browser and a phone', async () => {
  const original = await hashOf(sampleReport());
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
    const content = sampleReport();
    for (const leaf of leavesOf(content).filter(({ name }) => name !== 'format')) {
      leaf.parent[leaf.name] = changed(leaf, text);
      expect(await hashOf(content)).not.toBe(original);
      leaf.parent[leaf.name] = leaf.value;
    }
  });
  await fc.assert(property, { numRuns: 5 });
});

test('the order of keys and the composition of accents do not change the hash', async () => {
  const decomposed = JSON.parse(JSON.stringify(sampleReport()).normalize('NFD'));
  expect(await hashOf(Object.fromEntries(Object.entries(decomposed).reverse()))).toBe(
    await hashOf(sampleReport()),
  );
});
