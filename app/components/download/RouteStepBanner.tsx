import {useTranslation} from 'react-i18next';
import {Banner} from '../../common/Banner';
import {useServices} from '../../providers/ServicesContext';
import type {RouteDownload} from './useRouteDownload';

export function RouteStepBanner({step}: Pick<RouteDownload, 'step'>) {
  const {t} = useTranslation();
  const {router} = useServices();
  switch (step) {
    case 'idle':
      return null;
    case 'consent':
      return (
        <Banner
          tone="neutral"
          message={t('download.consent.message', {host: router?.host})}
        />
      );
    case 'routing':
      return <Banner tone="neutral" message={t('download.route.finding')} />;
    case 'tooLong':
      return <Banner tone="warning" message={t('download.route.tooLong')} />;
    case 'failed':
      return <Banner tone="danger" message={t('download.startFailed')} />;
  }
}
