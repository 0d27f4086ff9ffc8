import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PRODUCT_NAME } from '@emw/core/brand';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDocumentTitle } from '@/components/ui/useDocumentTitle';
import { useIsWide } from '@/components/ui/useIsWide';
import { colors, gradients, radius, space } from '@/constants/theme';

interface AuthScreenProps {
  title: string;
  intro: string;
  children: ReactNode;
}

/** A dark hero with a mint sheet over it: below on phones, beside it on wide screens. */
export function AuthScreen({ title, intro, children }: AuthScreenProps): ReactElement {
  useDocumentTitle(title);
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient
      role="main"
      colors={gradients.header}
      start={[0, 0]}
      end={[1, 0.6]}
      style={[styles.fill, { paddingTop: top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.page, wide && styles.pageWide]}
      >
        <View style={[styles.hero, wide && styles.half]}>
          <Stack style={styles.column}>
            <Row gap="md">
              <BrandMark size={48} />
              <Text variant="eyebrow" color="lime">
                {PRODUCT_NAME}
              </Text>
            </Row>
            <Text variant="display" color="onDark">
              Every unit, every visit, with or without a signal.
            </Text>
            {wide && (
              <Text color="onDarkMuted">
                Keep the register of what you install and service, record visits offline, and hand
                over signed reports.
              </Text>
            )}
          </Stack>
        </View>
        <View
          style={[
            styles.sheet,
            wide && [styles.half, styles.sheetWide],
            { paddingBottom: bottom + space.lg },
          ]}
        >
          <Stack style={styles.column}>
            <Stack gap="xs">
              <Text variant="title" level={1}>
                {title}
              </Text>
              <Text color="muted">{intro}</Text>
            </Stack>
            {children}
            <Button label="Help" variant="ghost" href="/manual" />
          </Stack>
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  pageWide: { flexDirection: 'row' },
  half: { flex: 1, flexBasis: 0, justifyContent: 'center' },
  hero: { paddingHorizontal: space.lg, paddingVertical: space.xl },
  sheet: {
    flexGrow: 1,
    padding: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.mint,
  },
  sheetWide: { borderTopRightRadius: 0, borderBottomLeftRadius: radius.sheet },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
