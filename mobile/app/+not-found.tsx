import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchIcon } from '@/constants/icons';

export default function NotFound(): ReactElement {
  return (
    <Screen title="Page not found" back="/day" width="form">
      <EmptyState
        icon={SearchIcon}
        title="There is nothing at this address"
        message="The link may be mistyped or out of date."
        action={<Button label="Go to My day" href="/day" />}
      />
    </Screen>
  );
}
