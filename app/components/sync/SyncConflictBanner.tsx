import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectSyncConflicts} from '../../../src/redux/syncSlice';
import {dismissConflict} from '../../../src/redux/syncThunks';
import {Banner} from '../../common/Banner';
import {showToast} from '../../common/toast';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';

/** Shows one conflict at a time, until the user dismisses it. */
export function SyncConflictBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const conflict = useAppSelector(selectSyncConflicts).at(0);
  if (!conflict) {
    return null;
  }

  const {keptClaims} = conflict;
  const outcome = keptClaims.length > 1 ? 'severalKept' : 'oneKept';
  const openActions = keptClaims.map((claim, index) => ({
    label: t(`sync.conflict.${outcome}.open`, {number: index + 1}),
    onPress: () => navigation.navigate('ClaimDetail', {claimId: claim.id}),
  }));
  const dismissAction = {
    label: t('sync.conflict.dismiss'),
    onPress: () =>
      dispatch(dismissConflict(conflict)).catch(() =>
        showToast('error', t('common.saveFailed')),
      ),
  };

  return (
    <Banner
      tone="warning"
      message={t(`sync.conflict.${outcome}.message`, {
        name: keptClaims[0].name,
      })}
      actions={[...openActions, dismissAction]}
    />
  );
}
