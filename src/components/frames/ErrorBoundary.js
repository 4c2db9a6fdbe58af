import { Component } from 'react';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';

/**
 * Shows a way out in place of content that threw.
 * @extends {Component<{children: import('react').ReactNode, onBack?: () => void}, {failed: boolean}>}
 */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    const { children, onBack } = this.props;
    if (!this.state.failed) return children;
    return (
      <Screen>
        <EmptyState title="This screen ran into a problem" text="Your journal has not been harmed.">
          {onBack && <Button label="Go back" onPress={onBack} />}
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => this.setState({ failed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
