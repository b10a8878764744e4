import type {Point} from '../claims/point';
import type {DatumShift} from './fixes/datumShifts';
import type {CornerRow, GeoAxis, Layout, Unit} from './tableSchema';

export type Origin = 'generic' | 'suriname_dutch';
export type Axis = 'lat' | 'lng' | 'easting' | 'northing';

/** The table-wide decisions (axis order, grid, fixes) that convert one row. */
export interface Interpretation {
  /** Parallel to `PageFacts.layouts`, completed from the rows' own letters. */
  layouts: Layout[];
  /** The layout of a row with no `layoutIndex`. */
  typedLayout: Layout;
  /** The unit of a row that is valid both as degrees and as metres. */
  unit: Unit;
  /** The decimal mark of the table's grid values, if any has decimals. */
  gridDecimalMark: string | null;
  isLetterOEast: boolean;
  isSwapped: boolean;
  /** The axes on which a value with no sign and no hemisphere is negative. */
  negatedAxes: GeoAxis[];
  zoneId: string | null;
  /** True if `zoneId` overrides a zone printed in a row. */
  isZoneChosen: boolean;
  datumShift: DatumShift | null;
}

export type ParseError =
  'missing' | 'notation' | 'subdivision' | 'range' | 'conflict';

/** A converted row. `lat` or `lng` is null where the row cannot be converted. */
export interface Corner {
  lat: number | null;
  lng: number | null;
  format: Point['format'] | null;
  /** The axis that each of the row's two values ends up on, after any swap. */
  axes: [Axis, Axis];
  /** Absent for a converted row, a blank row and a row that lacks only a zone. */
  error?: ParseError;
  zoneId?: string;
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

export type WarningDetail =
  | {kind: 'unparsed'; error: ParseError}
  | {kind: 'doubt'; subject: 'row' | 'zone' | 'datum' | 'heading'}
  | {kind: 'outlier' | 'mismatch'; distanceM: number}
  | {kind: 'crossing' | 'duplicate'; otherRowLabel: string}
  | {kind: 'area'; statedAreaM2: number; areaM2: number}
  | {kind: 'count'; statedCount: number; rowCount: number}
  | {kind: 'gap'; missingLabel: string}
  | {kind: 'datum'; datumName: string; isAmbiguous: boolean}
  | {kind: 'region'; countryCode: string}
  | {kind: 'hemisphere'; axis: GeoAxis}
  | {
      kind:
        | 'axisOrder'
        | 'blurred'
        | 'grads'
        | 'grid'
        | 'incomplete'
        | 'noArea'
        | 'notation'
        | 'repeatedLabel'
        | 'sea'
        | 'stray';
    };

export type Warning = WarningDetail & {
  /** Absent when the warning concerns the whole table. */
  rowId?: string;
  /** The label of the row `rowId`, or its 1-based position if it has none. */
  rowLabel?: string;
};

export type WarningKind = Warning['kind'];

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
