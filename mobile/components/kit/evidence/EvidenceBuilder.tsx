import type { ReactElement } from 'react';
import {
  evidencePackNameOf,
  type EvidenceItem,
  type EvidencePack,
} from '@emw/core/business/evidence';
import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { ExportButton } from '@/components/kit/exports/ExportButton';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { PaperclipIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useRemote, useRemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { saveExport } from '@/lib/api/saveExport';
import { formatCount, formatDate } from '@/lib/format';
import { EvidenceChoices } from './EvidenceChoices';
import { usePackChoices } from './usePackChoices';

const savePack = ({ id }: EvidencePack): Promise<void> =>
  saveExport(`/evidence-packs/${id}/export.zip`);

function EarlierPacks({ equipmentId }: { equipmentId: string }): ReactElement | null {
  const list = useRemoteList<EvidencePack>('/evidence-packs', {
    equipmentId,
  });
  const packs = list.data ?? [];
  if (packs.length === 0) return null;
  return (
    <Section title="Packs made for this unit">
      <ListGroup>
        {packs.map((pack) => (
          <ListRow
            key={pack.id}
            title={evidencePackNameOf(pack)}
            subtitle={joined([formatDate(pack.createdAt), formatCount(pack.items.length, 'file')])}
            trailing={
              <ExportButton
                label="Export"
                aria-label={`Export ${evidencePackNameOf(pack)}`}
                variant="soft"
                run={() => savePack(pack)}
              />
            }
          />
        ))}
      </ListGroup>
      <LoadMore list={list} />
    </Section>
  );
}

export function EvidenceBuilder({ record: unit }: { record: Labelled<'equipment'> }): ReactElement {
  const remote = useRemote<{ items: EvidenceItem[] }>(`/equipment/${unit.id}/evidence`);
  const [{ wanted, whole, note }, change] = usePackChoices(unit.id);
  const offered = remote.data?.items ?? [];
  const chosen = offered.filter(({ id }) => wanted[id]);

  function choose(items: EvidenceItem[], value: boolean): void {
    const set = (to: boolean): Record<string, boolean> =>
      Object.fromEntries(items.map(({ id }) => [id, to]));
    change({
      wanted: { ...wanted, ...set(value) },
      whole: value ? whole : { ...whole, ...set(false) },
    });
  }

  async function exportPack(): Promise<void> {
    const items = chosen.map(({ type, id }) => ({ type, id, whole: whole[id] }));
    await savePack(await postJson('/evidence-packs', { equipmentId: unit.id, note, items }));
  }

  return (
    <Screen
      title="Evidence pack"
      subtitle={joined([unitNameOf(unit), unit.labels.customerId, unit.serial])}
      back="/evidence"
      width="form"
      footer={
        offered.length > 0 && (
          <ExportButton
            label={
              chosen.length > 0
                ? `Export ${formatCount(chosen.length, 'file')} as ZIP`
                : 'Export as ZIP'
            }
            size="large"
            disabledReason={chosen.length > 0 ? null : 'Choose at least one file'}
            run={exportPack}
          />
        )
      }
    >
      <RemoteView remote={remote}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={PaperclipIcon}
              title="Nothing to pack yet"
              message="This unit's reports, documents and photos will be listed here."
              action={<Button label="Open the unit" href={`/equipment/${unit.id}`} />}
            />
          ) : (
            <>
              <EvidenceChoices
                items={items}
                chosen={chosen}
                whole={whole}
                onChoose={choose}
                onWhole={({ id }, value) => change({ whole: { ...whole, [id]: value } })}
              />
              <TextField
                label="Note for the cover"
                hint="Such as the supplier's claim number."
                optional
                multiline
                value={note}
                onChangeText={(typed) => change({ note: typed })}
              />
            </>
          )
        }
      </RemoteView>
      <EarlierPacks equipmentId={unit.id} />
    </Screen>
  );
}
