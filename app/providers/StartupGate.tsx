import {useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {startApp} from '../../src/redux/startApp';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {layout} from '../styles/layout';
import {colors} from '../styles/theme';
import {useAppDispatch} from './storeHooks';

/** Renders `children` once the stored state has loaded. */
export function StartupGate({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status === 'loading') {
      dispatch(startApp()).then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      );
    }
  }, [dispatch, status]);

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={layout.fill}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.startupFailedTitle')}
        message={t('common.startupFailedMessage')}>
        <Button
          label={t('common.retry')}
          onPress={() => setStatus('loading')}
        />
      </EmptyState>
    );
  }
  return children;
}
