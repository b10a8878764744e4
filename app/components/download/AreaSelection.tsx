import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Viewport} from '../../../src/map/types';
import {measureBox} from '../../../src/tiles/geometry/boxes';
import {getDrawnZoom} from '../../../src/tiles/geometry/viewTiles';
import type {PackPlan} from '../../../src/tiles/pack';
import {AppText} from '../../common/AppText';
import {formatLatLng, useFormatters} from '../../common/useFormatters';
import {usePackFormatter} from './usePackFormatter';

interface Props {
  viewport: Viewport;
  plan: PackPlan;
}

/** The live size, centre and tile count of the visible map frame. */
export function AreaSelection({viewport, plan}: Props) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const formatPack = usePackFormatter();
  const {widthM, heightM} = measureBox(plan.bbox);
  // The range starts at the map's zoom. The few parent tiles are implied.
  const description = formatPack({
    ...plan,
    minZoom: getDrawnZoom(viewport.zoom, plan.maxZoom),
  });

  return (
    <View>
      <AppText variant="heading">
        {formatDistance(widthM)} × {formatDistance(heightM)}
      </AppText>
      <AppText variant="detail">
        {t('download.area.center', {position: formatLatLng(viewport.center)})}
      </AppText>
      <AppText variant="detail">{description}</AppText>
    </View>
  );
}
