import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Frame } from './Frame';

interface ErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Takes the place of children that fail to render. Nothing is reported anywhere. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.hasFailed) return children;

    return (
      <Frame footer={onBack && <Button variant="tinted" label="Go back" onPress={onBack} />}>
        <EmptyState
          icon="alert-triangle"
          message="Sorry, this screen could not be shown. What you have saved is still there."
          action={{ label: 'Try again', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Frame>
    );
  }
}
