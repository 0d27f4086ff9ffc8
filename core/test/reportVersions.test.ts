import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { readContent } from '../src/report/content';
import { versionDifference } from '../src/report/difference';
import { issueEdits } from '../src/sync/device/report/edits';
import { canonicalFormOf, CONTENT_BYTES, freezeContent } from '../src/report/hash';
import { ContentError } from '../src/records/normalForm';
import { latestOf, numbered, versionNameOf } from '../src/report/versions';
import { correctionCauseOf, ownWorkOf, workInContent } from '../src/report/work';
import { sampleReport } from './sampleReport';

const sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');
const hash = (digit) => digit.repeat(64);
const version = (digit, corrects = [], number?) => ({
  contentHash: hash(digit),
  content: { id: digit, corrects: corrects.map(hash) },
  version: number,
});
const idsOf = (versions) => versions.map(({ content }) => content.id);

describe('freezing', () => {
  test('the canonical form sorts keys, composes accents and writes numbers one way', () => {
    expect(canonicalFormOf({ b: [1.0, 1e21, -0], a: 'e\u0301\n' })).toBe(
      '{"a":"é\\n","b":[1,1e+21,0]}',
    );
  });

  test('what is frozen shares nothing with the visit', async () => {
    const content = sampleReport();
    const frozen = await freezeContent(content, sha256);
    content.units[0].answers.Insulation.value = '6';
    expect(frozen.content).toEqual(sampleReport());
    expect(frozen.contentHash).toBe(await sha256(canonicalFormOf(sampleReport())));
  });

  const nested = (depth) => (depth === 0 ? 'deep' : [nested(depth - 1)]);
  test.each([
    ['a correction without a reason', { corrects: [hash('a')] }, /needs a reason/],
    ['a reason of four characters', { correctionReason: ' typo ' }, /at least 5/],
    ['half a surrogate pair', { note: '\ud83d' }, /broken character/],
    ['two names that compose alike', { é: 1, 'e\u0301': 2 }, /twice/],
    ['endless nesting', { list: nested(40) }, /32 levels/],
    ['too much text', { note: 'x'.repeat(CONTENT_BYTES) }, /at most 7 MB/],
    ['a checklist that is not there', { ...sampleReport(), checklists: [] }, /does not follow/],
    ['our format named but not followed', { format: sampleReport().format }, /does not follow/],
  ])('%s is refused before anyone signs', async (_, values, message) => {
    const frozen = freezeContent({ id: 'one', corrects: [], ...values }, sha256);
    await expect(frozen).rejects.toThrow(ContentError);
    await expect(frozen).rejects.toThrow(message);
  });

  test('a signature names the hash of the version that it is issued with', async () => {
    const frozen = await freezeContent(sampleReport(), sha256);
    const signature = { id: 'mark', signerName: 'Ada', imageKey: hash('e'), signedAt: 'now' };
    const [report, signed] = issueEdits(frozen, { outcome: 'signed', signature });
    expect(signed.values).toMatchObject({
      reportVersionId: report.recordId,
      contentHash: frozen.contentHash,
    });
    expect(issueEdits(frozen, { outcome: 'refused', outcomeNote: 'Disputed' })).toMatchObject([
      { recordType: 'report', values: { outcome: 'refused', outcomeNote: 'Disputed' } },
    ]);
  });
});

describe('the chain of versions', () => {
  test('two devices give two latest versions, until one correction names both', () => {
    const forked = [version('a'), version('b', ['a']), version('c', ['a'])];
    expect(idsOf(latestOf(forked))).toEqual(['b', 'c']);
    expect(idsOf(latestOf([...forked, version('d', ['b', 'c'])]))).toEqual(['d']);
  });

  test('unsent versions are numbered after the known ones, each after what it corrects', () => {
    const all = numbered([version('c', ['b']), version('b', ['a']), version('a', [], 1)]);
    expect(idsOf(all)).toEqual(['a', 'b', 'c']);
    expect(all.map(versionNameOf)).toEqual([
      'Version 1',
      'Version 2 (provisional)',
      'Version 3 (provisional)',
    ]);
  });
});

describe('asking for a correction', () => {
  const issued = { contentHash: hash('a'), content: sampleReport(2) };
  const work = () => workInContent(sampleReport(2));

  test('the same work in another order needs none', () => {
    expect(
      correctionCauseOf([issued], { ...work(), answers: work().answers.reverse() }),
    ).toBeNull();
  });

  test.each([
    ['a reading typed with another precision', (now) => (now.answers[3].value = '9.50')],
    ['a note', (now) => (now.answers[0].note = 'Worn')],
    ['a removed finding', (now) => now.findings.pop()],
    ['a quantity', (now) => (now.usedParts[0].qty = '3')],
    ['what comes next', (now) => (now.nextStep = 'return')],
    ['a caption', (now) => (now.photos[0].caption = null)],
    ['the end time', (now) => (now.endedAt = '2027-01-06T10:15:01.000Z')],
  ])('%s needs one', (_, change) => {
    const now = work();
    change(now);
    expect(correctionCauseOf([issued], now)).toBe('differs');
  });

  test('blank and removed records are not work', () => {
    const records = {
      visit: { startedAt: null, endedAt: null },
      entry: [{ unitId: 'unit', itemId: 'item', value: ' ', note: null }],
      finding: [{ id: 'finding', equipmentId: null, text: null }],
      workItem: [{ id: 'work', equipmentId: null, text: '\n' }],
      usedPart: [{ id: 'part', equipmentId: null, name: null, qty: '2' }],
      photo: [{ id: 'photo', equipmentId: null, fileKey: null, caption: 'Gone' }],
    };
    expect(ownWorkOf(records)).toMatchObject({
      answers: [],
      findings: [],
      workDone: [],
      usedParts: [],
      photos: [],
    });
  });
});

describe('the difference between versions', () => {
  test('it names what changed, in words, and nothing else', () => {
    const later = { ...sampleReport(), id: 'next', findings: [] };
    later.units[0].answers['Condenser clean'].value = 'pass';
    const shown = versionDifference(sampleReport(), later).map(({ label, before, after }) => [
      label,
      before?.text,
      after?.text,
    ]);
    expect(shown).toEqual([
      ['Cold room 1 · Condenser clean', 'Fail', 'Pass'],
      ['Cold room 1 · Finding', 'The door seal is hardening.', undefined],
    ]);
  });

  test('a photo replaced under the same caption is a change', () => {
    expect(versionDifference(sampleReport(), sampleReport(1, [hash('f')]))).toMatchObject([
      { before: { fileKey: hash('a') }, after: { fileKey: hash('f') } },
    ]);
  });

  test("another client's content is compared value by value", () => {
    const foreign = (siteName) => ({ id: siteName, corrects: [], siteName, units: [null, 7] });
    expect(readContent(foreign('Quay'))).toBeUndefined();
    expect(versionDifference(foreign('Quay'), foreign('Dock'))).toMatchObject([
      { label: 'Site name', before: { text: 'Quay' }, after: { text: 'Dock' } },
    ]);
  });
});
