import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import type { Role } from '@emw/core/records/define';
import { useRole } from '@/stores/session';
import { ScreenStack } from './ScreenStack';

/** A group of screens for some roles. Anyone else is sent to their day. */
export function RoleStack({ roles }: { roles: readonly Role[] }): ReactElement {
  return roles.includes(useRole()) ? <ScreenStack /> : <Redirect href="/day" />;
}
