import { useState, type ReactElement, type ReactNode } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import { COVERAGE_KINDS } from '@emw/core/records/register';
import { definitionOf } from '@emw/core/records/registry';
import { FormChoice } from '@/components/kit/form/FormChoice';
import { FormDate } from '@/components/kit/form/FormDate';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { RecordReviewSheet } from '@/components/kit/records/RecordReviewSheet';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PlusIcon } from '@/constants/icons';
import { useRecords, type Labelled } from '@/lib/api/records';
import { useRole, useWriteLock } from '@/stores/session';
import { COVERAGE_NAMES, coverageBadgeOf, coverageWordsOf } from './unitFacts';

type Kind = 'component' | 'coverage';

interface ParticularsProps<T extends Kind> {
  type: T;
  unitId: string;
  title: string;
  rowOf: (record: Labelled<T>) => { title: string; subtitle: string | null; trailing?: ReactNode };
  fields: (form: SchemaForm) => ReactNode;
}

const nounOf = (type: Kind): string => definitionOf(type).label.toLowerCase();

function ParticularSheet({
  type,
  unitId,
  fields,
  record,
  onClose,
}: Pick<ParticularsProps<Kind>, 'type' | 'unitId' | 'fields'> & {
  record?: Labelled<Kind>;
  onClose: () => void;
}): ReactElement {
  const editor = useRecordForm(type, {
    record,
    initial: { equipmentId: unitId },
    parentId: unitId,
    onSaved: onClose,
  });
  const form: SchemaForm = editor.form;
  const noun = nounOf(type);
  async function remove(): Promise<void> {
    if (
      !(await confirm({ title: `Remove this ${noun}?`, confirmLabel: 'Remove', destructive: true }))
    )
      return;
    form.fields.setValue('removed', true);
    form.submit();
  }
  // A removal that failed must not ride along with a later save.
  function submit(): void {
    form.fields.setValue('removed', false);
    form.submit();
  }
  return (
    <FormSheet
      form={{ ...form, submit }}
      title={`${record ? 'Edit' : 'New'} ${noun}`}
      submitLabel={`Save ${noun}`}
      onClose={onClose}
    >
      {fields(form)}
      {record && <Button label={`Remove ${noun}`} variant="ghost" onPress={() => void remove()} />}
      {editor.review && (
        <RecordReviewSheet review={editor.review} blockedReason={form.blockedReason} />
      )}
    </FormSheet>
  );
}

function Particulars<T extends Kind>({
  title,
  rowOf,
  ...sheet
}: ParticularsProps<T>): ReactElement {
  const { type, unitId } = sheet;
  const list = useRecords(type, { equipmentId: unitId, removed: false, limit: 500 });
  const [open, setOpen] = useState<{ record?: Labelled<Kind> } | null>(null);
  const writes = canCreate(useRole(), type);
  const edits = useWriteLock() === null && writes;
  return (
    <Section
      title={title}
      action={
        writes && (
          <WriteButton
            label={`Add ${nounOf(type)}`}
            icon={PlusIcon}
            variant="soft"
            onPress={() => setOpen({})}
          />
        )
      }
    >
      <RemoteView remote={list} quiet>
        {(records) =>
          records.length === 0 ? (
            <Text color="muted">None recorded.</Text>
          ) : (
            <ListGroup>
              {records.map((record) => (
                <ListRow
                  key={record.id}
                  {...rowOf(record)}
                  onPress={edits ? () => setOpen({ record: record as Labelled<Kind> }) : undefined}
                />
              ))}
            </ListGroup>
          )
        }
      </RemoteView>
      {open && <ParticularSheet {...sheet} {...open} onClose={() => setOpen(null)} />}
    </Section>
  );
}

const KIND_OPTIONS = COVERAGE_KINDS.map((value) => ({ value, label: COVERAGE_NAMES[value] }));

export function UnitParticulars({ unitId }: { unitId: string }): ReactElement {
  return (
    <>
      <Particulars
        type="coverage"
        title="Coverage"
        unitId={unitId}
        rowOf={(term) => ({
          title: COVERAGE_NAMES[term.kind],
          subtitle: coverageWordsOf(term),
          trailing: coverageBadgeOf(term),
        })}
        fields={(form) => (
          <>
            <FormChoice form={form} name="kind" options={KIND_OPTIONS} />
            <FormDate form={form} name="startsAt" />
            <FormDate form={form} name="endsAt" />
            <FormText form={form} name="reference" kind="identifier" />
          </>
        )}
      />
      <Particulars
        type="component"
        title="Components"
        unitId={unitId}
        rowOf={({ name, serial }) => ({ title: name, subtitle: serial })}
        fields={(form) => (
          <>
            <FormText form={form} name="name" />
            <FormText form={form} name="serial" kind="identifier" />
          </>
        )}
      />
    </>
  );
}
