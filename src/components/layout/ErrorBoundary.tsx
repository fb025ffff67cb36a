import { Component, type ComponentType, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `onRetry` mounts the children afresh. */
  Fallback: ComponentType<{ onRetry: () => void }>;
  children: ReactNode;
}

/** Replaces a subtree that threw while rendering. It reads and writes no stored data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasFailed) return children;
    return <Fallback onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
