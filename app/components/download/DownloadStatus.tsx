import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import type {PackSummary} from '../../../src/tiles/packSummary';
import {AppText} from '../../common/AppText';
import {Banner} from '../../common/Banner';
import {ProgressBar} from '../../common/ProgressBar';
import {Row} from '../../common/Row';
import {useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import type {PackRepair} from './usePackRepair';

function DownloadProgress({doneCount, tileCount, percent}: PackSummary) {
  const {t} = useTranslation();
  return (
    <View style={layout.stack}>
      <Row>
        <AppText variant="detail" color="secondaryText" style={layout.fill}>
          {t('download.progress', {doneCount, tileCount})}
        </AppText>
        <AppText variant="label">{percent}%</AppText>
      </Row>
      <ProgressBar
        label={t('download.progressLabel')}
        fraction={doneCount / tileCount}
      />
    </View>
  );
}

function FailureBanner({
  failure,
  availableZoom,
  tileCount,
  doneCount,
}: PackSummary) {
  const {t} = useTranslation();
  return failure === 'tiles' && availableZoom !== undefined ? (
    <Banner
      tone="warning"
      message={t('download.imageryEnds', {zoom: availableZoom})}
    />
  ) : (
    <Banner
      tone="danger"
      message={t(`download.failure.${failure}`, {count: tileCount - doneCount})}
    />
  );
}

interface Props {
  summary: PackSummary;
  repair: PackRepair;
}

/** The progress of a download, and whatever holds it up. */
export function DownloadStatus({summary, repair}: Props) {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const {phase} = summary;
  const isUnconfirmed = repair.isChecking && phase === 'complete';

  return (
    <>
      {repair.isChecking && (
        <AppText variant="detail" color="secondaryText">
          {t('download.checking')}
        </AppText>
      )}
      {phase !== 'idle' && !isUnconfirmed && <DownloadProgress {...summary} />}
      {phase === 'failed' && <FailureBanner {...summary} />}
      {phase === 'downloading' && repair.staleIds.length > 0 && (
        <Banner tone="warning" message={t('download.stale')} />
      )}
      {!isOnline && (
        <Banner
          tone="neutral"
          message={t(
            phase === 'downloading' ? 'download.paused' : 'download.offline',
          )}
        />
      )}
    </>
  );
}
