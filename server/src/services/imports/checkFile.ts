// Nothing here may touch the database, since it also runs in a process of its own.
import type { ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { sortBy } from 'es-toolkit';
import { distinctHeaders, mappingFor } from './file/columns';
import { readRows, type FileRows } from './file/rows';
import { readSheet } from './file/sheet';
import { readJsonLines, writeJsonLines } from './jsonLines';
import type { Edit } from './plan/edits';
import { Findings } from './plan/findings';
import { planImport, type Known } from './plan/plan';
import type { UndoneRecords } from './plan/undone';
import { registerOf, type Checklist, type FormerValues, type RegisterRows } from './register';

export interface KnownPiece {
  inUse?: Partial<RegisterRows>;
  /** What undos have removed, and nobody has put back. */
  undone?: Partial<UndoneRecords>;
  former?: [id: string, values: string[]][];
  checklists?: Checklist[];
}

export interface CheckJob {
  path: string;
  choices: ImportChoices;
  today: string;
  /** A `KnownPiece` on each line. */
  knownPath: string;
  /** Given, it gets a line for each step that saves the file: a list of `Edit`s. */
  stepsPath?: string;
}

export interface CheckResult {
  preview: ImportResult;
  stepCount: number;
}

const LISTED_PROBLEMS = 1_000;
const LISTED_QUESTIONS = 200;
const SAMPLE_ROWS = 20;
const SAMPLE_CHARACTERS = 40;

const EDITS_PER_STEP = 250;

/** A unit stays in one step with its cover and plans. */
function stepsOf(lists: Edit[][]): Edit[][] {
  const steps: Edit[][] = [];
  for (const edits of lists) {
    const last = steps.at(-1);
    if (last && last.length < EDITS_PER_STEP) last.push(...edits);
    else steps.push([...edits]);
  }
  return steps;
}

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

async function readKnown({ knownPath, today }: CheckJob): Promise<Known> {
  const inUse: RegisterRows = {
    customer: [],
    site: [],
    equipment: [],
    coverage: [],
    maintenancePlan: [],
  };
  const undone: UndoneRecords = { customer: [], site: [], equipment: [] };
  const [former, checklists]: [FormerValues, Checklist[]] = [new Map(), []];
  function gather(lists: Record<string, object[]>, more: Record<string, object[]> = {}): void {
    for (const [type, rows] of Object.entries(more)) lists[type]?.push(...rows);
  }
  for await (const piece of readJsonLines<KnownPiece>(knownPath)) {
    gather(inUse, piece.inUse);
    gather(undone, piece.undone);
    checklists.push(...(piece.checklists ?? []));
    for (const [id, values] of piece.former ?? []) former.set(id, values);
  }
  return { register: registerOf(inUse, checklists), former, undone, today };
}

/** The preview of a file, and the steps that would save it. */
export async function checkFile(job: CheckJob): Promise<CheckResult> {
  const { path, choices, stepsPath } = job;
  const { rows, problems, ...facts } = await readFile(path, choices);
  const findings = new Findings(choices.answers, problems);
  const { edits, summary } = planImport(rows, await readKnown(job), findings);
  const steps = stepsPath && problems.length === 0 ? stepsOf(edits) : [];
  if (stepsPath) await writeJsonLines(stepsPath, steps);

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
  return { preview, stepCount: steps.length };
}
