import type { ReactElement } from 'react';
import { ITEM_KINDS } from '@emw/core/records/templates';
import { joined } from '@emw/core/utils/text';
import { RecordListScreen } from '@/components/kit/records/RecordListScreen';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { ListChecksIcon, PlusIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { formatCount } from '@/lib/format';
import { newestOf, templatePathOf, useCanEditTemplates, type Template } from './template';

function contentsOf(template: Template): string {
  const counts = ITEM_KINDS.map((kind) => {
    const count = newestOf(template).items.filter((item) => item.kind === kind).length;
    return count > 0 && formatCount(count, kind === 'text' ? 'text field' : kind);
  });
  return joined(counts);
}

const versionOf = (template: Template): string => `Version ${newestOf(template).version}`;

const templateListing: Listing<Template> = {
  icon: ListChecksIcon,
  columns: [
    { title: 'Name', cell: ({ name }) => name, flex: 3 },
    { title: 'Items', cell: contentsOf, flex: 3 },
    { title: 'In use', cell: versionOf },
  ],
  card: (template) => (
    <RecordSummary
      icon={ListChecksIcon}
      title={template.name}
      lines={[contentsOf(template), versionOf(template)]}
    />
  ),
  hrefOf: ({ id }) => templatePathOf(id),
};

export function TemplateList(): ReactElement {
  const canEdit = useCanEditTemplates();
  return (
    <RecordListScreen
      eyebrow="Register"
      title="Templates"
      list={useRemoteList<Template>('/templates')}
      listing={templateListing}
      empty={{
        title: 'No templates yet',
        message: 'A template lists the checks and readings to record on a visit.',
      }}
      add={(variant) =>
        canEdit && (
          <WriteButton
            label="New template"
            icon={PlusIcon}
            href="/templates/new"
            variant={variant}
          />
        )
      }
    />
  );
}
