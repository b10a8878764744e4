import {findMinBy} from '../../util/collections';
import {convertParsedRow} from '../convert/convertRow';
import type {ParsedRow} from '../convert/parseRow';
import {findRowDirection, getLayout, getValueIndex} from '../convert/rowLayout';
import type {Interpretation, Origin} from '../derivationTypes';
import {measureRowFit} from '../origin/detectOrigin';
import type {RegionFit} from '../origin/region';
import type {GeoAxis, PageFacts} from '../tableSchema';

/** A hypothesis about column order and unprinted signs, and where it lands. */
export interface Placement {
  isSwapped: boolean;
  negatedAxes: GeoAxis[];
  fit: RegionFit;
}

export interface PlacementChoice {
  placement: Placement;
  /** The other hypotheses that land inside a named country. */
  alternatives: Placement[];
}

const NEGATIONS: GeoAxis[][] = [[], ['lng'], ['lat'], ['lat', 'lng']];

/** True if `row` is impossible as printed and possible when swapped. */
export function isOutOfRange(row: ParsedRow, printed: Interpretation): boolean {
  return (
    convertParsedRow(row, printed).error === 'range' &&
    !convertParsedRow(row, {...printed, isSwapped: true}).error
  );
}

/** True if no sign, letter or heading gives the hemisphere of `row` on `axis`. */
export function isUnsigned(
  row: ParsedRow,
  axis: GeoAxis,
  interpretation: Interpretation,
): boolean {
  return (
    interpretation.unit === 'degrees' &&
    !row.values[getValueIndex(row, axis, interpretation)]?.sign &&
    !findRowDirection(row, axis) &&
    !getLayout(row.row, interpretation)[axis]
  );
}

/** Lists the hypotheses, those that change the least first. */
function listPlacements(
  row: ParsedRow,
  printed: Interpretation,
  countryCodes: readonly string[],
): Placement[] {
  // A paper that prints one minus would have printed the other.
  const printsSigns = row.values.some(value => value?.sign);
  return (printsSigns ? [[]] : NEGATIONS).flatMap(negatedAxes =>
    [false, true].flatMap(isSwapped => {
      const interpretation = {...printed, isSwapped, negatedAxes};
      return negatedAxes.every(axis => isUnsigned(row, axis, interpretation))
        ? [
            {
              isSwapped,
              negatedAxes,
              fit: measureRowFit(row, interpretation, countryCodes),
            },
          ]
        : [];
    }),
  );
}

/** A claim is taken to be on land unless the paper speaks of the sea. */
function findBestFit(
  placements: readonly Placement[],
  {flags}: PageFacts,
): Placement | undefined {
  const costs = {
    inside: 0,
    border: 1,
    offshore: flags.includes('offshore') ? 0 : 2,
    outside: Infinity,
  };
  return findMinBy(placements, ({fit}) => costs[fit]);
}

export function choosePlacement(
  row: ParsedRow,
  printed: Interpretation,
  facts: PageFacts,
  origin: Origin,
): PlacementChoice {
  const placements =
    facts.countryCodes.length > 0
      ? listPlacements(row, printed, facts.countryCodes)
      : [];
  const fitsAsPrinted =
    placements.length > 0 && placements[0].fit !== 'outside';
  const eligible = placements.filter(
    ({isSwapped}) => !(isSwapped && fitsAsPrinted),
  );
  const placement = findBestFit(eligible, facts) ?? {
    isSwapped:
      isOutOfRange(row, printed) ||
      (origin === 'suriname_dutch' &&
        printed.unit === 'degrees' &&
        !convertParsedRow(row, {...printed, isSwapped: true}).error),
    negatedAxes: [],
    fit: 'outside',
  };
  return {
    placement,
    alternatives: placements.filter(
      other => other !== placement && other.fit === 'inside',
    ),
  };
}
