import type {Origin} from '../derivationTypes';
import {SURINAME_CODE} from '../origin/detectOrigin';
import type {PrintedTable} from '../readTable';
import type {PageFacts, UserChoices} from '../tableSchema';
import {findPlacementWarnings} from '../warnings/placementWarnings';
import {applyPlacement, listPlacementFixes} from './applyPlacement';
import {choosePlacement} from './choosePlacement';
import {resolveDatum} from './resolveDatum';
import type {FixResult} from './resolveDatum';

function addImpliedCountry(facts: PageFacts, origin: Origin): PageFacts {
  return origin === 'suriname_dutch'
    ? {
        ...facts,
        countryCodes: [...new Set([SURINAME_CODE, ...facts.countryCodes])],
      }
    : facts;
}

/** Decides the swap, hemisphere and datum fixes, and applies those not reverted. */
export function applyFixes(
  table: PrintedTable,
  origin: Origin,
  choices: UserChoices,
): FixResult {
  const {centralRow, printed} = table;
  if (!centralRow) {
    return {
      interpretation: applyPlacement(printed, undefined, choices),
      fixes: [],
      warnings: [],
    };
  }
  const facts = addImpliedCountry(table.facts, origin);
  const choice = choosePlacement(centralRow, printed, facts, origin);
  const placed = applyPlacement(printed, choice.placement, choices);
  const datum = resolveDatum(centralRow, placed, facts, choices);
  return {
    interpretation: datum.interpretation,
    fixes: listPlacementFixes(
      centralRow,
      printed,
      choice.placement,
      {origin, countryCodes: facts.countryCodes},
      choices,
    ).concat(datum.fixes),
    warnings: findPlacementWarnings({
      rows: table.rows,
      centralRow,
      facts,
      interpretation: placed,
      choice,
    }).concat(datum.warnings),
  };
}
