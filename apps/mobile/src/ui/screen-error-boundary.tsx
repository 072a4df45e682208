import { useQueryClient } from '@tanstack/react-query';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { usePlatform } from '../platform/platform';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

type BoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void; onRetry: () => void }>;

// React has no hook for catching render errors.
class Boundary extends Component<BoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const retryRender = (): void => {
      this.props.onRetry();
      this.setState({ hasFailed: false });
    };
    return (
      <Screen title="Error">
        <EmptyState title="Air ball" message="This screen ran into a problem. Nothing that you saved is lost.">
          <Button label="Retry" onPress={retryRender} />
        </EmptyState>
      </Screen>
    );
  }
}

function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { errorReporter, hideSplashScreen } = usePlatform();
  const queryClient = useQueryClient();

  function handleError(error: unknown): void {
    errorReporter.reportError(error);
    // The failed layout may be the one that would have hidden it.
    hideSplashScreen();
  }

  // Cached data may be the cause, so a retry fetches it again.
  return (
    <Boundary onError={handleError} onRetry={() => queryClient.removeQueries({ type: 'inactive' })}>
      {children}
    </Boundary>
  );
}

/** The `screenLayout` of every navigator. */
export function renderWithErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
