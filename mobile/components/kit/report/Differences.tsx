import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Difference, ShownValue } from '@emw/core/report/difference';
import { StoredPicture } from '@/components/kit/photos/StoredPicture';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const SHOWN_AT_FIRST = 5;

function Side({ name, value }: { name: string; value: ShownValue | null }): ReactElement {
  const { text = 'nothing', fileKey } = value ?? {};
  return (
    <Row>
      <Text variant="small">{`${name}: ${text}`}</Text>
      {fileKey ? (
        <View style={styles.photo}>
          <StoredPicture photo={{ id: fileKey, fileKey, caption: text }} fit="cover" />
        </View>
      ) : null}
    </Row>
  );
}

export function Differences({ differences }: { differences: Difference[] }): ReactElement {
  const [all, setAll] = useState(false);
  const shown = all ? differences : differences.slice(0, SHOWN_AT_FIRST);
  return (
    <Stack gap="sm">
      {shown.map(({ key, label, before, after }) => (
        <Stack key={key} gap="none">
          <Text variant="label">{label}</Text>
          <Side name="Was" value={before} />
          <Side name="Now" value={after} />
        </Stack>
      ))}
      {shown.length < differences.length && (
        <Button
          label={`Show all ${differences.length}`}
          variant="ghost"
          onPress={() => setAll(true)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { width: 96, height: 72 } });
