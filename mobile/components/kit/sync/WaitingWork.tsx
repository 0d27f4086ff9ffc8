import type { ReactElement } from 'react';
import { waitingScopesOf } from '@emw/core/sync/device/backlog';
import { scopeNameOf } from '@emw/core/sync/device/subjects';
import type { DeviceView, LocalFile } from '@emw/core/sync/device/types';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CloudUploadIcon } from '@/constants/icons';
import { formatTime } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { scopePathOf } from './scopePath';

export function fileNameOf(view: DeviceView, { key, addedAt }: LocalFile): string {
  const caption = view.where('photo', 'fileKey', key)[0]?.values.caption;
  return caption ? `Photo “${caption}”` : `Picture added at ${formatTime(addedAt)}`;
}

export function WaitingWork(): ReactElement | null {
  const sending = useDevice((engine) => engine.status().progress?.file);
  const groups = useDevice((engine) =>
    waitingScopesOf(engine.unsent()).map((group) => ({
      ...group,
      ...scopeNameOf(engine.view, group.scope),
      problems: group.files.flatMap((file) =>
        file.problem ? `${fileNameOf(engine.view, file)}: ${file.problem.message}` : [],
      ),
    })),
  );
  if (groups.length === 0) return null;
  return (
    <Section title="Waiting to send" tone="info" hint="Saved on this device. It goes by itself.">
      <ListGroup>
        {groups.map(({ scope, title, place, summary, files, problems }) => (
          <ListRow
            key={scope}
            href={scopePathOf(scope)}
            icon={CloudUploadIcon}
            tone="info"
            title={title}
            subtitle={place}
          >
            <Text variant="small">{summary}</Text>
            {sending && files.some(({ key }) => key === sending.key) && (
              <ProgressBar label="Picture sent" value={sending.sentBytes} max={sending.size} />
            )}
            {[...new Set(problems)].map((problem) => (
              <Text key={problem} variant="small" tone="warning">
                {problem}
              </Text>
            ))}
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
