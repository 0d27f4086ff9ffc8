import type { ReactElement, ReactNode } from 'react';
import { ConfirmHost } from './confirm';
import { LayerHost } from './Layer';
import { ToastHost } from './toast';

/** The screens, with sheets and questions over them, and toasts over those. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <LayerHost>
        {children}
        <ConfirmHost />
      </LayerHost>
      <ToastHost />
    </>
  );
}
