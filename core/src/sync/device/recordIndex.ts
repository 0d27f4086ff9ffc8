import type { Values } from '../../records/registry';
import { byPlace } from '../wire';
import type { ShownRecord } from './types';

interface Group {
  ids: Set<string>;
  sorted?: readonly ShownRecord[];
}

const NONE: readonly ShownRecord[] = [];
const valueOf = (record: ShownRecord, field: string): unknown =>
  (record.values as unknown as Values)[field];

// Smallest part first: most changes show there, and a report's values are large.
const PARTS = ['localOnly', 'states', 'bases', 'values'] as const;
const looksSame = (left: ShownRecord, right: ShownRecord): boolean =>
  PARTS.every((part) => JSON.stringify(left[part]) === JSON.stringify(right[part]));

/** The shown records of one type. A change costs the same however many there are. */
export class RecordIndex {
  private readonly records = new Map<string, { record: ShownRecord; position: string }>();
  private readonly groupsByField = new Map<string, Map<unknown, Group>>();
  private everything?: readonly ShownRecord[];

  get(id: string): ShownRecord | undefined {
    return this.records.get(id)?.record;
  }

  /** `record` undefined removes it. An equal record keeps its identity. */
  set(id: string, record: ShownRecord | undefined, position: string): void {
    const before = this.records.get(id);
    const isEqual = before && record && looksSame(before.record, record);
    if (isEqual && before.position === position) return;
    if (record) this.records.set(id, { record: isEqual ? before.record : record, position });
    else if (!this.records.delete(id)) return;

    this.everything = undefined;
    for (const [field, groups] of this.groupsByField) {
      const group = before?.position === position && groups.get(valueOf(before.record, field));
      if (group && record && group === groups.get(valueOf(record, field))) {
        // A keystroke moves nothing, and sorting a large visit's answers again would show.
        group.sorted &&= group.sorted.map((each) => (each === before.record ? record : each));
        continue;
      }
      if (before) this.touchGroup(groups, valueOf(before.record, field)).delete(id);
      if (record) this.touchGroup(groups, valueOf(record, field)).add(id);
    }
  }

  all(): readonly ShownRecord[] {
    return (this.everything ??= this.inOrder(this.records.keys()));
  }

  where(field: string, value: string): readonly ShownRecord[] {
    const group = this.groupsOf(field).get(value);
    return group ? (group.sorted ??= this.inOrder(group.ids)) : NONE;
  }

  private groupsOf(field: string): Map<unknown, Group> {
    let groups = this.groupsByField.get(field);
    if (!groups) {
      this.groupsByField.set(field, (groups = new Map()));
      for (const [id, { record }] of this.records) {
        this.touchGroup(groups, valueOf(record, field)).add(id);
      }
    }
    return groups;
  }

  private touchGroup(groups: Map<unknown, Group>, value: unknown): Set<string> {
    const ids = groups.get(value)?.ids ?? new Set<string>();
    groups.set(value, { ids });
    return ids;
  }

  private inOrder(ids: Iterable<string>): readonly ShownRecord[] {
    return [...ids]
      .flatMap((id) => this.records.get(id) ?? [])
      .sort((left, right) => byPlace(left.position, right.position))
      .map(({ record }) => record);
  }
}
