import type { ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { dayAt } from '@emw/core/utils/calendar';
import { sortBy } from 'es-toolkit';
import type { Actor } from '../../base/actor';
import type { Dependencies } from '../../dependencies';
import { distinctHeaders, mappingFor } from './file/columns';
import { readRows, type FileRows } from './file/rows';
import { readSheet } from './file/sheet';
import type { Edit } from './plan/edits';
import { Findings } from './plan/findings';
import { planImport } from './plan/plan';
import { loadFormerValues, loadRegister } from './register';
import { loadUndone, stepsOf } from './steps';

const LISTED_PROBLEMS = 1_000;
const LISTED_QUESTIONS = 200;
const SAMPLE_ROWS = 20;
const SAMPLE_CHARACTERS = 40;

type FileFacts = Pick<ImportResult, 'columns' | 'mapping' | 'sheets' | 'sheet' | 'readings'>;

async function readFile(path: string, choices: ImportChoices): Promise<FileRows & FileFacts> {
  const sheet = await readSheet(path, choices);
  const headers = distinctHeaders(sheet.header.cells);
  const mapping = mappingFor(headers, {
    ...choices.mapping,
    ...(choices.customer && { customer: null }),
  });
  const columns = headers.map((header, position) => {
    const cells = sheet.rows.slice(0, SAMPLE_ROWS).map((row) => row.cells[position]);
    return { header, sample: cells.find(Boolean)?.slice(0, SAMPLE_CHARACTERS) ?? '' };
  });
  return { ...readRows(sheet, headers, mapping, choices), ...sheet.source, columns, mapping };
}

/** The preview of a file, and the steps that would save it. */
export async function checkFile(
  { db, now }: Dependencies,
  { workspaceId, workspace }: Actor,
  path: string,
  choices: ImportChoices,
): Promise<{ preview: ImportResult; steps: Edit[][] }> {
  const { rows, problems, ...facts } = await readFile(path, choices);
  const findings = new Findings(choices.answers, problems);
  const known = {
    register: await loadRegister(db, workspaceId),
    former: await loadFormerValues(db, workspaceId),
    undone: await loadUndone(db, workspaceId),
    today: dayAt(now().toISOString(), workspace.timeZone),
  };
  const { edits, summary } = await planImport(rows, known, findings);

  const openFirst = sortBy(findings.questions, [({ answer }) => Number(!!answer), 'row']);
  const faultsFirst = sortBy(problems, [({ isQuestion }) => Number(!!isQuestion), 'row']);
  const preview: ImportResult = {
    imported: false,
    importId: null,
    ...summary.counts,
    problems: sortBy(faultsFirst.slice(0, LISTED_PROBLEMS), ['row']),
    problemCount: problems.length,
    questions: sortBy(openFirst.slice(0, LISTED_QUESTIONS), ['row']),
    questionCount: openFirst.length,
    changes: summary.changes,
    changeCount: summary.changeCount,
    ...facts,
  };
  return { preview, steps: stepsOf(edits) };
}
