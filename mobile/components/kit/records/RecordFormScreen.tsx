import type { Href } from 'expo-router';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { FormScreen, type FormFrameProps } from '@/components/kit/form/FormScreen';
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

interface RecordFormScreenProps extends Omit<FormFrameProps, 'form'> {
  editor: RecordEditor;
  back: Href;
}

/** A record's form. A child whose `name` is a field that this member may not set is left out. */
export function RecordFormScreen({
  editor: { form, writable, review },
  children,
  ...frame
}: RecordFormScreenProps): ReactElement {
  if (writable.length === 0) return <OfficeOnlyScreen title={frame.title} back={frame.back} />;
  const isShown = (child: ReactNode): boolean => {
    const name = isValidElement<{ name?: string }>(child) ? child.props.name : undefined;
    return name === undefined || writable.includes(name);
  };
  return (
    <FormScreen {...frame} form={form}>
      {Children.toArray(children).filter(isShown)}
      {review && <RecordReviewSheet review={review} blockedReason={form.blockedReason} />}
    </FormScreen>
  );
}
