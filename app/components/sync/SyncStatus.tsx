import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import {selectSettings} from '../../../src/redux/settingsSlice';
import {
  selectIsSyncRunning,
  selectPendingClaims,
  selectSyncFailure,
  syncRequested,
} from '../../../src/redux/syncSlice';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {ListRow} from '../../common/ListRow';
import {useFormatters} from '../../common/useFormatters';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {formatNameList} from './formatNameList';

export function SyncStatus() {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const dispatch = useAppDispatch();
  const {lastSyncAt} = useAppSelector(selectSettings);
  const isOnline = useAppSelector(selectIsOnline);
  const isRunning = useAppSelector(selectIsSyncRunning);
  const failure = useAppSelector(selectSyncFailure);
  const pendingClaims = useAppSelector(selectPendingClaims);

  return (
    <>
      <ListRow
        icon="time-outline"
        title={t('sync.lastSync')}
        detail={lastSyncAt ? formatDateTime(lastSyncAt) : t('sync.never')}
      />
      {pendingClaims.length > 0 ? (
        <ListRow
          icon="cloud-upload-outline"
          title={t('sync.pending', {count: pendingClaims.length})}
          detail={formatNameList(pendingClaims)}
        />
      ) : (
        <ListRow icon="cloud-done-outline" title={t('sync.nothingPending')} />
      )}
      {failure && (
        <Banner tone="danger" message={t(`sync.failure.${failure}`)} />
      )}
      {isOnline ? (
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t(isRunning ? 'sync.running' : 'sync.syncNow')}
          isBusy={isRunning}
          onPress={() => dispatch(syncRequested())}
        />
      ) : (
        <Banner tone="neutral" message={t('sync.offline')} />
      )}
    </>
  );
}
