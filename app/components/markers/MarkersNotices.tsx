import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectUnreadableRecordCount} from '../../../src/redux/storageSlice';
import type {RootState} from '../../../src/redux/store';
import {selectSyncConflicts} from '../../../src/redux/syncSlice';
import {Banner} from '../../common/Banner';
import {useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {SyncConflictBanner} from '../sync/SyncConflictBanner';

export function selectHasNotices(state: RootState): boolean {
  return (
    selectUnreadableRecordCount(state) > 0 ||
    selectSyncConflicts(state).length > 0
  );
}

/** Reports unreadable records and sync conflicts. */
export function MarkersNotices() {
  const {t} = useTranslation();
  const unreadableCount = useAppSelector(selectUnreadableRecordCount);
  return (
    <View style={layout.stack}>
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={t('markers.unreadableRecords', {count: unreadableCount})}
        />
      )}
      <SyncConflictBanner />
    </View>
  );
}
