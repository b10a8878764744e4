import {useMemo} from 'react';
import type {Claim} from '../../../src/claims/claim';
import type {LatLng} from '../../../src/geo/types';
import {
  buildClaimFeatures,
  buildPositionFeatures,
  buildRulerFeatures,
} from '../../../src/map/features';
import {buildClaimLabel, buildCornerLabels} from '../../../src/map/labels';
import {buildOverlay} from '../../common/map/mapStyle';
import type {LocationState} from '../../common/useLocation';

const MIN_CORNER_LABEL_ZOOM = 11;

/** Uses separate overlays, so that a GPS fix does not re-upload every claim. */
export function useMapContent(
  claims: readonly Claim[],
  rulerPoints: readonly LatLng[],
  {fix, isStale}: LocationState,
  zoom: number,
) {
  const claimOverlay = useMemo(
    () => buildOverlay('claims', claims.flatMap(buildClaimFeatures)),
    [claims],
  );
  const rulerOverlay = useMemo(
    () => buildOverlay('ruler', buildRulerFeatures(rulerPoints)),
    [rulerPoints],
  );
  const positionOverlay = useMemo(
    () =>
      buildOverlay('position', fix ? buildPositionFeatures(fix, isStale) : []),
    [fix, isStale],
  );
  const showsCornerLabels =
    zoom >= MIN_CORNER_LABEL_ZOOM && rulerPoints.length === 0;
  const labels = useMemo(
    () => [
      ...buildCornerLabels('ruler', rulerPoints),
      ...claims.map(buildClaimLabel),
      ...(showsCornerLabels
        ? claims.flatMap(({id, points}) => buildCornerLabels(id, points))
        : []),
    ],
    [claims, rulerPoints, showsCornerLabels],
  );
  return {overlays: [claimOverlay, rulerOverlay, positionOverlay], labels};
}
