import type { ReactNode } from 'react';

export interface DialogProps {
  label: string;
  /** A higher one is drawn over a lower. */
  order: number;
  /** Only the top dialog can be reached, and only it is asked to close. */
  isTop: boolean;
  onClose: () => void;
  children: ReactNode;
}

export interface CoverableProps {
  /** Puts the content out of reach of fingers, the focus and screen readers. */
  covered: boolean;
  children: ReactNode;
}
