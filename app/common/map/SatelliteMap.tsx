import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThrottledCallback} from 'use-debounce';
import {selectVisibleLabels} from '../../../src/map/labels';
import type {MapLabel} from '../../../src/map/labels';
import {normalizeRegion} from '../../../src/map/region';
import type {MapRegion, MapSize, Viewport} from '../../../src/map/types';
import {useServices} from '../../providers/ServicesContext';
import {colors, radii, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {LabelView} from './LabelView';
import type {MapViewProps} from './mapViewProps';
import {useTileLayers} from './useTileLayers';

const REGION_THROTTLE_MS = 120;

interface Props extends Omit<
  MapViewProps,
  'tileLayers' | 'annotations' | 'onRegionChange'
> {
  size: MapSize;
  labels: readonly MapLabel[];
  onViewportChange?: (viewport: Viewport) => void;
}

/** The platform's map view with imagery, labels and attribution. */
export function SatelliteMap({
  size,
  labels,
  onViewportChange,
  ...mapViewProps
}: Props) {
  const {t} = useTranslation();
  const {MapView, imagery} = useServices();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const handleRegionChange = useThrottledCallback(
    setRegion,
    REGION_THROTTLE_MS,
  );
  const viewport = useMemo(
    () => region && {...normalizeRegion(region), size},
    [region, size],
  );
  const tileLayers = useTileLayers(viewport);

  useEffect(() => {
    if (viewport) {
      onViewportChange?.(viewport);
    }
  }, [viewport, onViewportChange]);

  const annotations = useMemo(
    () =>
      (viewport ? selectVisibleLabels(labels, viewport) : []).map(
        ({id, position, text, state}) => ({
          id,
          position,
          element: <LabelView text={text} state={state} />,
        }),
      ),
    [labels, viewport],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        {...mapViewProps}
        tileLayers={tileLayers}
        annotations={annotations}
        onRegionChange={handleRegionChange}
      />
      <View style={styles.attribution}>
        <AppText
          variant="caption"
          color="inverseText"
          maxFontSizeMultiplier={1}>
          {imagery?.attribution ?? t('common.noImagery')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderTopRightRadius: radii.small,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
