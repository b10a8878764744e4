import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import {measureSpacing} from '../table/entry';
import type {Entry} from '../table/entry';
import {measureLabelStep, parseLabel} from '../table/labelSequence';
import type {Segment} from './splitSegments';

export type RingCorner = Pick<Entry, 'label' | 'position'>;

export interface ParcelGroup {
  name: string;
  isClosed: boolean;
  /** Every corner so far, those of earlier pages included. */
  ring: RingCorner[];
  /** The corners that this page adds. */
  entries: Entry[];
}

/**
 * The least ratios of joining sides to closing sides that separate two rings.
 * They are stricter where the numbering or a page break suggests one ring.
 */
const SEPARATION_RATIOS = {
  neutral: {firstSide: 0.5, bothSides: 1},
  continued: {firstSide: 1, bothSides: 1.5},
};

const MAX_CLOSING_SIDE_RATIO = 1.5;
const SIDE_SAMPLE_COUNT = 12;

/** True if closing each part by itself is shorter than joining the two into one ring. */
function formsSeparateRing(
  ring: readonly RingCorner[],
  [{position: start}, {position: end}]: RingCorner[],
  evidence: keyof typeof SEPARATION_RATIOS,
): boolean {
  const {firstSide, bothSides} = SEPARATION_RATIOS[evidence];
  const ringStart = ring[0].position;
  const ringEnd = ring[ring.length - 1].position;
  const joiningSide = measureSpacing(ringEnd, start);
  const closingSide = measureSpacing(ringEnd, ringStart);
  return (
    joiningSide > firstSide * closingSide &&
    joiningSide + measureSpacing(end, ringStart) >
      bothSides * (closingSide + measureSpacing(end, start))
  );
}

/** True if `corners` end about one side's length from where they began. */
function returnsToStart(corners: readonly RingCorner[]): boolean {
  if (corners.length <= MIN_POLYGON_POINT_COUNT) {
    return false;
  }
  const lastCorners = corners.slice(-SIDE_SAMPLE_COUNT);
  const sides = lastCorners
    .slice(1)
    .map(({position}, index) =>
      measureSpacing(lastCorners[index].position, position),
    );
  return (
    measureSpacing(corners[0].position, corners[corners.length - 1].position) <=
    MAX_CLOSING_SIDE_RATIO * Math.max(...sides)
  );
}

function restartsNumbering(
  ring: readonly RingCorner[],
  entries: readonly Entry[],
): boolean {
  const {label} = entries[0];
  if (
    label === '' ||
    entries.length < 2 ||
    ring.length < 2 ||
    label === entries[1].label
  ) {
    return false;
  }
  const [start, ringStart] = [label, ring[0].label].map(parseLabel);
  // A list that runs 5, 6, 7, 1, 2, 3, 4 is one ring.
  const isRotated =
    start?.series === ringStart?.series &&
    ringStart?.ordinal === entries.length + 1;
  const areRings =
    Math.min(ring.length, entries.length) >= MIN_POLYGON_POINT_COUNT;
  return (
    label === ring[0].label || (areRings && start?.ordinal === 1 && !isRotated)
  );
}

function startsParcel(
  {name, ring, entries: pageEntries}: ParcelGroup,
  {entries, title}: Segment,
  lastEntry: Entry,
): boolean {
  if (restartsNumbering(ring, entries)) {
    return true;
  }
  if (ring.length < MIN_POLYGON_POINT_COUNT) {
    return false;
  }
  const [first] = entries;
  const isNumberedOn =
    measureLabelStep(ring[ring.length - 1].label, first.label) > 0;
  const startsPage = pageEntries.length === 0;
  const continuesOverPage = startsPage && isNumberedOn;
  const hasNewTitle =
    title !== undefined &&
    title !== name &&
    (entries.length > 1 || title !== first.label);
  if (hasNewTitle !== continuesOverPage) {
    return hasNewTitle;
  }
  // A second pair of columns with no labels gives the same corners in another datum.
  const isUnlabelledColumn =
    Boolean(first.columnIndex) &&
    ring[0].label !== '' &&
    entries.every(entry => entry.label === '');
  const evidence = isNumberedOn || startsPage ? 'continued' : 'neutral';
  return (
    entries.length >= MIN_POLYGON_POINT_COUNT &&
    (isUnlabelledColumn ||
      formsSeparateRing(ring, [first, lastEntry], evidence) ||
      (evidence === 'neutral' &&
        first.label === '' &&
        returnsToStart(ring) &&
        returnsToStart(entries)))
  );
}

function closesRing({ring}: ParcelGroup, entry: Entry): boolean {
  return (
    ring.length >= MIN_POLYGON_POINT_COUNT &&
    measureSpacing(ring[0].position, entry.position) === 0
  );
}

/** Groups segments into parcels. The first group continues `openParcel`, if given. */
export function groupParcels(
  segments: readonly Segment[],
  openParcel: ParcelGroup | undefined,
): ParcelGroup[] {
  const groups = openParcel ? [openParcel] : [];
  const [lastEntry] = segments.at(-1)?.entries.slice(-1) ?? [];
  for (const segment of segments) {
    segment.entries.forEach((entry, index) => {
      let group = groups.at(-1);
      if (
        !group ||
        group.isClosed ||
        (index === 0 &&
          group.ring.length > 0 &&
          startsParcel(group, segment, lastEntry))
      ) {
        group = {
          name: (index === 0 && segment.title) || '',
          isClosed: false,
          ring: [],
          entries: [],
        };
        groups.push(group);
      }
      if (closesRing(group, entry)) {
        group.isClosed = true;
      } else {
        group.ring.push(entry);
        group.entries.push(entry);
      }
    });
  }
  return groups;
}
