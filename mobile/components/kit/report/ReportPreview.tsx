import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnswerRow, Block, ReportLayout, RowTone } from '@emw/core/report/blocks';
import { joined } from '@emw/core/utils/text';
import { StoredPicture } from '@/components/kit/photos/StoredPicture';
import { Card } from '@/components/ui/Card';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';

const ROW_TONES: Partial<Record<RowTone, Tone>> = {
  good: 'success',
  failed: 'danger',
  warning: 'warning',
  blank: 'neutral',
};

const small = (text: string | null): ReactElement | null =>
  text ? (
    <Text variant="small" color="muted">
      {text}
    </Text>
  ) : null;

const caption = (text: string): ReactElement => (
  <Text variant="caption" color="forest">
    {text}
  </Text>
);

const ledLines = ([lead, ...rest]: string[]): ReactElement => (
  <>
    <Text variant="label">{lead}</Text>
    {small(rest.join('\n'))}
  </>
);

function Answer({ label, note, result, remark, previous, tone, wide }: AnswerRow): ReactElement {
  const ink = ROW_TONES[tone];
  const wash = (ink === 'danger' || ink === 'warning') && { backgroundColor: tones[ink].soft };
  return (
    <View style={[styles.answer, wash]}>
      <View style={!wide && styles.beside}>
        <Text variant="small">{label}</Text>
        <Text variant="label" tone={ink} style={!wide && styles.result}>
          {result}
        </Text>
      </View>
      {small(joined([remark, previous && `Previous: ${previous.replace('\n', ', ')}`, note], '\n'))}
    </View>
  );
}

function PreviewBlock({ block }: { block: Block }): ReactElement {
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
          <Text variant="small">{block.lines.join('\n')}</Text>
        </View>
      );
    }
    case 'heading':
      return (
        <View>
          <Text variant="heading" level={3}>
            {block.text}
          </Text>
          {small(block.detail)}
        </View>
      );
    case 'paragraph':
      return <Text variant="small">{block.text}</Text>;
    case 'answers':
      return (
        <View>
          {block.rows.map((row, index) => (
            <Answer key={index} {...row} />
          ))}
        </View>
      );
    case 'list':
      return (
        <View>
          {caption(block.title)}
          <Text variant="small">{block.items.map((item) => `• ${item}`).join('\n')}</Text>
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
}

/** Drawn from the layout alone, so nothing that syncs meanwhile can change what is being signed. */
export const ReportPreview = memo(function ReportPreview({
  layout,
}: {
  layout: ReportLayout;
}): ReactElement {
  return (
    <Card accent gap="md" role="article" aria-label={layout.title}>
      {layout.blocks.map((block, index) => (
        <PreviewBlock key={index} block={block} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexBasis: 180 },
  notice: { padding: space.sm, borderRadius: radius.sm },
  answer: { padding: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  beside: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  result: { flexShrink: 0, maxWidth: '50%', textAlign: 'right' },
  figure: { width: '48%' },
  photo: { aspectRatio: 4 / 3 },
  signature: { width: 200, height: 110 },
});
