import { Component } from 'react';

/** Shows `renderFallback(retry)` in place of children that threw while rendering. React logs the error. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  retryRender = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? this.props.renderFallback(this.retryRender) : this.props.children;
  }
}
