import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { OUTCOME_NAMES } from '@emw/core/records/fieldWork';
import { ACKNOWLEDGEMENT } from '@emw/core/report/wording';
import { optionsOf } from '@/components/kit/form/options';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { colors, radius } from '@/constants/theme';
import { SignaturePad } from '@/lib/platform/SignaturePad';
import type { SigningForm } from './useSigningForm';

const OUTCOMES = optionsOf(OUTCOME_NAMES);

interface SigningFieldsProps {
  form: SigningForm;
  /** The name or the reason, whichever the outcome asks for. */
  textField: Ref<TextInput>;
  asksOutcome: boolean;
  disabled: boolean;
  onDrawing(isDrawing: boolean): void;
}

export function SigningFields(props: SigningFieldsProps): ReactElement {
  const { form, textField, asksOutcome, disabled, onDrawing } = props;
  const { outcome, errors } = form;
  const [clearings, setClearings] = useState(0);
  const signs = outcome === 'signed';

  function clear(): void {
    form.setInk(null);
    setClearings(clearings + 1);
  }

  return (
    <>
      {asksOutcome && (
        <ChipChoice
          label="Outcome"
          options={OUTCOMES}
          value={outcome}
          onChange={form.setOutcome}
          disabled={disabled}
        />
      )}
      {signs ? (
        <TextField
          ref={textField}
          label="Printed name"
          autoCapitalize="words"
          value={form.signerName}
          onChangeText={form.setSignerName}
          error={errors?.name}
          disabled={disabled}
        />
      ) : (
        <TextField
          ref={textField}
          label="Reason"
          optional={outcome !== 'refused'}
          hint="It is printed on the report."
          value={form.note}
          onChangeText={form.setNote}
          error={errors?.note}
          disabled={disabled}
        />
      )}
      <FieldFrame
        label="Signature"
        hint={ACKNOWLEDGEMENT}
        error={errors?.ink}
        style={!signs && styles.hidden}
      >
        <View style={[styles.pad, disabled && styles.inert]}>
          <SignaturePad key={clearings} ink={form.ink} onInk={form.setInk} onDrawing={onDrawing} />
        </View>
      </FieldFrame>
      {signs && (
        <Button label="Clear signature" variant="ghost" disabled={disabled} onPress={clear} />
      )}
    </>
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
