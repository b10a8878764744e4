import {useTranslation} from 'react-i18next';
import type {QrPart} from '../../../src/exchange/qr/qrFormat';
import {findMissingPartNumber} from '../../../src/exchange/qr/scanSession';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {ProgressBar} from '../../common/ProgressBar';
import {Row} from '../../common/Row';
import {layout} from '../../styles/layout';

interface Props {
  /** Not empty. */
  parts: QrPart[];
  onRestart: () => void;
}

export function ScanProgress({parts, onRestart}: Props) {
  const {t} = useTranslation();
  const [{partCount}] = parts;
  const progress = t('share.scan.progress', {
    scanned: parts.length,
    total: partCount,
  });

  return (
    <>
      <Row canWrap>
        <AppText variant="title" aria-live="polite" style={layout.grow}>
          {progress}
        </AppText>
        <Button
          variant="text"
          label={t('share.scan.restart')}
          onPress={onRestart}
        />
      </Row>
      <ProgressBar label={progress} fraction={parts.length / partCount} />
      <AppText variant="detail" color="secondaryText">
        {t('share.scan.nextCode', {number: findMissingPartNumber(parts)})}
      </AppText>
    </>
  );
}
