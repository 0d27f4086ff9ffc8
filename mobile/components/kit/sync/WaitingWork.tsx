import type { ReactElement } from 'react';
import { talliesOf, unsentItemsOf, waitingScopesOf } from '@emw/core/sync/device/backlog';
import { scopeNameOf } from '@emw/core/sync/device/subjects';
import type { DeviceView, LocalFile } from '@emw/core/sync/device/types';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CircleAlertIcon, CloudUploadIcon } from '@/constants/icons';
import { formatBytesOf, formatTime } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { scopePathOf } from './scopePath';

export function fileNameOf(view: DeviceView, { key, addedAt }: LocalFile): string {
  const caption = view.where('photo', 'fileKey', key)[0]?.values.caption;
  return caption ? `Photo “${caption}”` : `Picture added at ${formatTime(addedAt)}`;
}

export function UnsavedWork(): ReactElement | null {
  const groups = useDevice((engine) => {
    const unsaved = engine.status().saveFailure ? engine.unsent().unsaved : [];
    return talliesOf(unsentItemsOf(unsaved, [])).map((group) => ({
      ...group,
      ...scopeNameOf(engine.view, group.scope),
    }));
  });
  if (groups.length === 0) return null;
  return (
    <Section title="Not saved" tone="danger" hint="Closing the app now would lose this.">
      <ListGroup>
        {groups.map(({ scope, title, place, tally }) => (
          <ListRow
            key={scope}
            href={scopePathOf(scope)}
            icon={CircleAlertIcon}
            tone="danger"
            title={title}
            subtitle={place}
          >
            <Text variant="small">{tally} not saved</Text>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}

/** Counts what the server has confirmed, so it holds offline and after a restart too. */
function PicturesReceived({ files }: { files: LocalFile[] }): ReactElement | null {
  const received = files.reduce((sum, { sentBytes = 0 }) => sum + sentBytes, 0);
  const size = files.reduce((sum, file) => sum + file.size, 0);
  if (received === 0) return null;
  return (
    <>
      <ProgressBar label="Pictures received by the server" value={received} max={size} />
      <Text variant="caption" color="muted">
        The server has {formatBytesOf(received, size)} of these pictures
      </Text>
    </>
  );
}

export function WaitingWork(): ReactElement | null {
  // While storage fails, nobody can vouch for what it took earlier either.
  const isSaved = useDevice((engine) => engine.status().saveFailure === null);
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
    <Section
      title="Waiting to send"
      tone="info"
      hint={isSaved ? 'Saved on this device. It goes by itself.' : undefined}
    >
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
            <PicturesReceived files={files} />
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
