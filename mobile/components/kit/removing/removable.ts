import { createContext, useContext } from 'react';
import { definitionOf, type RecordType } from '@emw/core/records/registry';
import type { RemovableType, RemovedRecord } from '@emw/core/records/removal';
import type { Revs } from '@emw/core/sync/wire';
import { getJson, patchJson } from '@/lib/api/json';
import { pathOf } from '@/lib/api/records';

export type RemovableKind = RemovableType | 'template';

export interface Removable {
  type: RemovableKind;
  id: string;
  name: string;
}

export const nounOf = (type: RecordType | 'template'): string =>
  type === 'template' ? type : definitionOf(type).label.toLowerCase();

export function addressOf(type: RemovableKind, id?: string): string {
  if (type !== 'template') return pathOf(type, id);
  return id ? `/templates/${id}` : '/templates';
}

/** It is asked for in so many words and can be undone, so whoever comes last decides. */
export async function setRemoved({ type, id }: Removable, removed: boolean): Promise<void> {
  const { revs } = await getJson<{ revs?: Revs }>(addressOf(type, id));
  await patchJson(addressOf(type, id), { values: { removed }, baseRevs: revs });
}

export interface PageRecord {
  type: RecordType | 'template';
  id: string;
  removedWith?: RemovedRecord | Removable;
}

/** The record that a screen is about, for the parts of it that change once that is removed. */
export const PageRecordContext = createContext<PageRecord | null>(null);

export const useIsPageRemoved = (): boolean => !!useContext(PageRecordContext)?.removedWith;
