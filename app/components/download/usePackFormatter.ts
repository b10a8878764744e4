import {useTranslation} from 'react-i18next';
import type {PackPlan, TilePack} from '../../../src/tiles/pack';
import {estimatePackBytes} from '../../../src/tiles/planPacks';
import {useFormatters} from '../../common/useFormatters';

/** Returns a formatter of the zoom range, tile count and size, estimated until complete. */
export function usePackFormatter() {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  return function formatPack(pack: PackPlan | TilePack): string {
    const {minZoom, maxZoom, tileCount} = pack;
    const size =
      'state' in pack && pack.state === 'complete'
        ? formatBytes(pack.bytes)
        : t('download.estimate', {size: formatBytes(estimatePackBytes(pack))});
    return t('download.extent', {minZoom, maxZoom, tileCount, size});
  };
}
