import { base64 } from '@scure/base';
import { router } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OUTCOME_NAMES, type SigningOutcome } from '@emw/core/records/fieldWork';
import type { ReportLayout } from '@emw/core/report/blocks';
import { REFUSAL_NEEDS_REASON, type Ending } from '@emw/core/sync/device/report/edits';
import { ACKNOWLEDGEMENT } from '@emw/core/report/wording';
import type { Edit } from '@emw/core/sync/device/types';
import { visitScope } from '@emw/core/sync/scopes';
import { optionsOf } from '@/components/kit/form/options';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Screen, useBodyStyle } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { FileTextIcon } from '@/constants/icons';
import { colors, radius } from '@/constants/theme';
import { problemOf } from '@/lib/api/problem';
import { newId } from '@/lib/platform/ids';
import { SignaturePad } from '@/lib/platform/SignaturePad';
import { device } from '@/stores/device';
import { ReportPreview } from './ReportPreview';
import { useLeaveQuestion } from './useLeaveQuestion';

const OUTCOMES = optionsOf(OUTCOME_NAMES);

interface SigningScreenProps {
  visitId: string;
  layout: ReportLayout;
  /** The version is issued already, so only a signature can be added. */
  later?: boolean;
  editsOf(ending: Ending): Edit[];
  onStored?(): void;
}

export function SigningScreen({
  visitId,
  layout,
  later,
  editsOf,
  onStored,
}: SigningScreenProps): ReactElement {
  const [outcome, setOutcome] = useState<SigningOutcome>('signed');
  const [signerName, setSignerName] = useState('');
  const [note, setNote] = useState('');
  const [ink, setInk] = useState<string | null>(null);
  const [clearings, setClearings] = useState(0);
  const [drawing, setDrawing] = useState(false);
  const [checked, setChecked] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  // After a failed write the engine still holds the edits, so they can be saved again but not changed.
  const [awaitsStorage, setAwaitsStorage] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const showEnd = useCallback(() => scroller.current?.scrollToEnd(), []);
  useLeaveQuestion(Boolean(ink || signerName.trim() || note.trim()) && !busy && !awaitsStorage);

  const signs = outcome === 'signed';
  const problems = {
    name: signs && !signerName.trim() ? 'Enter the name of the person signing.' : null,
    ink: signs && !ink ? 'Sign in the box first.' : null,
    note: outcome === 'refused' && !note.trim() ? REFUSAL_NEEDS_REASON : null,
  };
  const errors = checked ? problems : null;

  async function endingOf(): Promise<Ending> {
    if (outcome !== 'signed') return { outcome, outcomeNote: note.trim() };
    const png = base64.decode(ink?.split(',')[1] ?? '');
    const imageKey = await device().addFile(visitScope(visitId), png, 'image/png');
    return {
      outcome,
      signature: { id: newId(), signerName, imageKey, signedAt: new Date().toISOString() },
    };
  }

  async function store(): Promise<void> {
    setChecked(true);
    if (!awaitsStorage && Object.values(problems).some(Boolean)) return showEnd();
    setBusy(true);
    let edits: Edit[] = [];
    try {
      if (!awaitsStorage) edits = editsOf(await endingOf());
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

  function clear(): void {
    setInk(null);
    setClearings(clearings + 1);
  }

  const footer = (
    <>
      {failure ? <Banner tone="danger" title="Not saved yet" message={failure} /> : null}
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
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEnabled={!drawing}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useBodyStyle('form')}
      >
        <ReportPreview layout={layout} />
        {!later && (
          <ChipChoice
            label="Outcome"
            options={OUTCOMES}
            value={outcome}
            onChange={setOutcome}
            disabled={awaitsStorage}
          />
        )}
        {signs ? (
          <TextField
            label="Printed name"
            autoCapitalize="words"
            value={signerName}
            onChangeText={setSignerName}
            error={errors?.name}
            disabled={awaitsStorage}
          />
        ) : (
          <TextField
            label="Reason"
            optional={outcome !== 'refused'}
            hint="It is printed on the report."
            value={note}
            onChangeText={setNote}
            error={errors?.note}
            disabled={awaitsStorage}
          />
        )}
        <FieldFrame
          label="Signature"
          hint={ACKNOWLEDGEMENT}
          error={errors?.ink}
          style={!signs && styles.hidden}
        >
          <View style={[styles.pad, awaitsStorage && styles.inert]}>
            <SignaturePad key={clearings} ink={ink} onInk={setInk} onDrawing={setDrawing} />
          </View>
        </FieldFrame>
        {signs && (
          <Button
            label="Clear signature"
            variant="ghost"
            disabled={awaitsStorage}
            onPress={clear}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: 520,
    aspectRatio: 1.7,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  hidden: { display: 'none' },
  inert: { pointerEvents: 'none' },
});
