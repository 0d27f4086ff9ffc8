import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnswerRow, Block, RowTone } from '@emw/core/report/blocks';
import { joined } from '@emw/core/utils/text';
import { StoredPicture } from '@/components/kit/photos/StoredPicture';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Text, type TextProps } from '@/components/ui/Text';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';

const ROW_TONES: Partial<Record<RowTone, Tone>> = {
  good: 'success',
  failed: 'danger',
  warning: 'warning',
  blank: 'neutral',
};

/** As in the PDF, each paragraph takes its own direction, and keeps to the left until it wraps. */
const written = (text: string, look: TextProps): ReactElement[] =>
  text.split(/\r?\n/).map((paragraph, index) => (
    <Text key={index} {...look} style={styles.paragraph}>
      {paragraph || ' '}
    </Text>
  ));

const small = (text: string | null): ReactElement[] | null =>
  text ? written(text, { variant: 'small', color: 'muted' }) : null;

const caption = (text: string): ReactElement => (
  <Text variant="caption" color="forest" style={styles.paragraph}>
    {text}
  </Text>
);

const ledLines = ([lead = '', ...rest]: string[]): ReactElement => (
  <View>
    {written(lead, { variant: 'label' })}
    {small(rest.join('\n'))}
  </View>
);

function Answer({ label, note, result, remark, previous, tone, wide }: AnswerRow): ReactElement {
  const ink = ROW_TONES[tone];
  const wash = (ink === 'danger' || ink === 'warning') && { backgroundColor: tones[ink].soft };
  return (
    <View style={[styles.answer, wash]}>
      {wide ? (
        <>
          {written(label, { variant: 'small' })}
          {written(result, { variant: 'label', tone: ink })}
        </>
      ) : (
        <View style={styles.beside}>
          <Text variant="small">{label}</Text>
          <Text variant="label" tone={ink} style={styles.result}>
            {result}
          </Text>
        </View>
      )}
      {small(joined([remark, previous && `Previous: ${previous.replace('\n', ', ')}`, note], '\n'))}
    </View>
  );
}

export const PreviewBlock = memo(function PreviewBlock({ block }: { block: Block }): ReactElement {
  switch (block.kind) {
    case 'masthead':
      return (
        <Stack gap="xs">
          <Text variant="title" color="forest" level={2}>
            {block.title}
          </Text>
          {small(joined(block.titleLines))}
          {ledLines([block.firm, ...block.firmLines])}
          <Divider />
        </Stack>
      );
    case 'facts':
      return (
        <Row wrap align="flex-start" gap="md">
          {block.groups.map(({ label, lines }) => (
            <View key={label} style={styles.group}>
              {caption(label)}
              {ledLines(lines)}
            </View>
          ))}
        </Row>
      );
    case 'notice': {
      const tone = block.tone === 'failed' ? 'danger' : 'info';
      return (
        <View style={[styles.notice, { backgroundColor: tones[tone].soft }]}>
          <Text variant="label" tone={tone}>
            {block.title}
          </Text>
          {written(block.lines.join('\n'), { variant: 'small' })}
        </View>
      );
    }
    case 'heading':
      return (
        <View>
          <Text variant="heading" level={3} style={styles.paragraph}>
            {block.text}
          </Text>
          {small(block.detail)}
        </View>
      );
    case 'paragraph':
      return <View>{written(block.text, { variant: 'small' })}</View>;
    case 'answers':
      return (
        <View>
          {block.title ? <View style={styles.checklist}>{caption(block.title)}</View> : null}
          {block.rows.map((row, index) => (
            <Answer key={index} {...row} />
          ))}
        </View>
      );
    case 'list':
      return (
        <View>
          {caption(block.title)}
          {block.items.map((item, index) => (
            <Row key={index} align="flex-start" gap="xs">
              <Text variant="small">•</Text>
              <View style={styles.item}>{written(item, { variant: 'small' })}</View>
            </Row>
          ))}
        </View>
      );
    case 'photos':
      return (
        <Row wrap align="flex-start">
          {block.photos.map((photo, index) => (
            <View key={index} style={styles.figure}>
              <View style={styles.photo}>
                <StoredPicture photo={{ ...photo, id: photo.fileKey }} fit="contain" />
              </View>
              {small(photo.caption)}
            </View>
          ))}
        </Row>
      );
    case 'signing':
      return (
        <Stack gap="xs">
          <Divider />
          {caption(block.title)}
          {block.imageKey ? (
            <View style={styles.signature}>
              <StoredPicture
                photo={{ id: block.imageKey, fileKey: block.imageKey, caption: 'Signature' }}
                fit="contain"
              />
            </View>
          ) : null}
          {ledLines(block.lines)}
        </Stack>
      );
  }
});

const styles = StyleSheet.create({
  paragraph: { alignSelf: 'flex-start', maxWidth: '100%' },
  checklist: { paddingBottom: space.xs },
  item: { flex: 1 },
  group: { flexGrow: 1, flexBasis: 180 },
  notice: { padding: space.sm, borderRadius: radius.sm },
  answer: { padding: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  beside: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  result: { flexShrink: 0, maxWidth: '50%', textAlign: 'right' },
  figure: { width: '48%' },
  photo: { aspectRatio: 4 / 3 },
  signature: { width: 200, height: 110 },
});
