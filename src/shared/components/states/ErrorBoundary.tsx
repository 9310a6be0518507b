import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

interface BoundaryState {
  hasFailed: boolean;
}

/** Offers a way on when drawing throws, which would otherwise close the app. */
export class ErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.crashed.title')}
        cause={t('common.crashed.body')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
