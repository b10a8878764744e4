import {useMemo} from 'react';
import type {Viewport} from '../../../src/map/types';
import {selectIsOnline} from '../../../src/redux/deviceSlice';
import {selectTileRevision} from '../../../src/redux/packsSlice';
import {TILE_PATH_TEMPLATE} from '../../../src/tiles/tilePaths';
import {useServices} from '../../providers/ServicesContext';
import {useAppSelector} from '../../providers/storeHooks';
import {buildTileLayer} from './mapStyle';
import type {TileLayer} from './mapViewProps';
import {useIsViewportStored} from './useIsViewportStored';

/**
 * The online layer is omitted where the disk has the whole view. On a weak
 * signal its enlarged parent tiles would otherwise hide the sharp stored ones.
 */
export function useTileLayers(viewport: Viewport | null): TileLayer[] {
  const {imagery, fileStoreUrl} = useServices();
  const tileRevision = useAppSelector(selectTileRevision);
  const isOnline = useAppSelector(selectIsOnline);
  const isStored = useIsViewportStored(viewport);
  const needsOnlineLayer = isOnline && !isStored;

  return useMemo(() => {
    if (!imagery) {
      return [];
    }
    const storedLayer = buildTileLayer(
      'stored',
      `${fileStoreUrl}/${TILE_PATH_TEMPLATE}`,
      imagery.maxZoom,
      tileRevision,
    );
    return needsOnlineLayer
      ? [
          storedLayer,
          buildTileLayer('online', imagery.urlTemplate, imagery.maxZoom),
        ]
      : [storedLayer];
  }, [imagery, fileStoreUrl, tileRevision, needsOnlineLayer]);
}
