import {useTranslation} from 'react-i18next';
import {Banner} from '../../common/Banner';
import {useServices} from '../../providers/ServicesContext';
import type {RouteOrigin} from './useRouteOrigin';

/** Says why there is no position to start a route from. */
export function OriginBanner({problem, requestPermission}: RouteOrigin) {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  if (!problem) {
    return <Banner tone="neutral" message={t('download.origin.searching')} />;
  }
  const permissionActions = [
    {label: t('download.origin.allow'), onPress: requestPermission},
    {label: t('common.openSettings'), onPress: openSystemSettings},
  ];
  return (
    <Banner
      tone="warning"
      message={t(`download.origin.${problem}`)}
      actions={problem === 'unavailable' ? [] : permissionActions}
    />
  );
}
