import fc from 'fast-check';
import { expect, test } from 'vitest';
import { picturesOf } from '../src/report/blocks';
import { versionDifference } from '../src/report/difference';
import { htmlOf } from '../src/report/html';
import { layoutOf, pdfNameOf } from '../src/report/layout';
import { sampleReport } from './sampleReport';

const layoutFor = (content, signing?) =>
  layoutOf({ content, contentHash: 'd'.repeat(64), number: 2, provisional: false }, signing);
const blocksOf = (layout, kind) => layout.blocks.filter((block) => block.kind === kind);
const signature = (signerName = 'Ada Byrne') => ({
  signerName,
  imageKey: 'e'.repeat(64),
  signedAt: '2027-01-06T23:30:00.000Z',
});

test('blank is "Not recorded", and a reading keeps its digits, unit and previous value', () => {
  const [, { rows }] = blocksOf(layoutFor(sampleReport(2)), 'answers');
  expect(rows.map(({ result }) => result).slice(0, 7)).toEqual([
    ...['Pass', 'Pass', 'N/A'],
    ...['4.50 °C', '5 MΩ', 'Not measured', 'Not recorded'],
  ]);
  expect(rows[3]).toMatchObject({ previous: '4.1 °C\n5 Oct 2026', remark: 'Normal: 2 to 8 °C' });
});

test('failed checks and readings out of range are gathered at the top', () => {
  expect(blocksOf(layoutFor(sampleReport(2)), 'notice').at(1).lines).toEqual([
    'Cold room 1 · Condenser clean: Fail',
    'Cold room 1 · Cabinet temperature: 9.5 °C · Outside normal: 2 to 8 °C',
  ]);
});

test.each([
  ['signed', null, signature(), /^Ada Byrne\nSigned 7 Jan 2027, 00:30 \(Europe\/Warsaw\)/],
  ['refused', 'Disputes the hours', null, /^Refused to sign: Disputes the hours$/],
  ['absent', null, null, /^Nobody present$/],
  ['not_asked', null, null, /^Not asked to sign$/],
  ['absent', null, signature(), /^Ada Byrne\n.*\nWhen issued: Nobody present/],
])('the outcome %s is printed', (outcome, outcomeNote, signature, expected) => {
  const layout = layoutFor(sampleReport(), { outcome, outcomeNote, signature });
  expect(blocksOf(layout, 'signing')[0].lines.join('\n')).toMatch(expected);
  expect(picturesOf(layout)).toHaveLength(signature ? 2 : 1);
});

test('the preview is the printed report down to the signature line', () => {
  const signing = { outcome: 'signed', outcomeNote: null, signature: signature() };
  const printed = layoutFor(sampleReport(), signing);
  expect(layoutFor(sampleReport()).blocks).toEqual(printed.blocks.slice(0, -1));
  expect(pdfNameOf(printed)).toBe('Service-report-R-0042-7F3A-v2.pdf');
});

const NOT_TYPED = /^(format|id|unitId|kind|min|max|fileKey|timeZone|nextStep|\d+|.*At)$/;

function pageWhereAllTextIs(text) {
  const content = JSON.parse(JSON.stringify(sampleReport()), (name, value) =>
    typeof value === 'string' && !NOT_TYPED.test(name) ? text : value,
  );
  const layout = layoutFor(content, {
    outcome: 'refused',
    outcomeNote: text,
    signature: signature(text),
  });
  expect(blocksOf(layout, 'facts'), 'it is still our format').toHaveLength(1);
  return htmlOf(layout, new Map(picturesOf(layout).map((key) => [key, 'data:,'])));
}

test('whatever people type, in any field, the page keeps the same markup', () => {
  const markupOf = (html) => ({
    tags: html.replace(/[^<>"']/g, ''),
    rules: html.match(/<style>.*<\/style>/s)[0].replace(/[^{};\n]/g, ''),
  });
  const pieces = ['<script>', '</style>', '</title>', '"', "'", '<!--', '\\', '}', '&', '\n', '$&'];
  const expected = markupOf(pageWhereAllTextIs('plain'));
  const typed = fc.array(fc.constantFrom(...pieces), { minLength: 1 });
  fc.assert(
    fc.property(typed, (parts) => {
      expect(markupOf(pageWhereAllTextIs(`plain${parts.join('')}`))).toEqual(expected);
    }),
  );
});

test('any content from another client can be laid out, printed and compared', () => {
  const names = fc.oneof(fc.constantFrom(...Object.keys(sampleReport()), 'fileKey'), fc.string());
  fc.assert(
    fc.property(fc.dictionary(names, fc.jsonValue()), (content) => {
      expect(htmlOf(layoutFor(content), new Map())).toContain('Fingerprint dddddddddddd');
      expect(versionDifference(content, content)).toEqual([]);
      expect(versionDifference(content, sampleReport())).not.toEqual([]);
    }),
  );
});
