import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

function ErrorFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}>
      <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      {navigation.canGoBack() && (
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
    </EmptyState>
  );
}

/** A navigator's `screenLayout`: confines a render error to its screen. */
export function renderScreenErrorBoundary({
  children,
}: {
  children: ReactElement;
}) {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>
  );
}
