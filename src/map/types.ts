import type {BoundingBox, LatLng} from '../geo/types';

export interface ImageryProvider {
  /** Contains {z}, {x} and {y}, in any order. */
  urlTemplate: string;
  attribution: string;
  maxZoom: number;
}

/** `zoom` is MapLibre's: the world is 512 points wide at zoom 0. */
export interface MapCamera {
  center: LatLng;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapRegion extends MapCamera {
  bounds: BoundingBox;
}

export interface Viewport extends MapRegion {
  size: MapSize;
}

export interface MapServices {
  /** Null when the build has no provider. */
  imagery: ImageryProvider | null;
  /** The URL prefix under which the map view can load FileStore paths. */
  fileStoreUrl: string;
}
