import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {measureClaim} from '../../../src/claims/claim';
import {buildImportPreview} from '../../../src/exchange/qr/importPreview';
import {selectClaims} from '../../../src/redux/claimsSlice';
import {createClaim} from '../../../src/redux/claimThunks';
import {AppText} from '../../common/AppText';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {ClaimStatistics} from '../../common/ClaimStatistics';
import {MapCard} from '../../common/map/MapCard';
import {Screen} from '../../common/Screen';
import {showToast} from '../../common/toast';
import {useAsyncAction} from '../../common/useAsyncAction';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {ImportWarnings} from './ImportWarnings';

export function ImportPreviewScreen({
  route,
  navigation,
}: StackScreenProps<'ImportPreview'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const savedClaims = useAppSelector(selectClaims);
  // Computed once, or the imported claim would become its own duplicate.
  const [{claim, warnings, duplicate}] = useState(() =>
    buildImportPreview(route.params.claim, savedClaims),
  );

  const claimImport = useAsyncAction(async () => {
    await dispatch(createClaim(claim));
    navigation.popTo('Tabs', {screen: 'Markers'});
    showToast('success', t('share.import.done'));
  });

  function openSavedClaim(claimId: string) {
    navigation.replace('ClaimDetail', {claimId});
  }

  return (
    <Screen title={t('share.import.title')}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        {duplicate && (
          <Banner
            tone={duplicate.match === 'points' ? 'neutral' : 'warning'}
            message={t(`share.import.duplicate.${duplicate.match}`, {
              name: duplicate.claim.name,
            })}
            actions={[
              {
                label: t('share.import.openSaved'),
                onPress: () => openSavedClaim(duplicate.claim.id),
              },
            ]}
          />
        )}
        <MapCard kind={claim.kind} points={claim.points}>
          <AppText variant="title">{claim.name}</AppText>
          <ClaimStatistics
            kind={claim.kind}
            {...measureClaim(claim.kind, claim.points)}
          />
        </MapCard>
        <ImportWarnings warnings={warnings} />
        {claimImport.hasFailed && (
          <Banner tone="danger" message={t('common.saveFailed')} />
        )}
        <Button
          icon="download-outline"
          label={t(
            duplicate || warnings.length > 0
              ? 'share.import.confirmAnyway'
              : 'share.import.confirm',
          )}
          isBusy={claimImport.isRunning}
          onPress={claimImport.run}
        />
        <AppText variant="detail" color="secondaryText">
          {t('share.qrContents')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
