import {useTranslation} from 'react-i18next';
import {updateSettings} from '../../src/redux/settingsSlice';
import type {Settings} from '../../src/settings/settings';
import {useAppDispatch} from '../providers/storeHooks';
import {showToast} from './toast';

/** Returns a function that stores settings and reports a failed write in a toast. */
export function useSaveSettings() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (changes: Partial<Settings>) =>
    dispatch(updateSettings(changes)).catch(() =>
      showToast('error', t('common.saveFailed')),
    );
}
