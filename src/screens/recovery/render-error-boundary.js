import { Component } from 'react';

import RenderErrorScreen from './render-error-screen';

/** Replaces children that throw with a recovery screen, and calls `onError(error, componentStack)`. */
export default class RenderErrorBoundary extends Component {
  state = { hasError: false, retryCount: 0 };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error, { componentStack }) {
    this.props.onError(error, componentStack);
  }

  retryRender = () => {
    this.setState(({ retryCount }) => ({ hasError: false, retryCount: retryCount + 1 }));
  };

  render() {
    const { hasError, retryCount } = this.state;
    if (!hasError) return this.props.children;
    return <RenderErrorScreen isRepeated={retryCount > 0} onRetry={this.retryRender} />;
  }
}
