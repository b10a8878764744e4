import {getRowZone, readGridValueM} from '../convert/convertMetres';
import type {ParsedRow} from '../convert/parseRow';
import type {Interpretation} from '../derivationTypes';
import {measureRowFit} from '../origin/detectOrigin';
import type {PageFacts, UserChoices} from '../tableSchema';
import {SURINAME_TM_ZONE_ID} from './projection';
import {ZONE_IDS, listZoneReadings} from './zones';

/** Returns every zone that the paper's own words allow. */
export function listPrintedZoneIds(
  rows: readonly ParsedRow[],
  gridRow: ParsedRow,
  printed: Interpretation,
  facts: PageFacts,
): string[] {
  const northingM = readGridValueM(gridRow, 'lat', printed) ?? 0;
  const rowZone = getRowZone(gridRow) ?? rows.map(getRowZone).find(Boolean);
  const readings = (rowZone ? [rowZone] : facts.zones).map(zone =>
    listZoneReadings(zone, northingM),
  );
  // "Zone 19" adds nothing on a paper that also says "19S".
  const definiteIds = readings.filter(ids => ids.length === 1).flat();
  const openIds = readings
    .filter(ids => !ids.some(id => definiteIds.includes(id)))
    .flat();
  const nationalIds = facts.flags.includes('surinameTm')
    ? [SURINAME_TM_ZONE_ID]
    : [];
  return [...new Set([...definiteIds, ...openIds, ...nationalIds])];
}

/** Returns the user's zone, else the paper's. `zoneId` is null if it is open. */
export function resolveZone(
  rows: readonly ParsedRow[],
  gridRow: ParsedRow,
  printed: Interpretation,
  facts: PageFacts,
  choices: UserChoices,
): Pick<Interpretation, 'zoneId' | 'isZoneChosen'> {
  if (choices.zoneId !== undefined && ZONE_IDS.includes(choices.zoneId)) {
    return {zoneId: choices.zoneId, isZoneChosen: true};
  }
  const printedIds = listPrintedZoneIds(rows, gridRow, printed, facts);
  const landsInRegion = (zoneId: string) =>
    [false, true].some(
      isSwapped =>
        measureRowFit(
          gridRow,
          {...printed, zoneId, isSwapped},
          facts.countryCodes,
        ) !== 'outside',
    );
  const possibleIds =
    printedIds.length > 1 ? printedIds.filter(landsInRegion) : printedIds;
  return {
    zoneId: possibleIds.length === 1 ? possibleIds[0] : null,
    isZoneChosen: false,
  };
}
