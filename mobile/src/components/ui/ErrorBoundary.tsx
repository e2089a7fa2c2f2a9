import { Component, type ReactNode } from 'react';
import { goBack } from '../../navigation/routes/navigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Contains a render failure, so that the rest of the app and a running workout stay usable. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon="error-outline"
        title="Something went wrong"
        message="Everything you logged is saved on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />
        <Button label="Go back" variant="plain" onPress={goBack} />
      </EmptyState>
    );
  }
}
