import type { ReactElement, ReactNode } from 'react';
import { bothTexts, wordDifference, type TextRun } from '@emw/core/utils/wordDifference';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ConflictSide, MarkedText } from './ConflictSide';

export interface ConflictVersion {
  /** The value in people's words (`valueText`). */
  text: string;
  /** Who, and when. */
  byline?: string;
  /** In place of "Mine" or "The server's". */
  title?: string;
  /** Shown in place of the text, such as a picture. */
  preview?: ReactNode;
}

export type ConflictPick = { side: 'mine' | 'server' } | { side: 'combined'; text: string };

interface ConflictChoiceProps {
  /** The field's label. It names the choice, and is not shown. */
  label: string;
  /** The value that it had before either edit. */
  before?: string;
  mine: ConflictVersion;
  server: ConflictVersion;
  /** Both are free text: their differences are marked, and they can be combined. */
  prose?: boolean;
  /** Null until the person chooses. */
  pick: ConflictPick | null;
  onPick: (pick: ConflictPick) => void;
  error?: string;
}

const unmarked = (text: string): TextRun[] => [{ text, differs: false }];

/** Two values of one field, side by side, for a person to choose between. */
export function ConflictChoice(props: ConflictChoiceProps): ReactElement {
  const { label, before, mine, server, prose, pick, onPick, error } = props;
  const [mineRuns, serverRuns] = prose
    ? wordDifference(mine.text, server.text)
    : [unmarked(mine.text), unmarked(server.text)];
  const sides = [
    { side: 'mine', version: mine, title: 'Mine', runs: mineRuns },
    { side: 'server', version: server, title: 'The server’s', runs: serverRuns },
  ] as const;
  const combine = (text: string): void => onPick({ side: 'combined', text });

  return (
    <Stack>
      {before !== undefined && (
        <Stack gap="none">
          <Text variant="caption" color="muted">
            Before either change
          </Text>
          <Text>{before}</Text>
        </Stack>
      )}
      <Row
        role="radiogroup"
        aria-label={`${label}: the value to keep`}
        wrap
        gap="md"
        align="stretch"
      >
        {sides.map(({ side, version, title, runs }) => (
          <ConflictSide
            key={side}
            title={version.title ?? title}
            byline={version.byline}
            chosen={pick?.side === side}
            onChoose={() => onPick({ side })}
          >
            {version.preview ?? <MarkedText runs={runs} />}
          </ConflictSide>
        ))}
        {prose && (
          <ConflictSide
            full
            title="Combine both"
            byline="Start from the two texts and edit the result"
            chosen={pick?.side === 'combined'}
            onChoose={() => pick?.side !== 'combined' && combine(bothTexts(mine.text, server.text))}
          />
        )}
      </Row>
      {pick?.side === 'combined' && (
        <TextField
          label="Combined text"
          multiline
          numberOfLines={6}
          value={pick.text}
          onChangeText={combine}
          error={error}
        />
      )}
    </Stack>
  );
}
