import type { ColumnMapping, DateOrder, ImportResult } from '@emw/core/records/registerFile';
import { chunk, partition, sortBy } from 'es-toolkit';
import { setImmediate as letRequestsRun } from 'node:timers/promises';
import type { Dependencies } from '../../dependencies';
import { withWriteLock, type Writer } from '../../base/write/context';
import { saveRecords } from '../../base/write/saveRecords';
import { distinctHeaders, mappingFor } from './columns';
import { planImport } from './plan';
import { loadRegister } from './register';
import { readSheet } from './sheet';
import { readUnitRows } from './unitRows';

export interface ImportOptions {
  dryRun: boolean;
  mapping: ColumnMapping;
  dateOrder?: DateOrder;
}

const LISTED_PROBLEMS = 1_000;
const LISTED_CHANGES = 200;
const SAMPLE_ROWS = 20;
const SAMPLE_CHARACTERS = 40;
const SAVES_PER_WRITE = 4_000;

/** Saves every row or none: a single problem stops the whole file. */
export async function importRegister(
  dependencies: Dependencies,
  writer: Writer,
  bytes: Buffer,
  { dryRun, dateOrder, ...options }: ImportOptions,
): Promise<ImportResult> {
  const sheet = await readSheet(bytes);
  const headers = distinctHeaders(sheet.header.cells);
  const mapping = mappingFor(headers, options.mapping);
  const { unitRows, hasAmbiguousDates, ...read } = readUnitRows(sheet, headers, mapping, dateOrder);
  const columns = headers.map((header, position) => {
    const cells = sheet.rows.slice(0, SAMPLE_ROWS).map((row) => row.cells[position]);
    return { header, sample: cells.find(Boolean)?.slice(0, SAMPLE_CHARACTERS) ?? '' };
  });

  return withWriteLock(dependencies, writer, async (context) => {
    const planned = planImport(unitRows, await loadRegister(context.tx, writer.workspaceId));
    const problems = sortBy([...read.problems, ...planned.problems], ['row']);
    const imported = !dryRun && problems.length === 0;
    const plan = dryRun || imported ? planned : { saves: [], changes: [], unchanged: 0 };
    for (const saves of imported ? chunk(plan.saves, SAVES_PER_WRITE) : []) {
      await saveRecords(context, saves);
      await letRequestsRun();
    }

    const [updates, creations] = partition(plan.changes, ({ action }) => action === 'update');
    const countNew = (type: string): number =>
      plan.saves.filter((save) => save.type === type && !save.baseRevs).length;
    return {
      imported,
      created: creations.length,
      updated: updates.length,
      unchanged: plan.unchanged,
      newCustomers: countNew('customer'),
      newSites: countNew('site'),
      problems: problems.slice(0, LISTED_PROBLEMS),
      problemCount: problems.length,
      changes: [...updates, ...creations].slice(0, LISTED_CHANGES),
      ...{ columns, mapping, hasAmbiguousDates },
    };
  });
}
