import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Facts, type Fact } from '@/components/ui/Facts';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { Linking, StyleSheet } from 'react-native';

/** A record's own fields, on its detail screen. */
export function RecordDetails({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Section title="Details">
      <Card accent>
        <Facts items={facts} />
      </Card>
    </Section>
  );
}

function FactLink({
  text,
  ...press
}: {
  text: string;
  href?: Href;
  onPress?: () => void;
}): ReactElement {
  return (
    <Tappable {...press} role="link" style={styles.link}>
      <Text color="forest" style={styles.underlined}>
        {text}
      </Text>
    </Tappable>
  );
}

export const recordLink = (text: string | undefined, href: Href): ReactElement | null =>
  text ? <FactLink text={text} href={href} /> : null;

const outsideLink = (text: string, url: string): ReactElement => (
  // A tablet has nothing that dials, and the number can still be read.
  <FactLink text={text} onPress={() => void Linking.openURL(url).catch(() => undefined)} />
);

export const phoneLink = (phone: string | null): ReactElement | null =>
  phone ? outsideLink(phone, `tel:${phone.replace(/[^\d+]/g, '')}`) : null;

export const emailLink = (email: string | null): ReactElement | null =>
  email ? outsideLink(email, `mailto:${email}`) : null;

// The target is a thumb high, but takes no more room than a line of text.
const styles = StyleSheet.create({
  link: {
    minHeight: sizes.target,
    marginVertical: -12,
    paddingVertical: 12,
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  underlined: { textDecorationLine: 'underline' },
});
