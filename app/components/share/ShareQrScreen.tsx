import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {selectClaim} from '../../../src/redux/claimsSlice';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {EmptyState} from '../../common/EmptyState';
import {Screen} from '../../common/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {QrPager} from './QrPager';

export function ShareQrScreen({
  route,
  navigation,
}: StackScreenProps<'ShareQr'>) {
  const {t} = useTranslation();
  const claim = useAppSelector(state =>
    selectClaim(state, route.params.claimId),
  );

  return (
    <Screen
      title={t('share.shareQr')}
      headerActions={
        <Button
          variant="text"
          icon="scan-outline"
          label={t('share.scan.action')}
          onPress={() => navigation.navigate('ScanQr')}
        />
      }>
      {claim ? (
        <ScrollView tabIndex={0} contentContainerStyle={layout.scrollContent}>
          <QrPager claim={claim} />
          <View style={layout.stack}>
            <AppText variant="title">{claim.name}</AppText>
            <AppText variant="detail">{t('share.instructions')}</AppText>
            <AppText variant="detail" color="secondaryText">
              {t('share.qrContents')}
            </AppText>
          </View>
        </ScrollView>
      ) : (
        <EmptyState icon="trash-outline" title={t('claim.deleted')} />
      )}
    </Screen>
  );
}
