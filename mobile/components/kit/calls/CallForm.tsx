import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { callForm } from '@emw/core/business/planning';
import { requestReferenceOf } from '@emw/core/records/names';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { FormFields } from '@/components/kit/form/FormFields';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { saveLabelOf, useFormClashes } from '@/components/kit/planning/PlanFields';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { rememberRemote } from '@/lib/api/queries';
import { pathOf, useRecord, type Labelled } from '@/lib/api/records';
import { findRecord } from '@/lib/api/saveRecord';
import { useSettled } from '@/lib/useSettled';
import { CallBooking, soonestSlot } from './CallBooking';
import { CallerSite } from './CallerSite';
import { KnownCustomers, SiteFinder, type NewSite } from './SiteFinder';

const SITE_FIELDS = ['siteName', 'addressText', 'contactName', 'contactPhone'];
const PLACE_FIELDS = ['siteId', 'customerId', 'customerName', ...SITE_FIELDS];

function NewSiteFields({ form, onBack }: { form: SchemaForm; onBack: () => void }): ReactElement {
  const { control, setValue } = form.fields;
  const [customerId, customerName] = useWatch({ control, name: ['customerId', 'customerName'] });
  const q = useSettled(String(customerName ?? '').trim());
  const customer = useRecord('customer', customerId).data;
  return (
    <Section
      title={customerId ? `New site for ${customer?.name ?? '…'}` : 'New customer and site'}
      action={<Button label="Search again" variant="ghost" onPress={onBack} />}
    >
      {!customerId && (
        <Stack gap="sm">
          <FormText form={form} name="customerName" autoFocus />
          <Row wrap>
            <KnownCustomers q={q} onChoose={(id) => setValue('customerId', id)} />
          </Row>
        </Stack>
      )}
      <FormFields form={form} names={SITE_FIELDS} autoFocus={Boolean(customerId)} />
    </Section>
  );
}

type Given = Partial<Record<'siteId' | 'unitId' | 'technicianId' | 'startAt' | 'endAt', string>>;

/** The office's new request: the caller's site, the fault and, if wanted, the visit. */
export function CallForm(): ReactElement {
  const { siteId, unitId, technicianId, startAt, endAt } = useLocalSearchParams<Given>();
  const cameFromPlanner = startAt !== undefined;

  function leave(saved: Labelled<'request'>): void {
    const path = pathOf('request', saved.id);
    rememberRemote(path, saved);
    toast.success(`Request ${requestReferenceOf(saved.number)} saved`);
    if (cameFromPlanner) goBack('/planner');
    else router.replace(path);
  }

  const form = useSchemaForm({
    schema: callForm,
    initial: {
      ...{ siteId, technicianId, equipmentIds: unitId ? [unitId] : [] },
      ...(cameFromPlanner ? { startAt, endAt } : soonestSlot()),
    },
    draft: {
      formType: 'request',
      recordId: `new:${unitId ?? siteId ?? (cameFromPlanner ? technicianId + startAt : '')}`,
    },
    creates: {
      noun: 'request',
      async find(id) {
        const saved = await findRecord('request', id);
        return saved && { values: saved, open: () => leave(saved) };
      },
    },
    submit: async (call, _origin, id) => leave(await postJson('/calls', { ...call, id })),
  });
  const { control, setValue, setFocus } = form.fields;
  const [chosenId, unitIds, ...newPlace] = useWatch({
    control,
    name: ['siteId', 'equipmentIds', 'customerId', 'customerName', ...SITE_FIELDS],
  });
  const [askedToAdd, setAskedToAdd] = useState(false);
  const clashes = useFormClashes(form, chosenId ?? undefined);

  function startPlace(site?: NewSite): void {
    for (const name of PLACE_FIELDS) setValue(name, site?.[name as keyof NewSite] || null);
    setValue('equipmentIds', []);
    setAskedToAdd(site !== undefined);
  }

  return (
    <FormScreen
      form={form}
      title="New request"
      back="/requests"
      submitLabel={saveLabelOf(clashes, 'Save request')}
    >
      {chosenId ? (
        <CallerSite siteId={chosenId} unitIds={unitIds ?? []} onChange={() => startPlace()} />
      ) : askedToAdd || newPlace.some(Boolean) ? (
        <NewSiteFields form={form} onBack={() => startPlace()} />
      ) : (
        <SiteFinder form={form} onChosen={() => setFocus('title')} onAdd={startPlace} />
      )}
      <FormFields
        form={form}
        names={['title', 'description', 'equipmentIds', 'priority', 'dueAt']}
        inputs={{
          equipmentIds: chosenId && <FormUnits form={form} name="equipmentIds" siteId={chosenId} />,
        }}
      />
      <CallBooking form={form} clashes={clashes} isTimed={cameFromPlanner} />
    </FormScreen>
  );
}
