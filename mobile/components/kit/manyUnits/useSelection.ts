import { useState } from 'react';
import { MOST_PICKED, type UnitSelection } from '@emw/core/business/manyUnits';
import { toast } from '@/components/ui/toast';

export interface Selection {
  /** Off while the list's rows open their units. */
  isOn: boolean;
  count: number;
  query: UnitSelection;
  has: (id: string) => boolean;
  toggle: (id: string) => void;
  start: (withAll: boolean) => void;
  stop: () => void;
}

interface Picks {
  /** The list that they were made in. Another list starts without any. */
  list: string;
  /** `ids` are then the exceptions. */
  withAll: boolean;
  ids: string[];
}

/** Some of the units that a list's query gives, or all but some, whether or not they are loaded. */
export function useSelection(listQuery: UnitSelection, total: number): Selection {
  const list = JSON.stringify(listQuery);
  const [made, setMade] = useState<Picks | null>(null);
  const picks = made && (made.list === list ? made : { list, withAll: false, ids: [] });
  const { withAll = false, ids = [] } = picks ?? {};

  function toggle(id: string): void {
    const next = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    if (next.length <= MOST_PICKED) return setMade({ list, withAll, ids: next });
    toast.info(
      `At most ${MOST_PICKED} can be picked one by one`,
      'Filter the list, then select all.',
    );
  }

  const marked = ids.length > 0 || !withAll ? { [withAll ? 'except' : 'id']: ids.join() } : {};
  return {
    isOn: picks !== null,
    count: withAll ? total - ids.length : ids.length,
    query: { ...listQuery, ...marked },
    has: (id) => ids.includes(id) !== withAll,
    toggle,
    start: (all) => setMade({ list, withAll: all, ids: [] }),
    stop: () => setMade(null),
  };
}
