import type { RecordType, Values } from '@emw/core/records/registry';
import type { CopyRecord } from '@emw/core/sync/wire';
import { partition } from 'es-toolkit';
import { loadChildren } from '../records/children';
import type { DescribedConflict } from '../records/conflicts';
import type { Row } from '../records/tables';
import { loadEntries, selectEntries } from '../records/visitWork';
import { ownerIdsOf, readOnly, sectionOf, type StampedKind } from './sections';

/** The visit or site itself, or with `field` the record that it points to. */
export const headOf = (owner: RecordType, type = owner, field = 'id'): StampedKind => ({
  name: type,
  async list({ rows }, wanted) {
    const owners = await rows.loadIds(owner, ownerIdsOf(wanted));
    const idIn = (row: Values): string => String(row[field]);
    await rows.loadIds(type, owners.map(idIn));
    return owners.map((row) => sectionOf(row.id, type, rows.get(type, idIn(row))!));
  },
});

/** The records whose `field` holds the id of the visit or site. */
export const childrenOf = (type: RecordType, field: string): StampedKind => ({
  name: type,
  async list({ rows }, wanted) {
    const { db, workspaceId } = rows;
    const [whole, some] = partition(wanted, ({ keys }) => keys === null);
    const ownerIds = ownerIdsOf(whole);
    const ids = some.flatMap(({ keys }) => keys ?? []);
    const [allOf, named] = await Promise.all([
      type === 'entry'
        ? loadEntries(db, workspaceId, ownerIds)
        : loadChildren(db, workspaceId, type, field as never, ownerIds),
      type === 'entry' ? selectEntries(db, workspaceId, 'id', ids) : rows.loadIds(type, ids),
    ]);
    const patched = new Set(ownerIdsOf(some));
    const ownerOf = (row: Values): string => String(row[field]);
    return [
      ...ownerIds.flatMap((ownerId) => allOf(ownerId).map((row) => sectionOf(ownerId, type, row))),
      ...named.flatMap((row) =>
        patched.has(ownerOf(row)) ? sectionOf(ownerOf(row), type, row) : [],
      ),
    ];
  },
});

export const copiedTemplate = (row: Row<'templateVersion'>, current: boolean): CopyRecord => {
  const { id, templateId, name, version, items } = row;
  const values = { templateId, name, version, items, published: true };
  return readOnly('templateVersion', id, current ? { ...values, current } : values);
};

export const copiedConflict = ({ id, ...values }: DescribedConflict): CopyRecord =>
  readOnly('conflict', id, values);
