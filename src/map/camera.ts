import {z} from 'zod';
import {computeBounds, unwrapLongitude} from '../geo/bounds';
import type {LatLng} from '../geo/types';
import {defineSingleton} from '../storage/records';
import {
  computeZoomForSpan,
  projectLatitude,
  unprojectLatitude,
} from './projection';
import type {MapCamera, MapSize} from './types';

export const MAX_CAMERA_ZOOM = 20;
export const CAMERA_ANIMATION_MS = 350;
/** Keeps some surroundings in view when the points are close together. */
const MAX_FIT_ZOOM = 16;
const FIT_FRACTION = 0.62;

const storedCameraSchema = z.object({
  center: z.object({lat: z.number(), lng: z.number()}),
  zoom: z.number(),
});
export type StoredCamera = z.infer<typeof storedCameraSchema>;

export const cameraCollection = defineSingleton('camera', storedCameraSchema);

const WORLD_CAMERA: StoredCamera = {center: {lat: 5, lng: -30}, zoom: 1};

/** Returns the camera that shows all `points`, or the world if there are none. */
export function fitCamera(
  points: readonly LatLng[],
  size: MapSize,
): StoredCamera {
  const bounds = computeBounds(points);
  if (!bounds) {
    return WORLD_CAMERA;
  }
  const [west, south, east, north] = bounds;
  const [bottom, top] = [projectLatitude(south), projectLatitude(north)];
  const zoom = Math.min(
    computeZoomForSpan(east - west, size.width * FIT_FRACTION),
    computeZoomForSpan(top - bottom, size.height * FIT_FRACTION),
    MAX_FIT_ZOOM,
  );
  return {
    center: {
      lat: unprojectLatitude((top + bottom) / 2),
      lng: unwrapLongitude((west + east) / 2, 0),
    },
    zoom: Math.max(0, zoom),
  };
}

/** Converts to MapLibre's option names. Absent fields stay absent, as it requires. */
export function toCameraOptions({
  center,
  zoom,
  bearingDeg,
  pitchDeg,
}: Partial<MapCamera>) {
  return {
    ...(center && {center: toLngLat(center)}),
    ...(zoom !== undefined && {zoom}),
    ...(bearingDeg !== undefined && {bearing: bearingDeg}),
    ...(pitchDeg !== undefined && {pitch: pitchDeg}),
  };
}

export function toLngLat({lat, lng}: LatLng): [lng: number, lat: number] {
  return [lng, lat];
}
