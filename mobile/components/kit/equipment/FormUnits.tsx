import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { FormMultiSelect } from '@/components/kit/form/FormMultiSelect';
import type { FieldProps } from '@/components/kit/form/useField';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import type { RemoteList } from '@/lib/api/queries';
import { useRecords, type Labelled } from '@/lib/api/records';
import { unitDetailOf } from './unitListing';

/** Whatever else reads a site's units with this shares the pages that `FormUnits` loads. */
export const useSiteUnits = (siteId: string): RemoteList<Labelled<'equipment'>> =>
  useRecords('equipment', { siteId, removed: 'any', limit: 200 });

/** Any of a site's units. Retired and removed ones are offered only where they are already chosen. */
export function FormUnits<Schema extends z.ZodObject>({
  siteId,
  ...field
}: FieldProps<Schema> & { siteId: string }): ReactElement {
  const units = useSiteUnits(siteId);
  const { loadMore, fetching, offline, problem } = units;
  useEffect(() => {
    if (!fetching && !offline && !problem) loadMore?.();
  }, [loadMore, fetching, offline, problem]);

  const chosen: string[] =
    useWatch({ control: field.form.fields.control, name: field.name as string }) ?? [];
  return (
    <RemoteView remote={units} quiet>
      {(all) => (
        <FormMultiSelect
          {...field}
          hint={
            field.hint ??
            (all.length === 0
              ? 'This site has no units, so the work is recorded for the site as a whole.'
              : 'With none chosen, the work is recorded for the site as a whole.')
          }
          options={all
            .filter(
              (unit) =>
                unit.siteId === siteId &&
                (!(unit.retired || unit.removed) || chosen.includes(unit.id)),
            )
            .map((unit) => ({
              value: unit.id,
              label: unitNameOf(unit),
              detail: joined([unit.removed && 'Removed', unitDetailOf(unit)]),
            }))}
        />
      )}
    </RemoteView>
  );
}
