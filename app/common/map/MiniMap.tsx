import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ClaimKind, Point} from '../../../src/claims/point';
import {fitCamera} from '../../../src/map/camera';
import {
  buildClaimFeatures,
  buildPointFeatures,
} from '../../../src/map/features';
import {buildCornerLabels} from '../../../src/map/labels';
import {colors} from '../../styles/theme';
import {useLayoutSize} from '../useLayoutSize';
import {buildOverlay} from './mapStyle';
import {SatelliteMap} from './SatelliteMap';

interface Props {
  kind: ClaimKind;
  /** Points with a `warning` are marked as doubtful. */
  points: readonly Point[];
  selectedPoint?: Point;
}

/** A fixed preview that frames the points and labels them. */
export const MiniMap = memo(function MiniMapView({
  kind,
  points,
  selectedPoint,
}: Props) {
  const {t} = useTranslation();
  const {size, onLayout} = useLayoutSize();
  const camera = useMemo(() => size && fitCamera(points, size), [points, size]);
  const labels = useMemo(
    () => buildCornerLabels('preview', points, selectedPoint),
    [points, selectedPoint],
  );
  const overlays = useMemo(
    () => [
      buildOverlay('preview', [
        ...buildClaimFeatures({kind, points}),
        ...buildPointFeatures(
          'doubtful',
          points.filter(point => point.warning),
        ),
        ...buildPointFeatures('selected', selectedPoint ? [selectedPoint] : []),
      ]),
    ],
    [kind, points, selectedPoint],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.mapPreview')}
      onLayout={onLayout}
      style={styles.container}>
      {size && camera && (
        <SatelliteMap
          size={size}
          overlays={overlays}
          labels={labels}
          initialCamera={camera}
          cameraUpdate={camera}
          isInteractive={false}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    height: 180,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
    pointerEvents: 'none',
  },
});
