import type {Warning} from '../derivationTypes';
import type {PrintedTable} from '../readTable';

const POINT_DMS_PATTERN = /^\D*\d{1,3}[.,][0-5]\d(?:([0-5]\d)\d{0,3})?\D*$/;
/** True decimals fit the pattern 36% of the time: ten of them, once in 27,000 tables. */
const MIN_DISTINCT_VALUE_COUNT = 10;
const GRATICULE_STEP_SECONDS = 15;

/** Warns where `102.1030` may be 102°10'30", as Chinese licences and calculators write it. */
function findPointDmsWarnings({rows, facts}: PrintedTable): Warning[] {
  if (
    rows.length === 0 ||
    !rows.every(({row}) =>
      row.values.every(text => POINT_DMS_PATTERN.test(text)),
    )
  ) {
    return [];
  }
  const seconds = [...new Set(rows.flatMap(({row}) => row.values))]
    .map(text => Number(POINT_DMS_PATTERN.exec(text)?.[1]))
    .filter(value => value > 0);
  const isOnGraticule =
    seconds.length >= (facts.countryCodes.includes('CN') ? 1 : 3) &&
    seconds.every(value => value % GRATICULE_STEP_SECONDS === 0);
  const isSuspect =
    facts.flags.includes('pointDms') ||
    isOnGraticule ||
    seconds.length >= MIN_DISTINCT_VALUE_COUNT;
  return isSuspect ? [{kind: 'notation'}] : [];
}

/** Warns where numbers that were read as decimal degrees may be something else. */
export function findNotationWarnings(table: PrintedTable): Warning[] {
  const isInGrads =
    table.facts.flags.includes('grads') &&
    table.printed.unit === 'degrees' &&
    table.centralRow?.values[0]?.angle?.partCount === 1;
  return isInGrads ? [{kind: 'grads'}] : findPointDmsWarnings(table);
}
