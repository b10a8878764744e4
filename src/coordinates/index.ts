export {convertRow} from './convert/convertRow';
export {isBlankRow} from './convert/parseRow';
export type {
  Axis,
  Corner,
  Derivation,
  Fix,
  Interpretation,
  Origin,
  ParcelOption,
  Warning,
  WarningKind,
  ZoneOption,
} from './derivationTypes';
export {deriveCorners} from './deriveCorners';
export {
  createEmptyRow,
  createTableFromPoints,
  orderRowsAroundPolygon,
} from './editing';
export {listZoneOptions} from './grid/listZoneOptions';
export {SURINAME_TM_ZONE_ID} from './grid/projection';
export {InputLimitError} from './limits';
export {getCountryName} from './origin/countryNames';
export {appendTranscript} from './table/appendTranscript';
export {
  DEFAULT_CHOICES,
  EMPTY_TABLE,
  cornerTableSchema,
  userChoicesSchema,
} from './tableSchema';
export type {CornerRow, CornerTable, FixKind, UserChoices} from './tableSchema';
export {transcribeText} from './text/transcribeText';
export {formatDms} from './value/formatAngle';
export {findGeometryWarnings} from './warnings/geometryWarnings';
