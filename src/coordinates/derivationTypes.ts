import type {Point} from '../claims/point';
import type {CornerRow} from './tableSchema';

export type Origin = 'generic' | 'suriname_dutch';
export type Axis = 'lat' | 'lng' | 'easting' | 'northing';

/** The table-wide decisions (axis order, grid, fixes) that convert one row. */
export type Interpretation = object;

/** A converted row. `lat` or `lng` is null where the row cannot be converted. */
export interface Corner {
  lat: number | null;
  lng: number | null;
  format: Point['format'] | null;
  /** The axis that each of the row's two values ends up on, after any swap. */
  axes: [Axis, Axis];
}

/** An automatic fix. A reverted fix stays listed, so it can be applied again. */
export type Fix = {isReverted: boolean} & (
  | {
      kind: 'swap';
      trigger: 'suriname' | 'range' | 'region';
      countryCode?: string;
    }
  | {kind: 'hemisphere'; hemispheres: ('south' | 'west')[]; countryCode: string}
  | {kind: 'datum'; datumName: string; shiftM: number}
);

export type WarningKind =
  | 'outlier'
  | 'crossing'
  | 'unparsed'
  | 'area'
  | 'gap'
  | 'datum'
  | 'grid'
  | 'doubt';

export interface Warning {
  kind: WarningKind;
  /** Absent when the warning concerns the whole table. */
  rowId?: string;
}

export interface ParcelOption {
  /** The parcel's title as printed; empty if it has none. */
  name: string;
  cornerCount: number;
}

export interface ZoneOption {
  id: string;
  /** ISO 3166-1 alpha-2 code of where the points land; null at sea. */
  countryCode: string | null;
  isLikely: boolean;
}

export interface Derivation {
  /** The rows to review: those of the chosen parcel, in order. */
  rows: CornerRow[];
  /** Parallel to `rows`. */
  corners: Corner[];
  /** What a save stores: the corners that have both coordinates. */
  points: Point[];
  interpretation: Interpretation;
  origin: Origin;
  fixes: Fix[];
  /** What the user must answer before the corners can be placed. */
  question: 'zone' | 'parcel' | null;
  /** Indexed by `UserChoices.parcelIndex`. Empty unless there are two or more. */
  parcels: ParcelOption[];
  /** The zone in use, from the paper or the user; null for a table in degrees. */
  zoneId: string | null;
  warnings: Warning[];
  /** ISO 3166-1 alpha-2 code of where the points land; null at sea. */
  countryCode: string | null;
  areaM2: number;
}
