import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {sourcePhotoSchema} from '../capture/sourcePhoto';
import {cornerTableSchema, userChoicesSchema} from '../coordinates/tableSchema';
import {measurePolygon} from '../geo/geodesic';
import type {Collection} from '../storage/records';
import {
  claimKindSchema,
  MAX_POINT_COUNT,
  MIN_POLYGON_POINT_COUNT,
  pointSchema,
} from './point';
import type {ClaimKind, Point} from './point';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 10_000;

/** Counts code points, so a rare Chinese character counts as one. */
export const claimNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine(
    name => [...name].length <= MAX_NAME_LENGTH,
    `name must have at most ${MAX_NAME_LENGTH} characters`,
  );

export function getMinPointCount(kind: ClaimKind): number {
  return kind === 'polygon' ? MIN_POLYGON_POINT_COUNT : 1;
}

export const claimSchema = z.object({
  id: z.uuid(),
  name: claimNameSchema,
  kind: claimKindSchema,
  points: z.array(pointSchema).max(MAX_POINT_COUNT),
  areaM2: z.number(),
  perimeterM: z.number(),
  cornerCount: z.int(),
  notes: z.string(),
  originDetected: z.enum(['generic', 'suriname_dutch']),
  autoFixApplied: z.boolean(),
  autoFixReverted: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** A deleted claim stays as a tombstone, so that sync can propagate it. */
  deleted: z.boolean(),
  /** A random id for each edit, oldest first. Orders versions without a clock. */
  revisionIds: z.array(z.string()).min(1),
  /** The id of the first of `source.photos`. Device-local. */
  sourcePhotoId: z.uuid().optional(),
  /** The input from which Review derived `points`. Device-local. */
  source: z
    .object({
      table: cornerTableSchema,
      choices: userChoicesSchema,
      photos: z.array(sourcePhotoSchema),
    })
    .optional(),
});
export type Claim = z.infer<typeof claimSchema>;

export const claimCollection: Collection<Claim> = {
  name: 'claim',
  schema: claimSchema,
  getId: claim => claim.id,
};

type ClaimMeasurements = Pick<Claim, 'areaM2' | 'perimeterM' | 'cornerCount'>;
type GeneratedField =
  keyof ClaimMeasurements | 'id' | 'createdAt' | 'updatedAt' | 'revisionIds';

export type ClaimChanges = Partial<Omit<Claim, GeneratedField>>;
export type ClaimInput = ClaimChanges & Pick<Claim, 'name' | 'kind' | 'points'>;

export function measureClaim(
  kind: ClaimKind,
  points: readonly Point[],
): ClaimMeasurements {
  return {
    ...measurePolygon(kind === 'polygon' ? points : []),
    cornerCount: points.length,
  };
}

/**
 * Returns the next revision of `claim`.
 * @throws if the result is invalid, so that an unloadable record is never stored.
 */
export function reviseClaim(
  claim: Omit<Claim, keyof ClaimMeasurements | 'updatedAt'>,
  changes: ClaimChanges,
): Claim {
  const revised = {...claim, ...changes};
  const {kind, points, deleted} = revised;
  if (!deleted && points.length < getMinPointCount(kind)) {
    throw new RangeError(
      `kind "${kind}" needs at least ${getMinPointCount(kind)} points; received ${points.length}`,
    );
  }
  return claimSchema.parse({
    ...revised,
    ...measureClaim(kind, points),
    updatedAt: new Date().toISOString(),
    revisionIds: [...claim.revisionIds, createUuid()],
  });
}

export function buildClaim(input: ClaimInput): Claim {
  return reviseClaim(
    {
      id: createUuid(),
      notes: '',
      originDetected: 'generic',
      autoFixApplied: false,
      autoFixReverted: false,
      createdAt: new Date().toISOString(),
      deleted: false,
      revisionIds: [],
      ...input,
    },
    {},
  );
}
