import type { ReactElement, ReactNode } from 'react';
import { StaleNotice } from '@/components/kit/remote/RemoteView';
import type { Fact } from '@/components/ui/Facts';
import { TwoPane } from '@/components/ui/Layout';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import type { Remote } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/queryClient';
import { RecordDetails } from './RecordDetails';

interface RecordDetailScreenProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'back' | 'actions' | 'footer'
> {
  remote: Remote<unknown>;
  facts: readonly Fact[];
  /** Sections that stay with the facts. */
  side?: ReactNode;
  /** Sections for what belongs to the record. */
  children: ReactNode;
}

/** A record's facts, with its sections below them or, when wide, beside them. */
export function RecordDetailScreen({
  remote,
  facts,
  side,
  children,
  ...header
}: RecordDetailScreenProps): ReactElement {
  return (
    <Screen {...header} onRefresh={() => void queryClient.invalidateQueries()}>
      <StaleNotice remote={remote} />
      <TwoPane
        sideFirst
        side={
          <>
            <RecordDetails facts={facts} />
            {side}
          </>
        }
        main={children}
      />
    </Screen>
  );
}
