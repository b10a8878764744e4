import {CORRIDOR_RADIUS_M} from '../../../src/tiles/geometry/corridorTiles';
import {useLocation} from '../../common/useLocation';

/** With a coarser fix, the user could be standing outside the corridor. */
const MAX_ORIGIN_ACCURACY_M = CORRIDOR_RADIUS_M / 2;

export type RouteOrigin = ReturnType<typeof useRouteOrigin>;

/** `position` is null unless there is a fresh and precise fix to start a route from. */
export function useRouteOrigin(isActive: boolean) {
  const {fix, isStale, failure, requestPermission} = useLocation(isActive);
  const freshFix = isStale || failure ? null : fix;
  const isCoarse =
    freshFix !== null && freshFix.accuracyM > MAX_ORIGIN_ACCURACY_M;
  return {
    position: isCoarse ? null : freshFix,
    problem: isCoarse ? ('coarse' as const) : failure,
    requestPermission,
  };
}
