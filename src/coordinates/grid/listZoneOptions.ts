import {convertParsedRow, hasPosition} from '../convert/convertRow';
import type {ZoneOption} from '../derivationTypes';
import {isOutOfRange} from '../fixes/choosePlacement';
import {SURINAME_CODE} from '../origin/detectOrigin';
import {findCountryCode} from '../origin/region';
import {readTable} from '../readTable';
import type {CornerTable, UserChoices} from '../tableSchema';
import {listPrintedZoneIds} from './resolveZone';
import {ZONE_IDS} from './zones';

/** Lists every zone with the country that it lands in: likely, then land, then sea. */
export function listZoneOptions(
  table: CornerTable,
  choices: UserChoices,
): ZoneOption[] {
  const {rows, gridRow, printed, facts} = readTable(table, choices);
  if (!gridRow) {
    return ZONE_IDS.map(id => ({id, countryCode: null, isLikely: false}));
  }
  const printedIds = listPrintedZoneIds(rows, gridRow, printed, facts);
  const isDutchOnly =
    facts.countryCodes.length === 0 && facts.flags.includes('dutch');
  const namedCodes = isDutchOnly ? [SURINAME_CODE] : facts.countryCodes;
  const isAutoSwapped =
    isOutOfRange(gridRow, printed) && !choices.revertedFixes.includes('swap');
  const isSwapped = isAutoSwapped !== choices.isManuallySwapped;

  return ZONE_IDS.map(id => {
    const corner = convertParsedRow(gridRow, {
      ...printed,
      isSwapped,
      zoneId: id,
      isZoneChosen: true,
    });
    const countryCode = hasPosition(corner) ? findCountryCode(corner) : null;
    const isPrinted = printedIds.includes(id);
    const isNamed = countryCode !== null && namedCodes.includes(countryCode);
    const rank =
      2 * (Number(isPrinted) + Number(isNamed)) + Number(countryCode !== null);
    return {option: {id, countryCode, isLikely: isPrinted || isNamed}, rank};
  })
    .sort((a, b) => b.rank - a.rank)
    .map(({option}) => option);
}
