import { COVER_FILTER_NAMES } from '@emw/core/business/manyUnits';
import * as field from '@emw/core/records/fields';
import { not, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { isAnyOf } from '../../database/bulk';
import { maintenancePlans } from '../../models/maintenance';
import { coverage, equipment, sites } from '../../models/register';

const idList = z
  .string()
  .transform((ids) => ids.split(','))
  .pipe(z.array(field.id));

/** The filters of the units list that are not columns. */
export const unitFilters = z.object({
  customerId: idList.optional(),
  cover: field.choice(COVER_FILTER_NAMES).optional(),
  plan: field.oneOf(['any', 'none']).optional(),
  except: idList.optional(),
});

/** In force `today`, as `coverageStateOn` decides it. */
const isCovered = (kind: string, today: string): SQL => sql`exists (select from ${coverage}
  where ${coverage.workspaceId} = ${equipment.workspaceId} and ${coverage.equipmentId} = ${equipment.id}
    and not ${coverage.removed} and ${kind} in ('any', 'none', ${coverage.kind})
    and ${today}::date between coalesce(${coverage.startsAt}, '-infinity') and ${coverage.endsAt})`;

const hasPlan = sql`exists (select from ${maintenancePlans}
  where ${maintenancePlans.workspaceId} = ${equipment.workspaceId}
    and ${maintenancePlans.equipmentId} = ${equipment.id}
    and ${maintenancePlans.active} and not ${maintenancePlans.removed})`;

export function unitConditionsOf(
  { customerId, cover, plan, except }: z.output<typeof unitFilters>,
  workspaceId: string,
  today: string,
): (SQL | undefined)[] {
  return [
    customerId &&
      sql`${equipment.siteId} = any(array(select ${sites.id} from ${sites}
        where ${sites.workspaceId} = ${workspaceId} and ${isAnyOf(sites.customerId, customerId)}))`,
    cover && (cover === 'none' ? not(isCovered(cover, today)) : isCovered(cover, today)),
    plan && (plan === 'none' ? not(hasPlan) : hasPlan),
    except && not(isAnyOf(equipment.id, except)),
  ];
}
