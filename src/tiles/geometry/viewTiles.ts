import {unwrapLongitude} from '../../geo/bounds';
import type {BoundingBox} from '../../geo/types';
import type {Viewport} from '../../map/types';
import {listConvexTiles} from './convexTiles';
import {projectToGrid, unprojectFromGrid} from './tile';
import type {GridPoint, Tile} from './tile';

/** `Viewport.bounds` is omitted: it overstates a rotated or tilted view. */
export type CameraView = Omit<Viewport, 'bounds'>;

const WORLD_SIZE_AT_ZOOM_0_PT = 512;
/** MapLibre's camera is 1.5 view heights away from the centre of the map. */
const CAMERA_DISTANCE_IN_HEIGHTS = 1.5;

/** Returns the zoom of the 256-pixel tiles that MapLibre draws at `cameraZoom`. */
export function getDrawnZoom(
  cameraZoom: number,
  providerMaxZoom: number,
): number {
  return Math.max(0, Math.min(providerMaxZoom, Math.round(cameraZoom + 1)));
}

/** Returns the ground positions of the view's corners, on the grid of zoom `z`. */
function computeFootprint(view: CameraView, z: number): GridPoint[] {
  const {width, height} = view.size;
  const center = projectToGrid(view.center, z);
  const tilesPerPt = 2 ** (z - view.zoom) / WORLD_SIZE_AT_ZOOM_0_PT;
  const pitchRad = (view.pitchDeg * Math.PI) / 180;
  const bearingRad = (view.bearingDeg * Math.PI) / 180;
  const [sin, cos] = [Math.sin(bearingRad), Math.cos(bearingRad)];

  /** The arguments are offsets from the centre, as fractions of the view's size. */
  function unprojectCorner(right: number, up: number): GridPoint {
    const perspectiveScale =
      1 / (1 - (up * Math.tan(pitchRad)) / CAMERA_DISTANCE_IN_HEIGHTS);
    const scale = tilesPerPt * perspectiveScale;
    const lateral = right * width * scale;
    const forward = (up * height * scale) / Math.cos(pitchRad);
    return {
      x: center.x + lateral * cos + forward * sin,
      y: center.y + lateral * sin - forward * cos,
    };
  }

  return [
    unprojectCorner(-0.5, 0.5),
    unprojectCorner(0.5, 0.5),
    unprojectCorner(0.5, -0.5),
    unprojectCorner(-0.5, -0.5),
  ];
}

/** Lists the tiles that MapLibre draws. It uses one zoom up to a pitch of 60 degrees. */
export function listViewTiles(
  view: CameraView,
  providerMaxZoom: number,
): Tile[] {
  const z = getDrawnZoom(view.zoom, providerMaxZoom);
  return listConvexTiles(
    [{polygon: computeFootprint(view, z), circles: []}],
    z,
  );
}

/** Returns the box around the same footprint that `listViewTiles` covers. */
export function computeViewBounds(view: CameraView): BoundingBox {
  const corners = computeFootprint(view, 0).map(corner =>
    unprojectFromGrid(corner, 0),
  );
  const lats = corners.map(({lat}) => lat);
  const lngs = corners.map(({lng}) => lng);
  const widthDeg = Math.min(360, Math.max(...lngs) - Math.min(...lngs));
  const west = unwrapLongitude(Math.min(...lngs), 0);
  return [west, Math.min(...lats), west + widthDeg, Math.max(...lats)];
}
