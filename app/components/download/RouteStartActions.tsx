import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../../src/geo/types';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import {Button} from '../../common/Button';
import {useAppSelector} from '../../providers/storeHooks';
import type {RouteDownload} from './useRouteDownload';

interface Props {
  download: RouteDownload;
  origin: LatLng | null;
  hasClaimPack: boolean;
  isReady: boolean;
}

/** The buttons that lead up to a download. */
export function RouteStartActions({
  download,
  origin,
  hasClaimPack,
  isReady,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const canRoute = origin !== null && download.step !== 'tooLong';

  if (download.step === 'routing') {
    return (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={download.cancelRouting}
      />
    );
  }
  if (download.step === 'consent' && origin) {
    return (
      <>
        <Button
          label={t('download.consent.allow')}
          onPress={() => download.downloadRoute(origin, true)}
        />
        <Button
          variant="secondary"
          label={t('download.consent.decline')}
          onPress={() => download.downloadRoute(origin, false)}
        />
      </>
    );
  }
  return (
    <>
      <Button
        variant={isReady ? 'secondary' : 'primary'}
        label={t(isReady ? 'download.route.again' : 'download.start')}
        isDisabled={!isOnline || !canRoute}
        onPress={() => origin && download.startDownload(origin)}
      />
      {!canRoute && !hasClaimPack && (
        <Button
          variant="secondary"
          label={t('download.claim.only')}
          isDisabled={!isOnline}
          onPress={download.downloadClaimOnly}
        />
      )}
    </>
  );
}
