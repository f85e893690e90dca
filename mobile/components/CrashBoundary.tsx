import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from './ui';

/** Reports an error that broke a screen, and lets the user draw the app afresh. */
export class CrashBoundary extends Component<{ onCrash(error: Error): void; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 bg-surface px-6">
        <ErrorState
          title="Something went wrong"
          message="Dancecard skipped a beat. Everything you saved is safe."
          onRetry={() => this.setState({ crashed: false })}
        />
      </View>
    );
  }
}
