import { useDeferredValue } from 'react';

/** False only in a component's first drawing, so that what lies below the screen need not hold it up. */
export const useIsPastFirstDraw = (): boolean => useDeferredValue(true, false);
