import { useState, type ReactElement, type ReactNode } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import { COVERAGE_NAMES } from '@emw/core/records/register';
import { FormFields } from '@/components/kit/form/FormFields';
import { FormSheet } from '@/components/kit/form/FormScreen';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { RecordReviewSheet } from '@/components/kit/records/RecordReviewSheet';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { nounOf, useIsPageRemoved } from '@/components/kit/removing/removable';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PlusIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { useRole, useWriteLock } from '@/stores/session';
import { coverageBadgeOf, coverageWordsOf } from './coverageWords';
import { useUnitRecords, type UnitSource } from './useUnitRecords';

type Kind = 'component' | 'coverage';

interface ParticularsProps<T extends Kind> extends UnitSource {
  type: T;
  title: string;
  rowOf: (record: Labelled<T>) => { title: string; subtitle: string | null; trailing?: ReactNode };
}

function ParticularSheet({
  type,
  unitId,
  record,
  onClose,
}: Pick<ParticularsProps<Kind>, 'type' | 'unitId'> & {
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
      <FormFields form={form} />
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
  type,
  ...source
}: ParticularsProps<T>): ReactElement {
  const list = useUnitRecords(type, source);
  const [open, setOpen] = useState<{ record?: Labelled<Kind> } | null>(null);
  const isRemoved = useIsPageRemoved();
  const writes = canCreate(useRole(), type) && !source.downloaded && !isRemoved;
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
      {open && (
        <ParticularSheet
          type={type}
          unitId={source.unitId}
          {...open}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}

export function UnitParticulars(source: UnitSource): ReactElement {
  return (
    <>
      <Particulars
        {...source}
        type="coverage"
        title="Coverage"
        rowOf={(term) => ({
          title: COVERAGE_NAMES[term.kind],
          subtitle: coverageWordsOf(term),
          trailing: coverageBadgeOf(term),
        })}
      />
      <Particulars
        {...source}
        type="component"
        title="Components"
        rowOf={({ name, serial }) => ({ title: name, subtitle: serial })}
      />
    </>
  );
}
