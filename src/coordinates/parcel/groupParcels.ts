import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import {measureSpacing} from '../table/entry';
import type {Entry} from '../table/entry';
import {isNextLabel, parseLabel} from '../table/labelSequence';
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

/** How much longer the joining sides must be than the closing sides, by evidence. */
const SEPARATION_RATIOS = {unnumbered: 1, numberedOn: 1.5};

/** True if closing each part by itself is shorter than joining the two into one ring. */
function formsSeparateRing(
  ring: readonly RingCorner[],
  entries: readonly Entry[],
  minRatio: number,
): boolean {
  const [ringStart, ringEnd, start, end] = [
    ring[0],
    ring[ring.length - 1],
    entries[0],
    entries[entries.length - 1],
  ].map(corner => corner.position);
  const joiningLength =
    measureSpacing(ringEnd, start) + measureSpacing(end, ringStart);
  return (
    joiningLength >
    minRatio * (measureSpacing(ringEnd, ringStart) + measureSpacing(end, start))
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
  const areRings =
    Math.min(ring.length, entries.length) >= MIN_POLYGON_POINT_COUNT;
  return (
    label === ring[0].label || (areRings && parseLabel(label)?.ordinal === 1)
  );
}

function startsParcel(
  {name, ring, entries: pageEntries}: ParcelGroup,
  {entries, title}: Segment,
): boolean {
  if (restartsNumbering(ring, entries)) {
    return true;
  }
  const isNumberedOn = isNextLabel(
    ring[ring.length - 1].label,
    entries[0].label,
  );
  const startsPage = pageEntries.length === 0;
  const hasNewTitle = title !== undefined && title !== name;
  if (
    hasNewTitle &&
    !(startsPage && isNumberedOn) &&
    ring.length >= MIN_POLYGON_POINT_COUNT &&
    (entries.length > 1 || entries[0].label !== title)
  ) {
    return true;
  }
  if (
    Math.min(ring.length, entries.length) < MIN_POLYGON_POINT_COUNT ||
    (startsPage && isNumberedOn && !hasNewTitle)
  ) {
    return false;
  }
  // A second pair of columns with no labels gives the same corners in another datum.
  const isUnlabelledColumn =
    Boolean(entries[0].columnIndex) &&
    entries.every(entry => entry.label === '') &&
    ring[0].label !== '';
  return (
    isUnlabelledColumn ||
    formsSeparateRing(
      ring,
      entries,
      SEPARATION_RATIOS[
        isNumberedOn || startsPage ? 'numberedOn' : 'unnumbered'
      ],
    )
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
  for (const segment of segments) {
    segment.entries.forEach((entry, index) => {
      let group = groups.at(-1);
      if (
        !group ||
        group.isClosed ||
        (index === 0 && group.ring.length > 0 && startsParcel(group, segment))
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
