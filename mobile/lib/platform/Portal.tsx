import { FiberProvider, useContextBridge } from 'its-fine';
import {
  Component,
  Fragment,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { create } from 'zustand';

interface Failure {
  content: ReactNode;
  error: unknown;
}

interface GuardProps {
  content: ReactNode;
  onFailure(failure: Failure): void;
}

interface GuardState {
  content: ReactNode;
  failed: boolean;
}

/** Draws nothing for content that throws, and tries again with the next. */
class Guard extends Component<GuardProps, GuardState> {
  state: GuardState = { content: this.props.content, failed: false };

  static getDerivedStateFromProps({ content }: GuardProps, state: GuardState): GuardState {
    return content === state.content ? state : { content, failed: false };
  }

  static getDerivedStateFromError(): Partial<GuardState> {
    return { failed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onFailure({ content: this.props.content, error });
  }

  render(): ReactNode {
    return this.state.failed ? null : this.props.content;
  }
}

const useSent = create<ReadonlyMap<string, ReactNode>>(() => new Map());

function change(edit: (sent: Map<string, ReactNode>) => void): void {
  const sent = new Map(useSent.getState());
  edit(sent);
  useSent.setState(sent, true);
}

/**
 * Draws its children in `PortalRoot`, after that one's own, with the contexts that they have here.
 * React Native has no portals, so they get there one commit later, though before the next frame.
 */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const Contexts = useContextBridge();
  const [failure, setFailure] = useState<Failure>();
  const guarded = (
    // eslint-disable-next-line react-hooks/static-components -- the hook always returns the same one
    <Contexts>
      <Guard content={children} onFailure={setFailure} />
    </Contexts>
  );
  // After every render, since a change of context alone must be carried over too.
  useLayoutEffect(() => change((sent) => sent.set(id, guarded)));
  useLayoutEffect(() => () => change((sent) => sent.delete(id)), [id]);
  // For that one commit, content that is on its way out may read a record that has just gone. Only
  // the failure of content that is still wanted counts, and it reaches this screen's boundary.
  if (failure && failure.content === children) throw failure.error;
  return null;
}

function Outlet(): ReactNode {
  return [...useSent()].map(([id, content]) => <Fragment key={id}>{content}</Fragment>);
}

export function PortalRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <FiberProvider>
      {children}
      <Outlet />
    </FiberProvider>
  );
}
