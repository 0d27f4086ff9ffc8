import type { ReactElement } from 'react';
import { OFFICE_ROLES } from '@emw/core/records/define';
import { RoleStack } from '@/components/kit/navigation/RoleStack';

export default function OfficeLayout(): ReactElement {
  return <RoleStack roles={OFFICE_ROLES} />;
}
