import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

interface ErrorBoundaryProps {
  onError?(error: Error): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen
        isCentered
        footer={
          <Button
            label="Restart Basin"
            variant="ink"
            onPress={() => this.setState({ hasError: false })}
          />
        }
      >
        <StatusMessage
          illustration="error"
          title="Basin hit a snag"
          message="Your routines and history are safe. Restart to pick up where you left off."
        />
      </Screen>
    );
  }
}
