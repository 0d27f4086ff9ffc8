import { htmlOf } from '@emw/core/report/html';
import { layoutOf } from '@emw/core/report/layout';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sampleReport } from '../../core/test/sampleReport';
import { pdfOf } from '../src/base/pdf/layout';
import { pagesInPdf } from './support/pdf';

const layoutFor = (content) =>
  layoutOf({ content, contentHash: 'd'.repeat(64), number: 1, provisional: false });

test('field case 12: a photo tagged as rotated is upright in the PDF', async () => {
  const create = { width: 80, height: 40, channels: 3, background: 'red' } as const;
  const sideways = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const pdf = await pdfOf(layoutFor(sampleReport()), async () => sideways);
  expect(pdf.toString('latin1')).toMatch(/\/Width 40\s+\/Height 80/);
});

test('150 photos share 10 MB, and a few keep their detail', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 25 } as const;
  const create = { width: 880, height: 660, channels: 3, background: 'grey', noise } as const;
  const photo = await sharp({ create }).jpeg().toBuffer();
  const pdfWith = (count) => {
    const fileKeys = Array.from({ length: count }, (_, at) => String(at).padStart(64, '0'));
    return pdfOf(layoutFor(sampleReport(1, fileKeys)), async () => photo);
  };
  const many = await pdfWith(150);
  expect(many.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(150);
  expect(many.length).toBeLessThan(10_000_000);
  expect((await pdfWith(3)).toString('latin1')).toContain('/Width 880');
});

test('a corrupt photo and a note longer than a page still give a PDF', async () => {
  const content = sampleReport();
  content.findings[0].text = `${'word '.repeat(3000)}${'x'.repeat(5000)}`;
  const pdf = await pdfOf(layoutFor(content), async () => Buffer.from('not a picture'));
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeGreaterThan(3);
});

test.each([
  ['a usual', 'Cold room 1', 'Cold room 1, continued'],
  ['the longest', 'x'.repeat(20_000), 'x…, continued'],
])(
  'readings that run onto another page name their unit, with %s name',
  async (_, name, heading) => {
    const content = sampleReport(1, []);
    content.units[0].name = name;
    const [checklist] = content.checklists;
    checklist.items = Array.from({ length: 60 }, (_, at) => ({
      ...checklist.items[3],
      id: `${at}`,
    }));
    const pages = await pagesInPdf(await pdfOf(layoutFor(content), async () => Buffer.of()));
    expect(pages.findLast((page) => page.includes('Not recorded'))).toContain(heading);
  },
);

test("people's text stays text in the printed page", () => {
  const markup = '"></style></title><script>alert(1)</script>';
  const content = sampleReport();
  content.reference =
    content.firm.name =
    content.photos[0].caption =
    content.checklists[0].items[0].label =
      markup;
  const html = htmlOf(layoutFor(content), new Map([[content.photos[0].fileKey, 'data:,']]));
  expect(html).not.toMatch(/<script|<b>/);
  expect(html.match(/<\/style>/g)).toHaveLength(1);
});
