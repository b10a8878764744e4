import {parseArgs} from 'node:util';
import {z} from 'zod';

export const USAGE =
  'Usage: npm run -s read -- [--zone 21N] [--as kml|gpx] FILE...';

const argumentsSchema = z.object({
  filePaths: z.array(z.string()).min(1, 'Expected at least one FILE'),
  zone: z
    .string()
    .toUpperCase()
    .regex(/^([1-9]|[1-5]\d|60)[NS]$/, '--zone must be 1 to 60, then N or S')
    .optional(),
  as: z.enum(['kml', 'gpx'], '--as must be kml or gpx').optional(),
});

export type ReadArguments = z.infer<typeof argumentsSchema>;

export function parseArguments(args: string[]): ReadArguments {
  const {values, positionals} = parseArgs({
    args,
    options: {zone: {type: 'string'}, as: {type: 'string'}},
    allowPositionals: true,
  });
  const result = argumentsSchema.safeParse({...values, filePaths: positionals});
  if (!result.success) {
    throw new Error(result.error.issues[0].message);
  }
  return result.data;
}
