import {
  PHOTO_UNAVAILABLE,
  type AnswerRow,
  type Block,
  type BlockOf,
  type ReportLayout,
} from './blocks';
import { PAPER, PAPER_TONES } from './paper';

/** Each picture as a data address, by file key. */
export type Pictures = ReadonlyMap<string, string>;

export const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const cssString = (text: string): string =>
  `"${text.replace(/[^A-Za-z0-9]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

/** The only way in for people's text. */
const element = (tag: string, text: string | null, className = ''): string =>
  text ? `<${tag} class="text ${className}">${escaped(text)}</${tag}>` : '';

const each = <T>(list: readonly T[], draw: (item: T, index: number) => string): string =>
  list.map(draw).join('');

const ledLines = (lines: string[]): string =>
  each(lines, (line, index) => element('p', line, index === 0 ? 'lead' : 'small'));

function picture(pictures: Pictures, fileKey: string, description: string): string {
  const address = pictures.get(fileKey);
  return address
    ? `<img src="${escaped(address)}" alt="${escaped(description)}">`
    : element('p', PHOTO_UNAVAILABLE, 'small');
}

function answerRow({ label, note, result, remark, previous, tone, wide }: AnswerRow): string {
  const value = element('p', result, 'toned') + element('p', remark, 'small');
  const cells = wide
    ? `<td colspan="2">${value}</td>`
    : `<td>${value}</td><td>${element('p', previous, 'small')}</td>`;
  return `<tr class="${tone}"><td>${element('p', label)}${element('p', note, 'small')}</td>${cells}</tr>`;
}

function masthead({ firm, firmLines, title, titleLines }: BlockOf<'masthead'>): string {
  const small = (line: string): string => element('p', line, 'small');
  return `<header><div>${element('p', firm, 'firm')}${each(firmLines, small)}</div>
    <div>${element('h1', title)}${each(titleLines, small)}</div></header>`;
}

function draw(block: Block, pictures: Pictures): string {
  switch (block.kind) {
    case 'masthead':
      return masthead(block);
    case 'facts':
      return `<div class="columns">${each(block.groups, ({ label, lines }) => `<div>${element('p', label, 'label')}${ledLines(lines)}</div>`)}</div>`;
    case 'notice':
      return `<div class="notice ${block.tone}">${element('p', block.title, 'toned')}${each(block.lines, (line) => element('p', line))}</div>`;
    case 'heading':
      return `<div class="heading">${element('h2', block.text)}${element('p', block.detail, 'small')}</div>`;
    case 'paragraph':
      return element('p', block.text);
    case 'answers':
      return `<table><thead><tr>${each(block.columns, (name) => `<th>${element('p', name, 'label')}</th>`)}</tr></thead><tbody>${each(block.rows, answerRow)}</tbody></table>`;
    case 'list':
      return `${element('h3', block.title, 'label')}<ul>${each(block.items, (item) => element('li', item))}</ul>`;
    case 'photos':
      return `<div class="columns">${each(block.photos, ({ fileKey, caption }) => `<figure>${picture(pictures, fileKey, caption ?? 'Photo')}${element('figcaption', caption, 'small')}</figure>`)}</div>`;
    case 'signing':
      return `<div class="signing">${element('p', block.title, 'label')}${block.imageKey ? picture(pictures, block.imageKey, 'Signature') : ''}${ledLines(block.lines)}</div>`;
  }
}

const toneStyles = each(
  Object.entries(PAPER_TONES),
  ([name, { ink, wash = 'none', bold }]) =>
    `.${name}{background:${wash}}.${name} .toned{color:${ink};font-weight:${bold ? 700 : 400}}`,
);

const styles = (footer: string): string => `
@page{size:A4;margin:16mm 15mm 18mm;font:8pt sans-serif;color:${PAPER.muted};
  @bottom-left{content:${cssString(footer)}}
  @bottom-right{content:"Page " counter(page) " of " counter(pages)}}
*{margin:0;box-sizing:border-box;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font:9.5pt/1.4 system-ui,-apple-system,Roboto,sans-serif;color:${PAPER.ink}}
.text{white-space:pre-wrap;overflow-wrap:anywhere;unicode-bidi:plaintext;width:fit-content}
.small{font-size:8.5pt;color:${PAPER.muted}}
.label{font-size:8.5pt;font-weight:700;color:${PAPER.accent}}
.lead{font-weight:700}
.firm,h1{font-size:15pt;font-weight:700}
h1{color:${PAPER.accent}}
h2{font-size:12pt}
h3{margin-top:8pt;break-after:avoid}
ul{padding-left:12pt}
header{display:grid;grid-template-columns:3fr 2fr;gap:12pt;padding-bottom:10pt;border-bottom:2pt solid ${PAPER.accent}}
header div+div .text{margin-left:auto;text-align:right}
.columns{display:grid;grid-template-columns:repeat(3,minmax(0,1fr));gap:10pt;margin-top:10pt}
.heading{margin:16pt 0 4pt;break-after:avoid;break-inside:avoid}
.notice{margin-top:10pt;padding:6pt 8pt}
table{width:100%;border-collapse:collapse;table-layout:fixed}
th{text-align:left;background:${PAPER.wash}}
th:first-child{width:48%}
th:last-child{width:20%}
th,td{padding:3pt 6pt;vertical-align:top;border-bottom:.5pt solid ${PAPER.rule}}
tr,figure,.signing{break-inside:avoid}
img{display:block;max-width:100%;max-height:150pt}
.signing{margin-top:18pt;padding-top:8pt;border-top:1pt solid ${PAPER.accent}}
.signing img{max-width:220pt;max-height:80pt}
${toneStyles}`;

/** A page that stands alone: it runs nothing and fetches nothing. */
export const htmlOf = ({ title, footer, blocks }: ReportLayout, pictures: Pictures): string =>
  `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width">
<title>${escaped(title)}</title><style>${styles(footer)}</style></head>
<body>${each(blocks, (block) => draw(block, pictures))}</body></html>`;
