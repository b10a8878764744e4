import {useTranslation} from 'react-i18next';
import {CORRIDOR_RADIUS_M} from '../../../src/tiles/geometry/corridorTiles';
import type {TilePack} from '../../../src/tiles/pack';
import {measureLastLegM} from '../../../src/tiles/routing/findRoute';
import {Banner} from '../../common/Banner';
import {ListRow} from '../../common/ListRow';
import {useFormatters} from '../../common/useFormatters';
import {usePackFormatter} from './usePackFormatter';

export function RoutePackRow({pack}: {pack?: TilePack}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const formatPack = usePackFormatter();
  const lastLegM = pack ? measureLastLegM(pack) : 0;
  return (
    <>
      <ListRow
        icon="car-outline"
        title={t(`download.route.title.${pack?.routeMode ?? 'unplanned'}`)}
        detail={
          pack
            ? formatPack(pack)
            : t('download.route.description', {
                distance: formatDistance(CORRIDOR_RADIUS_M),
              })
        }
      />
      {pack?.routeMode === 'straight' && (
        <Banner tone="warning" message={t('download.route.straight')} />
      )}
      {pack?.routeMode === 'driving' && lastLegM > CORRIDOR_RADIUS_M && (
        <Banner
          tone="warning"
          message={t('download.route.roadEnds', {
            distance: formatDistance(lastLegM),
          })}
        />
      )}
    </>
  );
}
