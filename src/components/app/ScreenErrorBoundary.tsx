import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {ScreenFailure} from './ScreenFailure';

interface BoundaryState {
  hasError: boolean;
}

/** Confines a render error to its screen, so that the rest of the stack stays usable. */
export class ScreenErrorBoundary extends Component<
  PropsWithChildren,
  BoundaryState
> {
  state: BoundaryState = {hasError: false};

  static getDerivedStateFromError(): BoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ScreenFailure onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
