import { Component, type ComponentType, type PropsWithChildren } from 'react';

interface Props extends PropsWithChildren {
  fallback: ComponentType<{ onRetry: () => void }>;
  onError: (error: unknown) => void;
}

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
