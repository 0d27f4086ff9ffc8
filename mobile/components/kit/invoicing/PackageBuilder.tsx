import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { workTotalsOf, type FlaggedLine } from '@emw/core/business/invoicing';
import { ExportButton } from '@/components/kit/exports/ExportButton';
import { PeriodPicker, usePeriod } from '@/components/kit/exports/PeriodPicker';
import { idFrom } from '@/components/kit/form/newRecord';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ArrowRightIcon, ReceiptIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useRemote } from '@/lib/api/queries';
import { formatCount } from '@/lib/format';
import { newId } from '@/lib/platform/ids';
import { TotalsCard, WorkLines } from './WorkLines';

export function PackageBuilder(): ReactElement {
  const choice = usePeriod();
  const { period } = choice;
  const remote = useRemote<{ items: FlaggedLine[] }>(period && '/invoicing/work', { ...period });
  const [decided, setDecided] = useState<Record<string, boolean>>({});
  const [seed] = useState(newId);
  const isChosen = ({ id, flags }: FlaggedLine): boolean => decided[id] ?? flags.length === 0;
  const onChoose = ({ id }: FlaggedLine, wanted: boolean): void =>
    setDecided({ ...decided, [id]: wanted });
  const offered = remote.data?.items ?? [];
  const chosen = offered.filter(isChosen);
  const flagged = offered.filter(({ flags }) => flags.length > 0).length;
  const onlyCovered = offered.filter(
    (line) => !isChosen(line) && line.flags.length === 1 && line.flags[0]?.kind === 'covered',
  );
  const tickCovered = (): void =>
    setDecided({ ...decided, ...Object.fromEntries(onlyCovered.map(({ id }) => [id, true])) });

  async function create(): Promise<void> {
    const asked = { ...period, items: chosen.map(({ type, id }) => ({ type, id })) };
    const id = idFrom(seed, asked);
    await postJson('/invoice-packages', { ...asked, id });
    router.replace(`/invoicing/${id}`);
  }

  const work = (): ReactElement =>
    offered.length === 0 ? (
      <EmptyState
        icon={ReceiptIcon}
        title="No completed work in this period"
        message="A visit is listed once its report has been synced. Try another period."
      />
    ) : (
      <>
        <TotalsCard totals={workTotalsOf(chosen)} />
        {flagged > 0 && (
          <Banner
            tone="warning"
            title={formatCount(flagged, 'flagged line')}
            message="A flagged line is left out unless you tick it."
            action={
              onlyCovered.length > 0 && (
                <Button
                  label={`Tick ${formatCount(onlyCovered.length, 'covered line')}`}
                  variant="secondary"
                  onPress={tickCovered}
                />
              )
            }
          />
        )}
        <WorkLines lines={offered} choosing={{ isChosen, onChoose }} />
      </>
    );

  return (
    <Screen
      title="New package"
      subtitle="Invoicing"
      back="/invoicing"
      width="form"
      footer={
        offered.length > 0 && (
          <ExportButton
            label={`Review ${formatCount(chosen.length, 'line')}`}
            icon={ArrowRightIcon}
            size="large"
            failure="The package could not be made"
            disabledReason={chosen.length > 0 ? null : 'Choose at least one line'}
            run={create}
          />
        )
      }
    >
      <PeriodPicker {...choice} />
      {period && <RemoteView remote={remote}>{work}</RemoteView>}
    </Screen>
  );
}
