import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { FieldKind } from '@emw/core/records/fields';
import {
  definitionOf,
  fieldLabelOf,
  fieldMetaOf,
  type Editable,
  type RecordType,
  type Values,
} from '@emw/core/records/registry';
import { valueText } from '@emw/core/sync/valueText';
import { Card } from '@/components/ui/Card';
import { Facts, type Fact } from '@/components/ui/Facts';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { DEVICE_WORDING } from '@/lib/device/valueWording';
import { dialUrlOf } from '@/lib/format';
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

const FULL_LINE: (FieldKind | undefined)[] = [
  'text',
  'lines',
  'prose',
  'email',
  'reference',
  'rows',
];
/** These need a link or a badge, which only their screen can give. */
const NOT_PLAIN: (FieldKind | undefined)[] = ['reference', 'flag', 'file', 'internal'];

function plainFact(recordType: RecordType, field: string, value: unknown): ReactNode {
  const { kind } = fieldMetaOf(recordType, field);
  if (value === null || value === undefined || NOT_PLAIN.includes(kind)) return null;
  const text = valueText({ recordType, field }, value, DEVICE_WORDING);
  if (kind === 'phone') return outsideLink(text, dialUrlOf(text));
  return kind === 'email' ? outsideLink(text, `mailto:${text}`) : text;
}

/** A record's fields as facts. Those in `given` come first, as given, and null leaves one out. */
export function factsOf<T extends RecordType>(
  type: T,
  record: Editable<T>,
  given: Partial<Record<keyof Editable<T>, ReactNode>>,
): Fact[] {
  const fields = new Set([...Object.keys(given), ...Object.keys(definitionOf(type).fields)]);
  return [...fields].map((field) => ({
    label: fieldLabelOf(type, field),
    value:
      field in given
        ? given[field as keyof Editable<T>]
        : plainFact(type, field, (record as Values)[field]),
    full: FULL_LINE.includes(fieldMetaOf(type, field).kind),
  }));
}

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
