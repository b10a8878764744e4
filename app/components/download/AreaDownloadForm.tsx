import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {Viewport} from '../../../src/map/types';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import {enqueuePacks} from '../../../src/redux/packDownloads';
import {isPackUnfinished, MAX_PACK_TILE_COUNT} from '../../../src/tiles/pack';
import {summarizePacks} from '../../../src/tiles/packSummary';
import {isSameArea, planAreaPack} from '../../../src/tiles/planPacks';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {DoubleTapGuard} from '../../common/DoubleTapGuard';
import {useAsyncAction} from '../../common/useAsyncAction';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {AreaSelection} from './AreaSelection';
import {DownloadStatus} from './DownloadStatus';
import {PackActions} from './PackActions';
import {useAreaDownload} from './useAreaDownload';

interface Props {
  viewport: Viewport;
  providerMaxZoom: number;
}

export function AreaDownloadForm({viewport, providerMaxZoom}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const {packs, repair} = useAreaDownload();
  const plan = planAreaPack(viewport, providerMaxZoom);
  const start = useAsyncAction(() => dispatch(enqueuePacks([plan])));

  const isUnfinished = packs.some(isPackUnfinished);
  const isTooLarge = plan.tileCount > MAX_PACK_TILE_COUNT;
  // Once the map has moved, "100%" would read as a claim about the new frame.
  const summary = summarizePacks(
    isUnfinished ? packs : packs.filter(pack => isSameArea(pack, plan)),
  );

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={layout.stack}>
        {summary.phase !== 'failed' && (
          <AreaSelection viewport={viewport} plan={plan} />
        )}
        <DownloadStatus summary={summary} repair={repair} />
        {summary.phase === 'complete' && (
          <Banner
            tone="success"
            message={t('download.area.complete', {
              zoom: Math.min(...packs.map(pack => pack.maxZoom)),
            })}
          />
        )}
        {summary.phase === 'idle' && packs.length > 0 && (
          <Banner
            tone="neutral"
            message={t('download.area.previousComplete')}
          />
        )}
        {isTooLarge && !isUnfinished && (
          <Banner
            tone="warning"
            message={t('download.area.tooLarge', {max: MAX_PACK_TILE_COUNT})}
          />
        )}
        {start.hasFailed && (
          <Banner tone="danger" message={t('download.startFailed')} />
        )}
      </ScrollView>
      <DoubleTapGuard step={summary.phase}>
        {isUnfinished && <PackActions packs={packs} />}
        {summary.phase === 'idle' && (
          <Button
            label={t('download.start')}
            isDisabled={isTooLarge || !isOnline}
            isBusy={start.isRunning}
            onPress={start.run}
          />
        )}
      </DoubleTapGuard>
    </>
  );
}
