import { unitNameOf } from '@emw/core/records/names';
import {
  REGISTER_COLUMNS,
  type RegisterField,
  type RowChange,
  type RowProblem,
} from '@emw/core/records/registerFile';
import type { Values } from '@emw/core/records/registry';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { RecordSave } from '../../base/write/saveRecords';
import { matchUnits } from './matchUnits';
import { placeRows, type Placement } from './places';
import type { Register, Unit } from './register';
import { rowChecker } from './rowChecks';
import { tidy } from './sheet';
import { quoted, type UnitRow } from './unitRows';

export interface ImportPlan {
  /** Each record comes after those that it points to. */
  saves: RecordSave[];
  changes: RowChange[];
  unchanged: number;
  problems: RowProblem[];
}

interface RowPlan {
  saves: RecordSave[];
  details: string[];
}

const UNIT_FIELDS = [
  'name',
  'location',
  'tag',
  'manufacturer',
  'model',
  'serial',
  'installedAt',
  'retired',
] as const;
const NAMELESS = { name: null, manufacturer: null, model: null, tag: null, serial: null };

function shown(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value ? quoted(String(value)) : 'empty';
}

const change = (field: RegisterField, from: unknown, to: unknown): string =>
  `${REGISTER_COLUMNS[field]}: ${shown(from)} → ${shown(to)}`;

function warrantySave(
  equipmentId: string,
  endsAt: string,
  known?: Unit['warranties'][number],
): RecordSave {
  if (known) return { type: 'coverage', id: known.id, baseRevs: known.revs, values: { endsAt } };
  return { type: 'coverage', id: randomUUID(), values: { equipmentId, kind: 'warranty', endsAt } };
}

function planNewUnit(row: UnitRow, { siteId }: Placement): RowPlan {
  const id = randomUUID();
  const saves: RecordSave[] = [
    { type: 'equipment', id, values: { siteId, ...pick(row, UNIT_FIELDS) } },
  ];
  if (row.warrantyEnd) saves.push(warrantySave(id, row.warrantyEnd));
  const details = (['serial', 'installedAt', 'warrantyEnd'] as const)
    .filter((field) => row[field])
    .map((field) => `${REGISTER_COLUMNS[field]}: ${row[field]}`);
  return { saves, details };
}

function planUpdate(row: UnitRow, { siteId }: Placement, unit: Unit): RowPlan {
  const { id, revs: baseRevs, site, warranties } = unit;
  const values: Values = {};
  const details: string[] = [];
  if (siteId !== site.id) {
    values.siteId = siteId;
    details.push(`Moves here from ${site.customer.name} · ${site.name}`);
  }
  for (const field of UNIT_FIELDS) {
    const current = unit[field];
    if (
      row[field] === undefined ||
      row[field] === (typeof current === 'string' ? tidy(current) : current)
    )
      continue;
    values[field] = row[field];
    details.push(change(field, current, row[field]));
  }
  const saves: RecordSave[] =
    details.length > 0 ? [{ type: 'equipment', id, baseRevs, values }] : [];
  if (row.warrantyEnd && !warranties.some(({ endsAt }) => endsAt === row.warrantyEnd)) {
    saves.push(warrantySave(id, row.warrantyEnd, warranties[0]));
    details.push(change('warrantyEnd', warranties[0]?.endsAt, row.warrantyEnd));
  }
  return { saves, details };
}

/** What importing these rows would do. No I/O, so the preview and the import cannot disagree. */
export function planImport(rows: UnitRow[], register: Register): ImportPlan {
  const units = matchUnits(rows, register.units);
  const places = placeRows(rows, register, units);
  const problemOf = rowChecker();
  const plan: ImportPlan = { saves: places.saves, changes: [], unchanged: 0, problems: [] };

  for (const row of rows) {
    const unit = units.get(row);
    const placement = places.ofRow.get(row);
    const problem = problemOf(row, unit);
    if (problem || !placement) {
      const message =
        problem ??
        `Several sites are called ${quoted(row.site)}. Fill in the address of the one meant.`;
      plan.problems.push({ row: row.row, message });
      continue;
    }
    const { saves, details } = unit
      ? planUpdate(row, placement, unit)
      : planNewUnit(row, placement);
    if (placement.readdressed)
      details.push(change('address', placement.readdressed.addressText, row.address));
    if (unit && details.length === 0) {
      plan.unchanged++;
      continue;
    }
    plan.saves.push(...saves);
    plan.changes.push({
      row: row.row,
      action: unit ? 'update' : 'create',
      unit: unitNameOf(unit ?? { ...NAMELESS, ...row }),
      place: `${row.customer} · ${row.site}`,
      details,
    });
  }
  return plan;
}
