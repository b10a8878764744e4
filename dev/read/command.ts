import path from 'node:path';
import {DEFAULT_CHOICES, deriveCorners} from '../../src/coordinates';
import {getErrorCode, getErrorMessage} from '../../src/util/errors';
import {parseArguments, USAGE} from './arguments';
import type {ReadArguments} from './arguments';
import {exportDerivation} from './exportDerivation';
import {loadTable} from './loadTable';
import type {ReadingServices} from './loadTable';
import {createReport} from './report';

const EXIT_SUCCESS = 0;
const EXIT_REFUSED_FILE = 1;
const EXIT_USAGE = 2;

type Output = Pick<Console, 'log' | 'error'>;

async function printFile(
  file: string,
  options: ReadArguments,
  services: ReadingServices,
  output: Output,
): Promise<void> {
  const startMs = performance.now();
  const derivation = deriveCorners(await loadTable(file, services), {
    ...DEFAULT_CHOICES,
    zoneId: options.zone,
  });
  const report = createReport(derivation);
  if (options.as) {
    output.log(exportDerivation(derivation, path.parse(file).name, options.as));
    for (const warning of report.warnings) {
      output.error(JSON.stringify({file, warning}));
    }
  } else {
    const ms = Math.round(performance.now() - startMs);
    output.log(JSON.stringify({file, ...report, ms}));
  }
}

/** Runs `read` with command-line `args`, and returns the exit code. */
export async function runReadCommand(
  args: string[],
  services: ReadingServices,
  output: Output,
): Promise<number> {
  let options: ReadArguments;
  try {
    options = parseArguments(args);
  } catch (error) {
    output.error(`${getErrorMessage(error)}\n${USAGE}`);
    return EXIT_USAGE;
  }

  let exitCode = EXIT_SUCCESS;
  for (const file of options.filePaths) {
    try {
      await printFile(file, options, services, output);
    } catch (error) {
      // Standard output must hold nothing but the export.
      const level = options.as ? 'error' : 'log';
      const code = getErrorCode(error);
      output[level](
        JSON.stringify({file, error: getErrorMessage(error), code}),
      );
      exitCode = EXIT_REFUSED_FILE;
    }
  }
  return exitCode;
}
