import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../buttons/PillButton';
import { PageFrame } from '../layout/PageFrame';
import { EmptyState } from './EmptyState';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <EmptyState level={1} emoji="🧩" title={t('crash.title')} body={t('crash.body')}>
        <PillButton label={t('crash.back')} onPress={resetErrorBoundary} />
      </EmptyState>
    </PageFrame>
  );
}

interface Props {
  /** Leaves the screen that crashed. Without it, the screen is drawn again. */
  onLeave?: () => void;
  children: ReactNode;
}

export function AppErrorBoundary({ onLeave, children }: Props): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onReset={onLeave}>
      {children}
    </ErrorBoundary>
  );
}
