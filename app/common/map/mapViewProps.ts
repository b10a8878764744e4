import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {FeatureCollection} from 'geojson';
import type {ReactElement} from 'react';
import type {LatLng} from '../../../src/geo/types';
import type {StoredCamera} from '../../../src/map/camera';
import type {MapCamera, MapRegion} from '../../../src/map/types';

/** Immutable: the view replaces the source when its `id` changes. */
export interface TileLayer {
  id: string;
  source: {tiles: string[]; tileSize: number; maxzoom: number};
  layer: RasterLayerSpecification;
  /** The layer of the base style beneath which this one is inserted. */
  beforeId: string;
}

export type OverlayLayer =
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification;

export interface Overlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

/** A view whose bottom centre is pinned to `position`. */
export interface MapAnnotation {
  id: string;
  position: LatLng;
  element: ReactElement;
}

/** The props of the platform's MapLibre view. */
export interface MapViewProps {
  tileLayers: TileLayer[];
  overlays: Overlay[];
  annotations: MapAnnotation[];
  initialCamera: StoredCamera;
  /** The view animates to each new object. Absent fields keep their value. */
  cameraUpdate?: Partial<MapCamera>;
  isInteractive: boolean;
  /** Called after loading, during a camera movement, and at its end. */
  onRegionChange: (region: MapRegion) => void;
  onUserGesture?: () => void;
  onPress?: (position: LatLng) => void;
}
