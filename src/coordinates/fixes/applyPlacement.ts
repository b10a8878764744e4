import type {ParsedRow} from '../convert/parseRow';
import type {Fix, Interpretation, Origin} from '../derivationTypes';
import {measureRowFit} from '../origin/detectOrigin';
import type {UserChoices} from '../tableSchema';
import {isOutOfRange} from './choosePlacement';
import type {Placement} from './choosePlacement';

const NEGATIVE_HEMISPHERES = {lat: 'south', lng: 'west'} as const;

/** Applies the parts of `placement` that are not reverted, then the manual swap. */
export function applyPlacement(
  printed: Interpretation,
  placement: Placement | undefined,
  {revertedFixes, isManuallySwapped}: UserChoices,
): Interpretation {
  const isAutoSwapped =
    Boolean(placement?.isSwapped) && !revertedFixes.includes('swap');
  return {
    ...printed,
    isSwapped: isAutoSwapped !== isManuallySwapped,
    negatedAxes:
      placement && !revertedFixes.includes('hemisphere')
        ? placement.negatedAxes
        : [],
  };
}

function findLandingCountry(
  row: ParsedRow,
  interpretation: Interpretation,
  {fit}: Placement,
  countryCodes: readonly string[],
): string | undefined {
  return fit === 'outside'
    ? undefined
    : countryCodes.find(
        code => measureRowFit(row, interpretation, [code]) === fit,
      );
}

/** Describes `placement` as the fixes that Review shows as banners. */
export function listPlacementFixes(
  row: ParsedRow,
  printed: Interpretation,
  placement: Placement,
  {origin, countryCodes}: {origin: Origin; countryCodes: readonly string[]},
  {revertedFixes}: UserChoices,
): Fix[] {
  const {isSwapped, negatedAxes} = placement;
  const countryCode = findLandingCountry(
    row,
    {...printed, isSwapped, negatedAxes},
    placement,
    countryCodes,
  );
  const fixes: Fix[] = [];
  if (isSwapped) {
    const genericTrigger = isOutOfRange(row, printed) ? 'range' : 'region';
    const trigger = origin === 'suriname_dutch' ? 'suriname' : genericTrigger;
    fixes.push({
      kind: 'swap',
      trigger,
      countryCode,
      isReverted: revertedFixes.includes('swap'),
    });
  }
  if (negatedAxes.length > 0 && countryCode) {
    const hemispheres = negatedAxes.map(axis => NEGATIVE_HEMISPHERES[axis]);
    fixes.push({
      kind: 'hemisphere',
      hemispheres,
      countryCode,
      isReverted: revertedFixes.includes('hemisphere'),
    });
  }
  return fixes;
}
