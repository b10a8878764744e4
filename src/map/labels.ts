import type {Claim} from '../claims/claim';
import type {Point} from '../claims/point';
import {computeBounds, unwrapLongitude} from '../geo/bounds';
import type {LatLng} from '../geo/types';
import {computeScreenOffset} from './projection';
import type {ScreenOffset} from './projection';
import type {MapRegion} from './types';

/** Each label is a native view, so their number is bounded. */
const MAX_LABEL_COUNT = 40;
export const MAX_LABEL_WIDTH_PT = 140;
const LABEL_HEIGHT_PT = 20;
const LABEL_PADDING_PT = 10;
const CHARACTER_WIDTH_PT = 8;

type CornerState = 'normal' | 'doubtful' | 'selected';

export interface MapLabel {
  id: string;
  position: LatLng;
  text: string;
  state: CornerState;
}

const PRIORITY_ORDER: CornerState[] = ['selected', 'doubtful', 'normal'];

type LabelBox = ScreenOffset & {width: number};

function isInRegion({lat, lng}: LatLng, {bounds}: MapRegion): boolean {
  const [west, south, east, north] = bounds;
  const unwrappedLng = unwrapLongitude(lng, (west + east) / 2);
  return (
    lat >= south && lat <= north && unwrappedLng >= west && unwrappedLng <= east
  );
}

function isOverlapping(a: LabelBox, b: LabelBox): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) < LABEL_HEIGHT_PT
  );
}

/** Returns the labels in view that do not overlap, selected and doubtful first. */
export function selectVisibleLabels(
  labels: readonly MapLabel[],
  region: MapRegion,
): MapLabel[] {
  const candidates = PRIORITY_ORDER.flatMap(state =>
    labels.filter(
      label => label.state === state && isInRegion(label.position, region),
    ),
  );
  const visibleLabels: MapLabel[] = [];
  const boxes: LabelBox[] = [];
  for (const label of candidates) {
    const box = {
      ...computeScreenOffset(label.position, region.center, region.zoom),
      width: Math.min(
        MAX_LABEL_WIDTH_PT,
        LABEL_PADDING_PT + label.text.length * CHARACTER_WIDTH_PT,
      ),
    };
    if (!boxes.some(other => isOverlapping(box, other))) {
      boxes.push(box);
      visibleLabels.push(label);
    }
    if (visibleLabels.length === MAX_LABEL_COUNT) {
      break;
    }
  }
  return visibleLabels;
}

type LabelledPoint = LatLng & Partial<Pick<Point, 'label' | 'warning'>>;

function getCornerState(
  point: LabelledPoint,
  selectedPoint?: LatLng,
): CornerState {
  if (point === selectedPoint) {
    return 'selected';
  }
  return point.warning ? 'doubtful' : 'normal';
}

export function buildCornerLabels(
  idPrefix: string,
  points: readonly LabelledPoint[],
  selectedPoint?: LatLng,
): MapLabel[] {
  return points.map((point, index) => ({
    id: `${idPrefix}-${index}`,
    position: point,
    text: point.label || String(index + 1),
    state: getCornerState(point, selectedPoint),
  }));
}

export function buildClaimLabel({id, name, points}: Claim): MapLabel {
  const [west, south, east, north] = computeBounds(points) ?? [0, 0, 0, 0];
  return {
    id,
    position: {lat: (south + north) / 2, lng: (west + east) / 2},
    text: name,
    state: 'normal',
  };
}
