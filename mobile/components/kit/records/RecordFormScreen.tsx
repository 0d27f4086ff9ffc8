import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type * as z from 'zod';
import { FormFields, type FormFieldsProps } from '@/components/kit/form/FormFields';
import { FormScreen, type FormFrameProps } from '@/components/kit/form/FormScreen';
import { RemovedNotice } from '@/components/kit/removing/RemovedNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { LockIcon } from '@/constants/icons';
import { RecordReviewSheet } from './RecordReviewSheet';
import type { RecordEditor } from './useRecordForm';

export function OfficeOnlyScreen({ title, back }: { title: string; back: Href }): ReactElement {
  return (
    <Screen title={title} back={back} width="form">
      <EmptyState
        icon={LockIcon}
        tone="neutral"
        title="This is for the office"
        message="Your role can read this, but not change it. Ask a colleague in the office."
      />
    </Screen>
  );
}

interface RecordFormScreenProps<Schema extends z.ZodObject>
  extends Omit<FormFrameProps, 'form' | 'children'>, Pick<FormFieldsProps<Schema>, 'inputs'> {
  editor: RecordEditor<Schema>;
  back: Href;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** A record's form, with an input for each field that this member may set. */
export function RecordFormScreen<Schema extends z.ZodObject>({
  editor: { form, writable, review },
  inputs,
  children,
  ...frame
}: RecordFormScreenProps<Schema>): ReactElement {
  if (writable.length === 0) return <OfficeOnlyScreen title={frame.title} back={frame.back} />;
  return (
    <FormScreen {...frame} form={form}>
      <RemovedNotice />
      <FormFields form={form} names={writable} inputs={inputs} />
      {children}
      {review && <RecordReviewSheet review={review} blockedReason={form.blockedReason} />}
    </FormScreen>
  );
}
