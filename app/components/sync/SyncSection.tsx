import {useTranslation} from 'react-i18next';
import {selectSettings} from '../../../src/redux/settingsSlice';
import type {AppThunk} from '../../../src/redux/store';
import {selectSyncDirectory} from '../../../src/redux/syncSlice';
import {
  chooseSyncDirectory,
  setSyncEnabled,
} from '../../../src/redux/syncThunks';
import {Banner} from '../../common/Banner';
import {ListRow} from '../../common/ListRow';
import {Section} from '../../common/Section';
import {SwitchRow} from '../../common/SwitchRow';
import {useAsyncAction} from '../../common/useAsyncAction';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {SkippedFiles} from './SkippedFiles';
import {SyncStatus} from './SyncStatus';

export function SyncSection() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {syncEnabled} = useAppSelector(selectSettings);
  const directory = useAppSelector(selectSyncDirectory);
  const settingChange = useAsyncAction((thunk: AppThunk) => dispatch(thunk));
  const isOn = syncEnabled && directory !== undefined;

  return (
    <Section title={t('sync.title')}>
      <SwitchRow
        icon="cloud-outline"
        title={t('sync.switch')}
        detail={isOn ? undefined : t('sync.introduction')}
        isOn={isOn}
        onChange={isEnabled => settingChange.run(setSyncEnabled(isEnabled))}
      />
      {settingChange.hasFailed && (
        <Banner tone="danger" message={t('common.actionFailed')} />
      )}
      {isOn && (
        <>
          <ListRow
            icon="folder-outline"
            title={t('sync.directory')}
            detail={directory.displayName}
            onPress={() => settingChange.run(chooseSyncDirectory())}
          />
          <SyncStatus />
          <SkippedFiles />
        </>
      )}
    </Section>
  );
}
