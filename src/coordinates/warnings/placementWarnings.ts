import type {LatLng} from '../../geo/types';
import {convertParsedRow, hasPosition} from '../convert/convertRow';
import type {ParsedRow} from '../convert/parseRow';
import {getFirstAxis, getLayout} from '../convert/rowLayout';
import type {Corner, Interpretation, Warning} from '../derivationTypes';
import {isUnsigned} from '../fixes/choosePlacement';
import type {PlacementChoice} from '../fixes/choosePlacement';
import {
  findCountryCode,
  findMirroredAxis,
  measureRegionFit,
} from '../origin/region';
import type {GeoAxis, PageFacts} from '../tableSchema';

interface PlacementContext {
  rows: readonly ParsedRow[];
  centralRow: ParsedRow;
  facts: PageFacts;
  interpretation: Interpretation;
  choice: PlacementChoice;
}

const AXES: GeoAxis[] = ['lat', 'lng'];

/** A zone on the row, as in `21N 245883 688950`, stands before the easting. */
function isOrderAssumed({
  centralRow,
  interpretation,
}: PlacementContext): boolean {
  const {row, values} = centralRow;
  return (
    row.rawText !== '' &&
    !values[0]?.zone &&
    Boolean(getLayout(row, interpretation).isOrderAssumed)
  );
}

/** On a photo, headings that were not found may be there and unread. */
function isHeadingUnread(context: PlacementContext): boolean {
  const {region, layoutIndex = 0} = context.centralRow.row;
  const hasGridHeadings = context.facts.layouts[layoutIndex]?.unit === 'metres';
  return (
    (region !== undefined || context.facts.flags.includes('unknownHeading')) &&
    isOrderAssumed(context) &&
    !hasGridHeadings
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
  position: Corner & LatLng,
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

  const isUnconfirmed =
    unsignedAxes.length > 0 ||
    isOrderAssumed(context) ||
    position.format === 'utm' ||
    centralRow.row.region !== undefined;
  if (
    isUnconfirmed &&
    !flags.includes('offshore') &&
    findCountryCode(position) === null
  ) {
    return [{kind: 'sea'}];
  }
  if (flags.includes('unknownHeading') && isOrderAssumed(context)) {
    return [{kind: 'axisOrder'}];
  }
  const mirroredAxis =
    mayOmitSigns(context, position) &&
    !interpretation.isSwapped &&
    findMirroredAxis(position, unsignedAxes);
  if (mirroredAxis) {
    return [{kind: 'hemisphere', axis: mirroredAxis}];
  }

  const swapped =
    isHeadingUnread(context) &&
    convertParsedRow(centralRow, {
      ...interpretation,
      isSwapped: !interpretation.isSwapped,
    });
  return swapped && hasPosition(swapped) && findCountryCode(swapped)
    ? [{kind: 'axisOrder'}]
    : [];
}

/** A positive decimal is north or east by convention. Bare DMS has no such convention. */
function mayOmitSigns(context: PlacementContext, {format}: Corner): boolean {
  const {centralRow, facts, choice} = context;
  return (
    choice.placement.negatedAxes.length > 0 ||
    facts.flags.includes('ambiguousDash') ||
    ((format === 'dms' || isHeadingUnread(context)) &&
      !centralRow.values.some(value => value?.sign))
  );
}

/** Lists the unsigned axes on which either sign lands in a named country. */
function findOpenAxes(
  context: PlacementContext,
  corner: Corner & LatLng,
): GeoAxis[] {
  const {placement, alternatives} = context.choice;
  const isOpen = (axis: GeoAxis) =>
    alternatives.some(
      ({isSwapped, negatedAxes}) =>
        isSwapped === placement.isSwapped &&
        negatedAxes.includes(axis) !== placement.negatedAxes.includes(axis),
    );
  // The first country named is the issuer; a later one may be the holder's.
  const isInLaterCountry =
    measureRegionFit(corner, context.facts.countryCodes.slice(0, 1)) ===
    'outside';
  return isInLaterCountry || mayOmitSigns(context, corner)
    ? listUnsignedAxes(context).filter(isOpen)
    : [];
}

function isOrderOpen(context: PlacementContext): boolean {
  const {placement, alternatives} = context.choice;
  const isUnexpectedlyOffshore =
    placement.fit === 'offshore' && !context.facts.flags.includes('offshore');
  const followsGridConvention =
    context.interpretation.unit === 'metres' && !isHeadingUnread(context);
  return (
    alternatives.some(({isSwapped}) => isSwapped !== placement.isSwapped) &&
    (placement.isSwapped ||
      isUnexpectedlyOffshore ||
      (isOrderAssumed(context) && !followsGridConvention))
  );
}

/** Warns where `A-0.6` would be as plausible if its minus were only a dash. */
function checkJoinedMinus(
  {centralRow, facts: {flags, countryCodes}, interpretation}: PlacementContext,
  position: LatLng,
): Warning[] {
  if (!flags.includes('joinedMinus') || !centralRow.values[0]?.sign) {
    return [];
  }
  const axis = getFirstAxis(centralRow, interpretation);
  const mirrored = {...position, [axis]: -position[axis]};
  const isPlausible =
    countryCodes.length > 0
      ? measureRegionFit(mirrored, countryCodes) === 'inside'
      : findCountryCode(mirrored) !== null;
  return isPlausible ? [{kind: 'hemisphere', axis}] : [];
}

/** Checks where the table as a whole lands. */
export function findPlacementWarnings(context: PlacementContext): Warning[] {
  const {countryCodes, flags} = context.facts;
  const corner = convertParsedRow(context.centralRow, context.interpretation);
  if (!hasPosition(corner) || flags.includes('savedPoints')) {
    return [];
  }
  const dashWarnings = checkJoinedMinus(context, corner);
  if (dashWarnings.length > 0) {
    return dashWarnings;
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
