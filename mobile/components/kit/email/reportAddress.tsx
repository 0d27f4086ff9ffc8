import { useState, type ReactElement } from 'react';
import { reportEmail } from '@emw/core/records/emails';
import { emailsOfVersion } from '@emw/core/sync/device/report/emails';
import { downloadedVisitOf } from '@emw/core/sync/device/visits';
import { TextField } from '@/components/ui/TextField';
import { device } from '@/stores/device';

/** A draft, by version, of an address that was typed at signing and could not be used. */
export const MISTYPED_ADDRESS = 'reportEmailAddress';

export const addressIn = (typed: string): string | undefined =>
  reportEmail.fields.to.safeParse(typed).data;

/** Where this visit's report last went, or else its customer's address. */
export function usualAddressOf(visitId: string): string {
  const { view } = device();
  const earlier = view
    .where('report', 'visitId', visitId)
    .flatMap(({ id }) => emailsOfVersion(view, id))
    .findLast(({ status }) => status !== 'failed');
  return earlier?.to ?? downloadedVisitOf(view, visitId)?.customer.email ?? '';
}

interface AddressFieldProps {
  value: string;
  onChange(value: string): void;
  /** Shows a mistake without waiting for the field to be left. */
  isChecked?: boolean;
  error?: string;
  disabled?: boolean;
  onSubmit?(): void;
}

export function AddressField(props: AddressFieldProps): ReactElement {
  const { value, onChange, isChecked, error, disabled, onSubmit } = props;
  const [wasLeft, setWasLeft] = useState(false);
  const isMistyped = (isChecked || wasLeft) && !addressIn(value);
  return (
    <TextField
      label="Customer's email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onBlur={() => setWasLeft(true)}
      onSubmitEditing={onSubmit}
      error={isMistyped ? 'Enter an address such as name@example.com.' : error}
      disabled={disabled}
    />
  );
}
