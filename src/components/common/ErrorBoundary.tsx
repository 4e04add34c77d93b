import { Component, type ReactNode } from 'react';

import { LoadFailure } from './QueryView';

/** Confines a rendering error to `children`, so that the rest of the app stays usable. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <LoadFailure onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
