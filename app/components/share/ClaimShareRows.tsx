import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Claim} from '../../../src/claims/claim';
import {buildExportFile} from '../../../src/exchange/exportClaim';
import type {ExportFormat} from '../../../src/exchange/exportClaim';
import {ListRow} from '../../common/ListRow';
import {showToast} from '../../common/toast';
import {useAsyncAction} from '../../common/useAsyncAction';
import {useServices} from '../../providers/ServicesContext';

export function ClaimShareRows({claim}: {claim: Claim}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shareFile} = useServices();
  const fileExport = useAsyncAction((format: ExportFormat) =>
    shareFile(buildExportFile(claim, format)).catch(() =>
      showToast('error', t('share.exportFailed')),
    ),
  );

  return (
    <>
      <ListRow
        icon="qr-code-outline"
        title={t('share.shareQr')}
        onPress={() => navigation.navigate('ShareQr', {claimId: claim.id})}
      />
      <ListRow
        icon="earth-outline"
        title={t('share.exportKml')}
        onPress={() => fileExport.run('kml')}
      />
      <ListRow
        icon="navigate-outline"
        title={t('share.exportGpx')}
        onPress={() => fileExport.run('gpx')}
      />
    </>
  );
}
