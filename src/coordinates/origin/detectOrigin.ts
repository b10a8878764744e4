import {convertParsedRow, hasPosition} from '../convert/convertRow';
import type {ParsedRow} from '../convert/parseRow';
import type {Interpretation, Origin} from '../derivationTypes';
import type {PageFacts} from '../tableSchema';
import {measureRegionFit} from './region';
import type {RegionFit} from './region';

export const SURINAME_CODE = 'SR';

export function measureRowFit(
  row: ParsedRow,
  interpretation: Interpretation,
  countryCodes: readonly string[],
): RegionFit {
  const corner = convertParsedRow(row, interpretation);
  return hasPosition(corner)
    ? measureRegionFit(corner, countryCodes)
    : 'outside';
}

function fitsSuriname(row: ParsedRow, printed: Interpretation): boolean {
  return [false, true].some(
    isSwapped =>
      measureRowFit(row, {...printed, isSwapped, negatedAxes: ['lng']}, [
        SURINAME_CODE,
      ]) !== 'outside',
  );
}

/**
 * Aruba, Saba and the Netherlands use the same headings, so Dutch words mean
 * Suriname only if the paper names it or the values fit it in either order.
 */
export function detectOrigin(
  centralRow: ParsedRow | undefined,
  printed: Interpretation,
  {flags, countryCodes}: PageFacts,
): Origin {
  if (!flags.includes('dutch')) {
    return 'generic';
  }
  const isSurinamese =
    countryCodes.includes(SURINAME_CODE) ||
    (centralRow !== undefined &&
      measureRowFit(centralRow, printed, countryCodes) === 'outside' &&
      fitsSuriname(centralRow, printed));
  return isSurinamese ? 'suriname_dutch' : 'generic';
}
