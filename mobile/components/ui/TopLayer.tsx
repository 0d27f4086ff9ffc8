import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

/** What must show above everything else, such as a question. */
export const TopLayerContent = createContext<ReactNode>(null);

const useOpenModals = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws that content if no later `TopLayer` is mounted. One sits at the root and one in each modal,
 * because iOS presents a second modal only from inside the first.
 */
export function TopLayer(): ReactNode {
  const id = useId();
  const content = use(TopLayerContent);
  const isTop = useOpenModals(({ ids }) => ids.at(-1) === id);
  const isHost = content !== null;
  useEffect(() => {
    if (!isHost) return undefined;
    useOpenModals.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenModals.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id, isHost]);
  // The content's own modal must not host the content again.
  return isTop && <TopLayerContent value={null}>{content}</TopLayerContent>;
}
