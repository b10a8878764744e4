import {useTranslation} from 'react-i18next';
import {
  cancelPacks,
  keepAvailableZoom,
  retryPacks,
} from '../../../src/redux/packDownloads';
import type {TilePack} from '../../../src/tiles/pack';
import {summarizePacks} from '../../../src/tiles/packSummary';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {Row} from '../../common/Row';
import {useAsyncAction} from '../../common/useAsyncAction';
import {useAppDispatch} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';

/** The buttons of a download that is running or has failed. */
export function PackActions({packs}: {packs: readonly TilePack[]}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {phase, availableZoom} = summarizePacks(packs);
  const packIds = packs.map(pack => pack.id);
  const keepZoom = useAsyncAction(() => dispatch(keepAvailableZoom(packIds)));
  const canKeepZoom = phase === 'failed' && availableZoom !== undefined;

  return (
    <>
      {keepZoom.hasFailed && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      {canKeepZoom && (
        <Button
          label={t('download.keepZoom', {zoom: availableZoom})}
          isBusy={keepZoom.isRunning}
          onPress={keepZoom.run}
        />
      )}
      <Row canWrap>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => dispatch(cancelPacks(packIds))}
          style={layout.grow}
        />
        {phase === 'failed' && (
          <Button
            variant={canKeepZoom ? 'secondary' : 'primary'}
            label={t('download.retryFailed')}
            onPress={() => dispatch(retryPacks(packIds))}
            style={layout.grow}
          />
        )}
      </Row>
    </>
  );
}
