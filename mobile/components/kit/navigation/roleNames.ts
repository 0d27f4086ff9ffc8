import type { Role } from '@emw/core/records/define';

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  office: 'Office',
  technician: 'Technician',
};
