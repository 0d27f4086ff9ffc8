import { formatLimit, LIMITS } from '@emw/core/limits';
import { sortedByName } from '@emw/core/utils/text';
import { and, count, isNotNull } from 'drizzle-orm';
import { listConditionOf } from '../../base/reads/list';
import type { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import { selectRows } from '../../database/batchedReads';
import { ApiError } from '../../errors';
import { equipment } from '../../models/register';

export function refuseTooMany(units: readonly unknown[]): void {
  if (units.length <= LIMITS.selectedUnits) return;
  const limit = `At most ${formatLimit(LIMITS.selectedUnits)} units can be handled at a time.`;
  throw new ApiError(400, 'too_many_units', `${limit} Filter the units list to fewer.`);
}

/** Every unit that this query of the units list gives. */
export async function unitsMatching(
  rows: RowCache,
  query: object,
  now: Date,
): Promise<Row<'equipment'>[]> {
  const where = await listConditionOf(rows, 'equipment', query, { now });
  const units = await selectRows(rows.db, equipment, where, { limit: LIMITS.selectedUnits + 1 });
  refuseTooMany(units);
  for (const unit of units) rows.put('equipment', unit);
  return units;
}

export async function countUnits(rows: RowCache, query: object, now: Date): Promise<number> {
  const where = await listConditionOf(rows, 'equipment', query, { now });
  const [found] = await rows.db.select({ count: count() }).from(equipment).where(where);
  return found?.count ?? 0;
}

/** The models among the units that this query gives, each with its number of them. */
export async function modelsAmong(
  rows: RowCache,
  query: object,
  now: Date,
): Promise<{ model: string | null; count: number }[]> {
  const where = await listConditionOf(rows, 'equipment', query, { now });
  const found = await rows.db
    .select({ model: equipment.model, count: count() })
    .from(equipment)
    .where(and(where, isNotNull(equipment.model)))
    .groupBy(equipment.model);
  return sortedByName(found, ({ model }) => model ?? '');
}
