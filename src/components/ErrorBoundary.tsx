import { Component, type ReactNode } from 'react';

import CrashView from './CrashView';

interface ErrorBoundaryProps {
  children: ReactNode;
  onCrash?: () => void;
}

/** Replaces a tree that threw while rendering with the crash view, whose action mounts the tree again. */
export default class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    this.props.onCrash?.();
  }

  override render() {
    if (this.state.hasCrashed) return <CrashView onRestart={() => this.setState({ hasCrashed: false })} />;
    return this.props.children;
  }
}
