import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

const Outlet = createContext<HTMLElement | null>(null);

/** Draws its children in `PortalRoot`, after that one's own. */
export function Portal({ children }: { children: ReactNode }): ReactNode {
  const outlet = use(Outlet);
  return outlet && createPortal(children, outlet);
}

export function PortalRoot({ children }: { children: ReactNode }): ReactElement {
  const [outlet, setOutlet] = useState<HTMLElement | null>(null);
  return (
    <Outlet value={outlet}>
      {children}
      <div ref={setOutlet} />
    </Outlet>
  );
}
