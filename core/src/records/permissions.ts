import { ROLES, type Role } from './define';
import { definitionOf, type RecordType } from './registry';

export const canRead = (role: Role, type: RecordType): boolean =>
  (definitionOf(type).readers ?? ROLES).includes(role);

const isWriter = (role: Role, type: RecordType): boolean =>
  (definitionOf(type).writers ?? ROLES).includes(role);

export function canCreate(role: Role, type: RecordType): boolean {
  if (type === 'workspace' || !isWriter(role, type)) return false;
  return role !== 'technician' || definitionOf(type).technician?.create === true;
}

export function canEdit(role: Role, type: RecordType, field: string, isCreator = false): boolean {
  if (!isWriter(role, type)) return false;
  if (role !== 'technician') return true;
  const { edit = [], editOwn = [] } = definitionOf(type).technician ?? {};
  return edit === 'all' || edit.includes(field) || (isCreator && editOwn.includes(field));
}

export function isFixed(type: RecordType, field: string): boolean {
  const { fixed = [] } = definitionOf(type);
  return fixed === 'all' || fixed.includes(field);
}
