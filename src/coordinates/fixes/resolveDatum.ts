import {measureDistanceM} from '../../geo/geodesic';
import type {LatLng} from '../../geo/types';
import {convertParsedRow, hasPosition} from '../convert/convertRow';
import type {ParsedRow} from '../convert/parseRow';
import type {Fix, Interpretation, Warning} from '../derivationTypes';
import {WGS84_NAME} from '../facts/datumNames';
import {SURINAME_TM_ZONE_ID} from '../grid/projection';
import {measureRegionFit} from '../origin/region';
import type {PageFacts, UserChoices} from '../tableSchema';
import {DATUM_SHIFTS} from './datumShifts';
import type {DatumShift} from './datumShifts';

export interface FixResult {
  interpretation: Interpretation;
  fixes: Fix[];
  warnings: Warning[];
}

/** Prefers the shift for the country at `position`, then the datum's mean shift. */
function findShift(
  datumName: string,
  position: LatLng,
): DatumShift | undefined {
  const shifts = DATUM_SHIFTS.filter(shift => shift.datumName === datumName);
  return (
    shifts.find(
      ({countryCodes}) => measureRegionFit(position, countryCodes) === 'inside',
    ) ??
    shifts.find(({countryCodes}) => countryCodes.length === 0) ??
    shifts.find(
      ({countryCodes}) =>
        measureRegionFit(position, countryCodes) !== 'outside',
    )
  );
}

function listDatumNames(
  {datumNames}: PageFacts,
  {zoneId}: Interpretation,
): string[] {
  // Suriname TM is defined on the Zanderij datum only.
  return datumNames.length === 0 && zoneId === SURINAME_TM_ZONE_ID
    ? ['Zanderij']
    : datumNames;
}

/** Shifts a named old datum to WGS84, or warns where that cannot be trusted. */
export function resolveDatum(
  row: ParsedRow,
  interpretation: Interpretation,
  facts: PageFacts,
  choices: UserChoices,
): FixResult {
  const datumNames = listDatumNames(facts, interpretation);
  const datumName = datumNames.find(name => name !== WGS84_NAME);
  if (datumName === undefined) {
    return {interpretation, fixes: [], warnings: []};
  }
  const corner = convertParsedRow(row, interpretation);
  const datumShift = hasPosition(corner)
    ? findShift(datumName, corner)
    : undefined;
  const shifted = {...interpretation, datumShift: datumShift ?? null};
  const shiftedCorner = convertParsedRow(row, shifted);
  if (!datumShift || !hasPosition(corner) || !hasPosition(shiftedCorner)) {
    const awaitsPosition =
      !hasPosition(corner) &&
      DATUM_SHIFTS.some(shift => shift.datumName === datumName);
    return {
      interpretation,
      fixes: [],
      warnings: awaitsPosition
        ? []
        : [{kind: 'datum', datumName, isAmbiguous: false}],
    };
  }
  const isReverted = choices.revertedFixes.includes('datum');
  return {
    interpretation: isReverted ? interpretation : shifted,
    fixes: [
      {
        kind: 'datum',
        datumName,
        shiftM: measureDistanceM(corner, shiftedCorner),
        isReverted,
      },
    ],
    warnings:
      datumNames.length > 1 && !isReverted
        ? [{kind: 'datum', datumName, isAmbiguous: true}]
        : [],
  };
}
