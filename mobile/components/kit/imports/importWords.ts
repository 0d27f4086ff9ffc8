import type { ImportCounts, UndoResult } from '@emw/core/records/registerFile';
import { joined } from '@emw/core/utils/text';
import { formatCount } from '@/lib/format';

const counted = (count: number, one: string, many?: string): string | false =>
  count > 0 && formatCount(count, one, many);

export const summaryOf = (counts: ImportCounts): string =>
  joined([
    counted(counts.created, 'new unit'),
    counted(counts.updated, 'unit updated', 'units updated'),
    counted(counts.unchanged, 'unit unchanged', 'units unchanged'),
    counted(counts.newCustomers, 'new customer'),
    counted(counts.updatedCustomers, 'customer updated', 'customers updated'),
    counted(counts.newSites, 'new site'),
    counted(counts.updatedSites, 'site updated', 'sites updated'),
    counted(counts.newContracts, 'new contract'),
    counted(counts.newPlans, 'new plan'),
  ]);

export function undoingOf({ removed, restored }: UndoResult): string {
  const gone = joined(
    [
      counted(removed.equipment, 'unit'),
      counted(removed.site, 'site'),
      counted(removed.customer, 'customer'),
    ],
    ', ',
  );
  const sentences = [
    gone && `This removes what the import made: ${gone}.`,
    restored > 0 && `It takes back its changes to ${formatCount(restored, 'record')}.`,
    gone && 'Nothing is erased, and importing the same units again keeps their labels.',
  ];
  return joined(sentences, ' ') || 'Nothing of this import is left to take back.';
}
