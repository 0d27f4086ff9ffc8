import type { ReactElement, ReactNode } from 'react';
import { StaleNotice } from '@/components/kit/remote/RemoteView';
import { RemoveButton } from '@/components/kit/removing/RemoveButton';
import { RemovedNotice } from '@/components/kit/removing/RemovedNotice';
import { Banner } from '@/components/ui/Banner';
import type { Fact } from '@/components/ui/Facts';
import { TwoPane } from '@/components/ui/Layout';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { WifiOffIcon } from '@/constants/icons';
import type { Remote } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/queryClient';
import { RecordDetails } from './RecordDetails';

interface RecordDetailScreenProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'back' | 'actions' | 'footer'
> {
  /** Left out for a record that is read from a download. */
  remote?: Remote<unknown>;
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
      {remote ? (
        <StaleNotice remote={remote} />
      ) : (
        <Banner
          tone="neutral"
          icon={WifiOffIcon}
          message="This is the downloaded copy. The full history needs a connection."
        />
      )}
      <RemovedNotice />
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
      {remote && <RemoveButton name={header.title} />}
    </Screen>
  );
}
