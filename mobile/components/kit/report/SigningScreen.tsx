import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import type { ReportLayout } from '@emw/core/report/blocks';
import type { Ending } from '@emw/core/sync/device/report/edits';
import type { Edit } from '@emw/core/sync/device/types';
import { useEmailOffer } from '@/components/kit/email/useEmailOffer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen, useBodyStyle } from '@/components/ui/Screen';
import { FileTextIcon, PenLineIcon } from '@/constants/icons';
import { problemOf } from '@/lib/api/problem';
import { device } from '@/stores/device';
import { LongReport } from './LongReport';
import { isLongReport } from './previewPieces';
import { ReportPreview } from './ReportPreview';
import { SigningFields } from './SigningFields';
import { useLeaveQuestion } from './useLeaveQuestion';
import { useSigningForm } from './useSigningForm';

interface SigningScreenProps {
  visitId: string;
  layout: ReportLayout;
  /** The version is issued already, so only a signature can be added. */
  later?: boolean;
  editsOf(ending: Ending): Edit[];
  onStored?(): void;
}

/** A short report stands above the pad. A long one is read first, with the pad one tap away. */
export function SigningScreen(props: SigningScreenProps): ReactElement {
  const { visitId, layout, later, editsOf, onStored } = props;
  const form = useSigningForm(visitId);
  const isLong = useMemo(() => isLongReport(layout), [layout]);
  const [reading, setReading] = useState(isLong);
  const [drawing, setDrawing] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  // After a failed write the engine still holds the edits, so they can be saved again but not changed.
  const [awaitsStorage, setAwaitsStorage] = useState(false);
  const email = useEmailOffer(visitId, awaitsStorage);
  const scroller = useRef<ScrollView>(null);
  const textField = useRef<TextInput>(null);
  const bodyStyle = useBodyStyle('form');
  useLeaveQuestion(form.hasInput && !busy && !awaitsStorage);

  async function store(): Promise<void> {
    const missing = !awaitsStorage && form.check();
    if (missing)
      return missing === 'ink' ? scroller.current?.scrollToEnd() : textField.current?.focus();
    setBusy(true);
    let edits: Edit[] = [];
    try {
      if (!awaitsStorage) edits = await email.addTo(editsOf(await form.endingOf()));
      await (awaitsStorage ? device().retrySave() : device().edit(...edits));
      onStored?.();
      router.dismissTo(`/visits/${visitId}/reports`);
    } catch (error) {
      if (
        edits.length > 0 &&
        edits.every((edit) => device().view.get(edit.recordType, edit.recordId))
      )
        setAwaitsStorage(true);
      setFailure(problemOf(error).message);
      setBusy(false);
    }
  }

  const footer = reading ? (
    <Button
      label="Go to signature"
      icon={PenLineIcon}
      size="large"
      onPress={() => setReading(false)}
    />
  ) : (
    <>
      {failure ? <Banner tone="danger" title="Not saved yet" message={failure} /> : null}
      {email.reminder}
      <Button
        label={awaitsStorage ? 'Save again' : 'Generate PDF'}
        icon={FileTextIcon}
        size="large"
        busy={busy}
        onPress={store}
      />
    </>
  );
  return (
    <Screen
      title="Review and sign"
      back={`/visits/${visitId}`}
      width="form"
      scroll={false}
      footer={footer}
    >
      {reading && <LongReport layout={layout} columnStyle={bodyStyle} />}
      {/* Hidden rather than removed, so that the pad keeps its strokes. */}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEnabled={!drawing}
        keyboardShouldPersistTaps="handled"
        style={reading && styles.hidden}
        contentContainerStyle={bodyStyle}
      >
        {isLong ? (
          <ListGroup>
            <ListRow
              icon={FileTextIcon}
              title="Read the report again"
              subtitle={layout.footer}
              onPress={() => setReading(true)}
            />
          </ListGroup>
        ) : (
          <ReportPreview layout={layout} />
        )}
        <SigningFields
          form={form}
          textField={textField}
          asksOutcome={!later}
          disabled={awaitsStorage}
          onDrawing={setDrawing}
        />
        {email.fields}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
