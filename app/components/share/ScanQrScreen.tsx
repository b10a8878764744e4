import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from '../../common/Button';
import {EmptyState} from '../../common/EmptyState';
import {Screen} from '../../common/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {ClaimScanner} from './ClaimScanner';
import {useCameraPermission} from './useCameraPermission';

export function ScanQrScreen({navigation}: StackScreenProps<'ScanQr'>) {
  const {t} = useTranslation();
  const permission = useCameraPermission();

  return (
    <Screen title={t('markers.scan')}>
      {permission.status === 'granted' && (
        <ClaimScanner
          onComplete={claim => navigation.replace('ImportPreview', {claim})}
        />
      )}
      {permission.status === 'denied' && (
        <ScrollView contentContainerStyle={layout.scrollContent}>
          <EmptyState
            icon="camera-outline"
            title={t('share.scan.deniedTitle')}
            message={t('share.scan.deniedMessage')}>
            <Button
              label={t('common.openSettings')}
              onPress={permission.openSettings}
            />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}
