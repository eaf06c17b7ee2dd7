import { Component, type ReactNode } from 'react';

import { StatusScreen } from './StatusScreen';
import type { Services } from '../../services/Services';

type Props = { logError: Services['logError']; children: ReactNode };
type State = { hasCrashed: boolean };

/** Retry mounts the navigators again, at Home. The store and its pending writes are kept. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.logError('A screen failed to render', error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <StatusScreen status="crashed" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
