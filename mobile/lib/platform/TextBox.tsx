import { startTransition, useOptimistic, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * A `TextInput` whose `value` may come a commit late, as it does in a sheet. Left to itself, it would
 * take that for a refusal and write the old text back, which moves the caret.
 */
export function TextBox({
  value,
  onChangeText,
  ...input
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const [shown, showMeanwhile] = useOptimistic(value);
  function change(text: string): void {
    if (value !== undefined) startTransition(() => showMeanwhile(text));
    onChangeText?.(text);
  }
  return <TextInput {...input} value={shown} onChangeText={change} />;
}
