import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, tones, type Tone } from '@/constants/theme';
import { useAppUpdate } from '@/lib/platform/appUpdate';
import { useSession } from '@/stores/session';

/** The one thing that the app as a whole needs from its user, if any. */
export function ShellNotice(): ReactElement | null {
  const expired = useSession((session) => session.expired);
  const update = useAppUpdate();
  if (expired)
    return (
      <Strip
        tone="warning"
        message="Your sign-in has expired. Your work is safe here."
        label="Sign in again"
        href="/sign-in"
      />
    );
  return update && <Strip tone="info" message="Update ready" label="Reload" onPress={update} />;
}

function Strip({
  tone,
  message,
  ...button
}: ButtonProps & { tone: Tone; message: string }): ReactElement {
  return (
    <Row
      role="status"
      justify="space-between"
      style={[styles.strip, { backgroundColor: tones[tone].soft }]}
    >
      <Text variant="label" tone={tone}>
        {message}
      </Text>
      <Button variant="secondary" {...button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
