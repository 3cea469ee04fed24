import { Component } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="construct"
          pastel="peach"
          title="Something went wrong"
          message="Your profile and messages are safe. Restart to carry on."
          action={{ label: 'Restart Somewho', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
