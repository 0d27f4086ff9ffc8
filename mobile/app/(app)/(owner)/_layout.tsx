import type { ReactElement } from 'react';
import { RoleStack } from '@/components/kit/navigation/RoleStack';

export default function OwnerLayout(): ReactElement {
  return <RoleStack roles={['owner']} />;
}
