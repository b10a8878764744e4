import {useTranslation} from 'react-i18next';
import type {Viewport} from '../../../src/map/types';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import {selectUnfinishedAreaPacks} from '../../../src/redux/packsSlice';
import {summarizePacks} from '../../../src/tiles/packSummary';
import {useIsViewportStored} from '../../common/map/useIsViewportStored';
import {MapPill} from '../../common/MapPill';
import {useAppSelector} from '../../providers/storeHooks';

/** Keeps an area download and its failure in sight after its sheet has closed. */
function AreaDownloadPill() {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const {phase, percent} = summarizePacks(
    useAppSelector(selectUnfinishedAreaPacks),
  );
  if (phase === 'idle') {
    return null;
  }
  return phase === 'failed' ? (
    <MapPill
      tone="warning"
      icon="warning-outline"
      label={t('download.status.failed')}
    />
  ) : (
    <MapPill
      icon="cloud-download-outline"
      label={t(`download.status.${isOnline ? 'downloading' : 'paused'}`, {
        percent,
      })}
    />
  );
}

export function OfflineBadge({viewport}: {viewport: Viewport | null}) {
  const {t} = useTranslation();
  const isStored = useIsViewportStored(viewport);
  return (
    <>
      <MapPill
        tone={isStored ? 'success' : 'neutral'}
        icon={isStored ? 'checkmark-circle' : 'cloud-offline-outline'}
        label={t(`download.badge.${isStored ? 'stored' : 'notStored'}`)}
      />
      <AreaDownloadPill />
    </>
  );
}
