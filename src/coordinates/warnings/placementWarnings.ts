import type {LatLng} from '../../geo/types';
import {convertParsedRow, hasPosition} from '../convert/convertRow';
import type {ParsedRow} from '../convert/parseRow';
import {getLayout} from '../convert/rowLayout';
import type {Corner, Interpretation, Warning} from '../derivationTypes';
import {isUnsigned} from '../fixes/choosePlacement';
import type {PlacementChoice} from '../fixes/choosePlacement';
import {findCountryCode, measureRegionFit} from '../origin/region';
import type {GeoAxis, PageFacts} from '../tableSchema';

interface PlacementContext {
  rows: readonly ParsedRow[];
  centralRow: ParsedRow;
  facts: PageFacts;
  interpretation: Interpretation;
  choice: PlacementChoice;
}

const AXES: GeoAxis[] = ['lat', 'lng'];

function isOrderAssumed({
  centralRow: {row},
  interpretation,
}: PlacementContext): boolean {
  return (
    row.rawText !== '' && Boolean(getLayout(row, interpretation).isOrderAssumed)
  );
}

function listUnsignedAxes({rows, interpretation}: PlacementContext): GeoAxis[] {
  return AXES.filter(axis =>
    rows.every(row => isUnsigned(row, axis, interpretation)),
  );
}

/** With no country to check against, only the paper's own gaps can be reported. */
function checkWithoutRegion(
  context: PlacementContext,
  position: LatLng,
): Warning[] {
  const {
    centralRow,
    facts: {flags},
    interpretation,
  } = context;
  const unsignedAxes = listUnsignedAxes(context);
  const isLanguageKnown = flags.includes('dutch') || flags.includes('romance');
  if (
    getLayout(centralRow.row, interpretation).lng === 'O' &&
    !isLanguageKnown
  ) {
    return [{kind: 'hemisphere', axis: 'lng'}];
  }
  if (flags.includes('ambiguousDash') && unsignedAxes.length > 0) {
    return unsignedAxes.map(axis => ({kind: 'hemisphere', axis}));
  }
  const isUnconfirmed = unsignedAxes.length > 0 || isOrderAssumed(context);
  if (
    isUnconfirmed &&
    !flags.includes('offshore') &&
    findCountryCode(position) === null
  ) {
    return [{kind: 'sea'}];
  }
  // On a photo, the headings may be there and unread.
  return isOrderAssumed(context) &&
    centralRow.row.region &&
    !interpretation.isSwapped
    ? [{kind: 'axisOrder'}]
    : [];
}

/**
 * A positive decimal is north or east by convention. That does not hold for
 * bare DMS, or on a paper that has already left out one sign.
 */
function findOpenAxes(context: PlacementContext, corner: Corner): GeoAxis[] {
  const {placement, alternatives} = context.choice;
  const unsignedAxes = listUnsignedAxes(context);
  const hasPrintedSign = context.centralRow.values.some(value => value?.sign);
  const omitsSigns =
    placement.negatedAxes.length > 0 ||
    context.facts.flags.includes('ambiguousDash') ||
    (corner.format === 'dms' && !hasPrintedSign);
  return unsignedAxes.filter(
    axis =>
      omitsSigns &&
      alternatives.some(
        ({isSwapped, negatedAxes}) =>
          isSwapped === placement.isSwapped &&
          negatedAxes.includes(axis) !== placement.negatedAxes.includes(axis),
      ),
  );
}

function isOrderOpen(context: PlacementContext): boolean {
  const {placement, alternatives} = context.choice;
  const isUnexpectedlyOffshore =
    placement.fit === 'offshore' && !context.facts.flags.includes('offshore');
  const isPastedGrid =
    context.interpretation.unit === 'metres' && !context.centralRow.row.region;
  const hasHeadings =
    context.facts.layouts[context.centralRow.row.layoutIndex ?? 0]
      ?.firstAxis !== undefined;
  const followsGridConvention =
    context.interpretation.unit === 'metres' && (isPastedGrid || hasHeadings);
  return (
    alternatives.some(({isSwapped}) => isSwapped !== placement.isSwapped) &&
    (placement.isSwapped ||
      isUnexpectedlyOffshore ||
      (isOrderAssumed(context) && !followsGridConvention))
  );
}

/** Checks where the table as a whole lands. */
export function findPlacementWarnings(context: PlacementContext): Warning[] {
  const {countryCodes, flags} = context.facts;
  const corner = convertParsedRow(context.centralRow, context.interpretation);
  if (!hasPosition(corner) || flags.includes('savedPoints')) {
    return [];
  }
  if (countryCodes.length === 0) {
    return checkWithoutRegion(context, corner);
  }
  if (measureRegionFit(corner, countryCodes) === 'outside') {
    return [{kind: 'region', countryCode: countryCodes[0]}];
  }
  const warnings = findOpenAxes(context, corner).map((axis): Warning => ({
    kind: 'hemisphere',
    axis,
  }));
  return isOrderOpen(context) ? [...warnings, {kind: 'axisOrder'}] : warnings;
}
