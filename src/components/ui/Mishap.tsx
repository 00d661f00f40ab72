import House from 'lucide-react-native/icons/house';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { target } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { pageContent } from './Screen';

interface MishapProps {
  message: string;
  action: string;
  onAction(): void;
}

/** A whole screen for when the app itself has stumbled. */
export function Mishap({ message, action, onAction }: MishapProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={pageContent}>
      <EmptyState picture="mascot-puzzled" title="Something went wrong" message={message}>
        <Button
          label={action}
          icon={House}
          onPress={onAction}
          style={{ minHeight: target.roomy }}
        />
      </EmptyState>
    </ScrollView>
  );
}

interface BoundaryProps {
  children: ReactNode;
  onError(error: unknown): void;
}

export class MishapBoundary extends Component<BoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Mishap
        message="Your words and pictures are safe."
        action="Home"
        onAction={() => this.setState({ failed: false })}
      />
    );
  }
}
