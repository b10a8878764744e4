import {measureDistanceM} from '../../geo/geodesic';
import type {LatLng} from '../../geo/types';
import {runWithTimeout} from '../../util/cancellation';
import type {PackPlan} from '../pack';
import type {Router} from '../services';
import {toLatLng} from './lineString';

const ROUTER_TIMEOUT_MS = 15_000;

export interface Route {
  path: LatLng[];
  routeMode: NonNullable<PackPlan['routeMode']>;
}

interface RouteRequest {
  from: LatLng;
  to: LatLng;
  signal: AbortSignal;
  timeoutMs?: number;
}

/**
 * Returns a path from `from` to `to`. It is straight if `router` is null, fails
 * or times out. Otherwise straight legs join the road to both end points,
 * because a router snaps them to the nearest road however far away that is.
 */
export async function findRoute(
  router: Router | null,
  {from, to, signal, timeoutMs = ROUTER_TIMEOUT_MS}: RouteRequest,
): Promise<Route> {
  const straightRoute: Route = {path: [from, to], routeMode: 'straight'};
  if (!router) {
    return straightRoute;
  }
  try {
    const road = await runWithTimeout(
      requestSignal => router.route(from, to, requestSignal),
      timeoutMs,
      signal,
    );
    return {
      path: [from, ...road.coordinates.map(toLatLng), to],
      routeMode: 'driving',
    };
  } catch {
    return straightRoute;
  }
}

/** Returns the length of the straight leg from the end of the road to the claim. */
export function measureLastLegM({corridor}: PackPlan): number {
  if (!corridor) {
    return 0;
  }
  const [roadEnd, destination] = corridor.coordinates.slice(-2).map(toLatLng);
  return measureDistanceM(roadEnd, destination);
}
