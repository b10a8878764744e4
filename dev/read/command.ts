import {DEFAULT_CHOICES, deriveCorners} from '../../src/coordinates';
import {getErrorCode, getErrorMessage} from '../../src/util/errors';
import {parseArguments, USAGE} from './arguments';
import type {ReadArguments} from './arguments';
import {loadTable} from './loadTable';
import type {ReadingServices} from './loadTable';
import {createReport} from './report';

const EXIT_SUCCESS = 0;
const EXIT_REFUSED_FILE = 1;
const EXIT_USAGE = 2;

type Output = Pick<Console, 'log' | 'error'>;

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
    const startMs = performance.now();
    try {
      const derivation = deriveCorners(await loadTable(file, services), {
        ...DEFAULT_CHOICES,
        zoneId: options.zone,
      });
      const ms = Math.round(performance.now() - startMs);
      output.log(JSON.stringify({file, ...createReport(derivation), ms}));
    } catch (error) {
      output.log(
        JSON.stringify({
          file,
          error: getErrorMessage(error),
          code: getErrorCode(error),
        }),
      );
      exitCode = EXIT_REFUSED_FILE;
    }
  }
  return exitCode;
}
