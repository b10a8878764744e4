import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import {
  selectCurrentPacks,
  selectOfflineStatus,
} from '../../../src/redux/packsSlice';
import {summarizePacks} from '../../../src/tiles/packSummary';
import {Tag} from '../../common/Tag';
import {useAppSelector} from '../../providers/storeHooks';

const STATUS_TAGS = {
  checking: {tone: 'neutral', icon: 'time-outline'},
  none: {tone: 'neutral', icon: 'cloud-offline-outline'},
  partial: {tone: 'warning', icon: 'contrast-outline'},
  ready: {tone: 'success', icon: 'checkmark-circle'},
} as const;

export function OfflineStatusTag({claimId}: {claimId: string}) {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(state => selectOfflineStatus(state, claimId));
  const {phase, percent} = summarizePacks(
    useAppSelector(state => selectCurrentPacks(state, claimId)),
  );

  if (phase === 'downloading') {
    return (
      <Tag
        tone="primary"
        icon="cloud-download-outline"
        label={t(`download.status.${isOnline ? 'downloading' : 'paused'}`, {
          percent,
        })}
      />
    );
  }
  if (phase === 'failed') {
    return (
      <Tag
        tone="danger"
        icon="alert-circle"
        label={t(
          `download.status.${status === 'partial' ? 'retryPartial' : 'retry'}`,
        )}
      />
    );
  }
  return (
    <Tag {...STATUS_TAGS[status]} label={t(`download.status.${status}`)} />
  );
}
