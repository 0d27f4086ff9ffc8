import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ITEM_KIND_NAMES, type ItemKind, type TemplateItem } from '@emw/core/records/templates';
import { joined } from '@emw/core/utils/text';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoveButton } from '@/components/kit/removing/RemoveButton';
import { RemovedNotice } from '@/components/kit/removing/RemovedNotice';
import { Banner } from '@/components/ui/Banner';
import { ChipChoice } from '@/components/ui/Choice';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import {
  ChartColumnIcon,
  CircleCheckIcon,
  CopyIcon,
  PencilIcon,
  PenLineIcon,
  type IconType,
} from '@/constants/icons';
import { newestOf, templatePathOf, useCanEditTemplates, type Template } from './template';

const KIND_ICONS: Record<ItemKind, IconType> = {
  check: CircleCheckIcon,
  reading: ChartColumnIcon,
  text: PenLineIcon,
};

function normalRangeOf({ min, max }: TemplateItem): string | undefined {
  if (min && max) return `Normal from ${min} to ${max}`;
  return min ? `Normal from ${min}` : max && `Normal up to ${max}`;
}

export function TemplateDetail({ template }: { template: Template }): ReactElement {
  const canEdit = useCanEditTemplates();
  const wanted = Number(useLocalSearchParams().version);
  const newest = newestOf(template);
  const shown = template.versions.find(({ version }) => version === wanted) ?? newest;
  const versions = template.versions
    .map(({ version }) => ({ value: version, label: `Version ${version}` }))
    .reverse();
  return (
    <Screen
      title={shown.name}
      subtitle={`Template, version ${shown.version}`}
      back="/templates"
      width="form"
      actions={
        canEdit &&
        shown === newest && (
          <>
            <WriteButton
              label="Copy"
              icon={CopyIcon}
              variant="onDark"
              href={`${templatePathOf(template.id)}/copy`}
            />
            <WriteButton
              label="Edit"
              icon={PencilIcon}
              variant="onDark"
              href={`${templatePathOf(template.id)}/edit`}
            />
          </>
        )
      }
    >
      <RemovedNotice />
      {versions.length > 1 && (
        <ChipChoice
          scroll
          label="Version"
          options={versions}
          value={shown.version}
          onChange={(version) => router.setParams({ version })}
        />
      )}
      {shown !== newest && (
        <Banner
          tone="neutral"
          message="This is an earlier version. Visits that were planned with it keep it."
        />
      )}
      <Section title="Items" count={shown.items.length}>
        <ListGroup>
          {shown.items.map((item) => (
            <ListRow
              key={item.id}
              icon={KIND_ICONS[item.kind]}
              title={item.label}
              subtitle={joined([ITEM_KIND_NAMES[item.kind], item.unit, normalRangeOf(item)])}
            />
          ))}
        </ListGroup>
      </Section>
      <RemoveButton name={template.name} />
    </Screen>
  );
}
