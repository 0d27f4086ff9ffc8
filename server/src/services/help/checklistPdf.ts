import { PRODUCT_NAME } from '@emw/core/brand';
import { CHECKLIST_CAUTION } from '@emw/core/help/checklists';
import type { TemplateInput } from '@emw/core/records/templates';
import { PAPER } from '@emw/core/report/paper';
import { Sheet, type Cell, type Paragraph } from '../../base/pdf/sheet';
import type { TextStyle } from '../../base/pdf/text';

const TITLE: TextStyle = { size: 18, weight: 'bold', color: PAPER.accent };
const BODY: TextStyle = { size: 9.5 };
const SMALL: TextStyle = { size: 8.5, color: PAPER.muted };
const LABEL: TextStyle = { size: 8.5, weight: 'bold', color: PAPER.accent };
const ROOM_TO_WRITE: Paragraph = [' ', { size: 16 }];
const RULED = { ruled: true, padding: 10 };

const blanks = (...labels: string[]): Cell[] =>
  labels.map((label) => ({
    share: 1 / labels.length,
    paragraphs: [[label, LABEL], ROOM_TO_WRITE],
  }));

function itemCells({ label, kind, unit }: TemplateInput['items'][number]): Cell[] {
  if (kind === 'text') return [{ share: 1, paragraphs: [[label, BODY], ROOM_TO_WRITE] }];
  const answer = kind === 'check' ? '☐ Pass    ☐ Fail    ☐ N/A' : `______________ ${unit ?? ''}`;
  return [
    { share: 0.62, paragraphs: [[label, BODY]] },
    { share: 0.38, paragraphs: [[answer, BODY]] },
  ];
}

/** A template as a blank form, to print and fill in by hand. */
export async function checklistPdfOf({ name, items }: TemplateInput): Promise<Buffer> {
  const sheet = new Sheet(name);
  const heading: Paragraph[] = [
    [name, TITLE],
    [CHECKLIST_CAUTION, SMALL],
  ];
  await sheet.row([{ share: 1, paragraphs: heading }]);
  sheet.space(10);
  sheet.rule(2, PAPER.accent);
  await sheet.row(blanks('Customer', 'Site', 'Date'), RULED);
  await sheet.row(blanks('Unit', 'Manufacturer and model', 'Serial number'), RULED);
  sheet.rule(1, PAPER.accent);
  for (const item of items) await sheet.row(itemCells(item), RULED);
  sheet.rule(1, PAPER.accent);
  await sheet.row(blanks('Technician', 'Received by (printed name)', 'Signature'), RULED);
  return sheet.finish(PRODUCT_NAME);
}
