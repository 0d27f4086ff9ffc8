import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EVIDENCE_TYPES, type EvidenceItem } from '@emw/core/business/evidence';
import { joined } from '@emw/core/utils/text';
import { StoredPicture } from '@/components/kit/photos/StoredPicture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InPortions } from '@/components/ui/InPortions';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Checkbox } from '@/components/ui/Toggle';
import { radius, space } from '@/constants/theme';

const HEADINGS = {
  report: {
    title: 'Report versions',
    hint: 'A report of several units goes in as an extract for this one.',
  },
  document: { title: 'Documents' },
  photo: { title: 'Photos' },
};

interface EvidenceChoicesProps {
  items: EvidenceItem[];
  chosen: EvidenceItem[];
  onChoose: (items: EvidenceItem[], wanted: boolean) => void;
  /** By id, the reports that go in whole though they cover other units. */
  whole: Record<string, boolean>;
  onWhole: (item: EvidenceItem, isWhole: boolean) => void;
}

export function EvidenceChoices(props: EvidenceChoicesProps): ReactElement {
  const { items, chosen, whole, onChoose, onWhole } = props;
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const row = (item: EvidenceItem): ReactElement => (
    <Row key={item.id}>
      <Stack grow gap="none">
        <Checkbox
          label={item.title}
          hint={joined([
            item.detail,
            item.superseded && 'A later version exists',
            !item.fileKey && 'Not on the server yet',
          ])}
          disabled={!item.fileKey}
          value={chosenIds.has(item.id)}
          onChange={(wanted) => onChoose([item], wanted)}
        />
        {item.isShared && chosenIds.has(item.id) && (
          <View style={styles.nested}>
            <Checkbox
              label="Whole report, not an extract"
              hint="The supplier then sees the other units and the signature."
              value={Boolean(whole[item.id])}
              onChange={(isWhole) => onWhole(item, isWhole)}
            />
          </View>
        )}
      </Stack>
      {item.type === 'photo' && item.fileKey && (
        <View style={styles.picture}>
          <StoredPicture
            photo={{ ...item, fileKey: item.fileKey, caption: item.title }}
            fit="cover"
          />
        </View>
      )}
    </Row>
  );
  const sections = EVIDENCE_TYPES.map((type) => {
    const listed = items.filter((item) => item.type === type);
    if (listed.length === 0) return null;
    const ready = listed.filter(({ fileKey }) => fileKey);
    const all = ready.every(({ id }) => chosenIds.has(id));
    const label = all ? 'Clear' : 'Choose all';
    const action = ready.length > 1 && (
      <Button
        label={label}
        aria-label={`${label}: ${HEADINGS[type].title}`}
        variant="soft"
        onPress={() => onChoose(ready, !all)}
      />
    );
    return (
      <Section key={type} {...HEADINGS[type]} count={listed.length} action={action}>
        <Card>
          <InPortions items={listed}>{row}</InPortions>
        </Card>
      </Section>
    );
  });
  return <>{sections}</>;
}

const styles = StyleSheet.create({
  nested: { paddingLeft: space.xl },
  picture: { width: 88, height: 66, borderRadius: radius.sm, overflow: 'hidden' },
});
