// Nothing here may touch the database, since it also runs in a process of its own.
import type { ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { sortBy } from 'es-toolkit';
import { devNull } from 'node:os';
import { distinctHeaders, mappingFor } from './file/columns';
import { readRows, type FileRows } from './file/rows';
import { readSheet } from './file/sheet';
import { readJsonLines, writeJsonLines } from './jsonLines';
import type { Edit } from './plan/edits';
import { Findings } from './plan/findings';
import { planImport, type Known } from './plan/plan';
import { Summary } from './plan/summary';
import type { UndoneRecords } from './plan/undone';
import { registerOf, type Checklist, type FormerValues, type RegisterRows } from './register';
import { textSharer } from './sharing';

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
  /**
   * Given, it gets a line for each step that saves the file: a list of `Edit`s. They hold only
   * if the preview has no problem.
   */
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

/** Nothing is gained by sharing these. */
const ONE_OF_A_KIND = new Set(['id', 'equipmentId', 'serial', 'tag', 'qrCode']);

const EDITS_PER_STEP = 500;

/** A unit stays in one step with its cover and plans. */
function* stepsOf(lists: Iterable<Edit[]>): Generator<Edit[]> {
  let step: Edit[] = [];
  for (const edits of lists) {
    if (step.push(...edits) < EDITS_PER_STEP) continue;
    yield step;
    step = [];
  }
  if (step.length > 0) yield step;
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
  const shared = textSharer();
  function gather(lists: Record<string, object[]>, more: Record<string, object[]> = {}): void {
    for (const [type, rows] of Object.entries(more)) {
      for (const row of rows as Record<string, unknown>[]) {
        for (const field in row) {
          const value = row[field];
          if (typeof value === 'string' && !ONE_OF_A_KIND.has(field)) row[field] = shared(value);
        }
        lists[type]?.push(row);
      }
    }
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
  const summary = new Summary();
  const edits = planImport(rows, await readKnown(job), findings, summary);
  const stepCount = await writeJsonLines(stepsPath ?? devNull, stepsOf(edits));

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
  return { preview, stepCount };
}
