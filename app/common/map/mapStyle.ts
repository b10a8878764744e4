import type {
  FilterSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {FeatureRole, MapFeature} from '../../../src/map/features';
import {colors} from '../../styles/theme';
import type {Overlay, OverlayLayer, TileLayer} from './mapViewProps';

const TILE_SIZE_PX = 256;

/** Bottom to top. Each has an invisible anchor layer that fixes its position. */
const TILE_LAYER_SLOTS = ['stored', 'online'] as const;

export const BASE_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    {
      id: 'background',
      type: 'background',
      paint: {'background-color': colors.mapBackground},
    },
    ...TILE_LAYER_SLOTS.map(
      slot =>
        ({
          id: `${slot}-anchor`,
          type: 'background',
          layout: {visibility: 'none'},
        }) as const,
    ),
  ],
};

const FILLS: [FeatureRole, color: string, opacity: number][] = [
  ['claim', colors.accent, 0.12],
  ['accuracy', colors.mapPosition, 0.18],
];

const LINES: [FeatureRole, color: string, opacity: number][] = [
  ['boundary', colors.accent, 0.85],
  ['rulerLine', colors.surface, 1],
];

const CIRCLES: [FeatureRole, color: string, radius: number][] = [
  ['marker', colors.accent, 6],
  ['doubtful', colors.doubt, 6],
  ['selected', colors.primary, 8],
  ['rulerPoint', colors.text, 5],
  ['stalePosition', colors.border, 7],
  ['position', colors.mapPosition, 7],
];

/** The white edge is a layer of its own: strokes would paint a dense boundary white. */
const CORNER_CIRCLES: [part: string, color: string, radius: number][] = [
  ['edge', colors.surface, 4],
  ['center', colors.accent, 3],
];

function buildOverlayLayers(source: string): OverlayLayer[] {
  function defineLayer<Type extends string>(type: Type, role: FeatureRole) {
    const filter: FilterSpecification = ['==', ['get', 'role'], role];
    return {id: `${source}-${role}-${type}`, type, source, filter};
  }
  return [
    ...FILLS.map(([role, color, opacity]) => ({
      ...defineLayer('fill', role),
      paint: {'fill-color': color, 'fill-opacity': opacity},
    })),
    ...LINES.map(([role, color, opacity]) => ({
      ...defineLayer('line', role),
      paint: {
        'line-color': color,
        'line-opacity': opacity,
        'line-width': 2.5,
        'line-blur': 0.5,
      },
    })),
    ...CORNER_CIRCLES.map(([part, color, radius]) => ({
      ...defineLayer('circle', 'corner'),
      id: `${source}-corner-${part}`,
      paint: {'circle-color': color, 'circle-radius': radius},
    })),
    ...CIRCLES.map(([role, color, radius]) => ({
      ...defineLayer('circle', role),
      paint: {
        'circle-color': color,
        'circle-radius': radius,
        'circle-stroke-color': colors.surface,
        'circle-stroke-width': radius / 3,
      },
    })),
  ];
}

export function buildOverlay(id: string, features: MapFeature[]): Overlay {
  return {
    id,
    data: {type: 'FeatureCollection', features},
    layers: buildOverlayLayers(id),
  };
}

/** A new `revision` makes the map discard the tiles that it has loaded or missed. */
export function buildTileLayer(
  slot: (typeof TILE_LAYER_SLOTS)[number],
  urlTemplate: string,
  maxZoom: number,
  revision = 0,
): TileLayer {
  const id = `${slot}-${revision}`;
  return {
    id,
    source: {tiles: [urlTemplate], tileSize: TILE_SIZE_PX, maxzoom: maxZoom},
    layer: {id, type: 'raster', source: id},
    beforeId: `${slot}-anchor`,
  };
}
