import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  addScannedText,
  EMPTY_SCAN_SESSION,
} from '../../../src/exchange/qr/scanSession';
import type {QrClaim} from '../../../src/exchange/types';
import {selectIsForeground} from '../../../src/redux/deviceSlice';
import {AppText} from '../../common/AppText';
import {Banner} from '../../common/Banner';
import {useServices} from '../../providers/ServicesContext';
import {useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/theme';
import {ScanProgress} from './ScanProgress';

/** Collects a claim's QR codes from the camera, and calls `onComplete` once. */
export function ClaimScanner({
  onComplete,
}: {
  onComplete: (claim: QrClaim) => void;
}) {
  const {t} = useTranslation();
  const {QrScanner} = useServices();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [{parts, failure, claim}, setSession] = useState(EMPTY_SCAN_SESSION);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    if (claim) {
      handleComplete(claim);
    }
  }, [claim]);

  return (
    <>
      <View style={styles.viewfinder}>
        {!hasCameraFailed && (
          <QrScanner
            isActive={isFocused && isForeground}
            onScan={text =>
              setSession(session => addScannedText(session, text))
            }
            onError={() => setHasCameraFailed(true)}
          />
        )}
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={layout.scrollContent}>
        {hasCameraFailed && (
          <Banner
            tone="danger"
            message={t('share.scan.cameraFailed')}
            actions={[
              {
                label: t('common.retry'),
                onPress: () => setHasCameraFailed(false),
              },
            ]}
          />
        )}
        {failure && !hasCameraFailed && (
          <Banner tone="danger" message={t(`share.scan.failure.${failure}`)} />
        )}
        {parts.length > 0 ? (
          <ScanProgress
            parts={parts}
            onRestart={() => setSession(EMPTY_SCAN_SESSION)}
          />
        ) : (
          <AppText>{t('share.scan.instructions')}</AppText>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, overflow: 'hidden', backgroundColor: colors.text},
  panel: {flexGrow: 0, maxHeight: '55%', backgroundColor: colors.surface},
});
