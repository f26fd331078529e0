import { Component, type ReactNode } from 'react';

import { EmptyNotice } from './EmptyNotice';

/** Shows a way on, rather than a blank page, when a screen cannot be loaded or drawn. */
export class CrashGuard extends Component<{ onRestart: () => void; children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const action = { label: 'Restart', onPress: this.props.onRestart };
    return (
      <EmptyNotice
        icon="error-outline"
        title="The app could not go on"
        text="Check your connection, then restart it."
        action={action}
      />
    );
  }
}
