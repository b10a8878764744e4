import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {encodeQrParts} from '../../../src/exchange/qr/encodeQrParts';
import type {QrClaim} from '../../../src/exchange/types';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {IconButton} from '../../common/IconButton';
import {Row} from '../../common/Row';
import {useLayoutSize} from '../../common/useLayoutSize';
import {spacing} from '../../styles/theme';

/** Gives the standard's four modules to the smallest code, which is 45 wide. */
const QUIET_ZONE_FRACTION = 4 / 45;

/** Shows a claim's QR codes one at a time. The first follows the last. */
export function QrPager({claim}: {claim: QrClaim}) {
  const {t} = useTranslation();
  const {size, onLayout} = useLayoutSize();
  const parts = useMemo(() => encodeQrParts(claim), [claim]);
  const [unwrappedIndex, setUnwrappedIndex] = useState(0);
  const partIndex = (unwrappedIndex + parts.length) % parts.length;

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('share.qrCode')}
        onLayout={onLayout}
        style={styles.code}>
        {size && (
          <QRCode
            value={parts[partIndex]}
            size={size.width}
            quietZone={size.width * QUIET_ZONE_FRACTION}
          />
        )}
      </View>
      {parts.length > 1 && (
        <Row style={styles.controls}>
          <IconButton
            isFloating
            icon="arrow-back"
            color="primary"
            label={t('share.previousCode')}
            onPress={() => setUnwrappedIndex(partIndex - 1)}
          />
          <AppText variant="heading" aria-live="polite">
            {t('share.codeNumber', {
              number: partIndex + 1,
              total: parts.length,
            })}
          </AppText>
          <IconButton
            isFloating
            icon="arrow-forward"
            color="primary"
            label={t('share.nextCode')}
            onPress={() => setUnwrappedIndex(partIndex + 1)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: 0,
    padding: 0,
    overflow: 'hidden',
  },
  code: {aspectRatio: 1},
  controls: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
});
