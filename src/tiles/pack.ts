import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import type {Collection} from '../storage/records';
import {listBoxTiles} from './geometry/boxTiles';
import {listCorridorTiles} from './geometry/corridorTiles';
import type {Tile} from './geometry/tile';
import {lineStringSchema, toLatLng} from './routing/lineString';

export const MAX_PACK_TILE_COUNT = 20_000;

const countSchema = z.int().nonnegative();

const packPlanSchema = z.object({
  claimId: z.uuid().optional(),
  kind: z.enum(['route', 'claim', 'area']),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** Starts at the user's position and ends at the claim's centroid. */
  corridor: lineStringSchema.optional(),
  routeMode: z.enum(['driving', 'straight']).optional(),
  minZoom: countSchema,
  maxZoom: countSchema,
  tileCount: countSchema.max(MAX_PACK_TILE_COUNT),
});
export type PackPlan = z.infer<typeof packPlanSchema>;

const tilePackSchema = packPlanSchema.extend({
  id: z.uuid(),
  /** Increases with each new pack. Orders packs without a clock. */
  sequence: countSchema,
  state: z.enum([
    'pending',
    'downloading',
    'complete',
    'failed',
    'stale',
    'cancelled',
  ]),
  doneCount: countSchema,
  failedCount: countSchema,
  bytes: countSchema,
  /** When the counts were last compared with the disk. */
  verifiedAt: z.iso.datetime().optional(),
  /** Set while the state is 'failed'. */
  failure: z.enum(['tiles', 'diskFull', 'storage']).optional(),
  /** Set on a failed pack that is whole up to this zoom, where the imagery ends. */
  availableZoom: countSchema.optional(),
});
export type TilePack = z.infer<typeof tilePackSchema>;
export type PackFailure = NonNullable<TilePack['failure']>;

/** The changes that clear a pack's failure. */
export const NO_FAILURE = {
  failedCount: 0,
  failure: undefined,
  availableZoom: undefined,
};

export const packCollection: Collection<TilePack> = {
  name: 'pack',
  schema: tilePackSchema,
  getId: pack => pack.id,
};

/** @throws if `plan` is invalid, as when it exceeds MAX_PACK_TILE_COUNT. */
export function buildPack(plan: PackPlan, sequence: number): TilePack {
  return {
    ...packPlanSchema.parse(plan),
    id: createUuid(),
    sequence,
    state: 'pending',
    doneCount: 0,
    failedCount: 0,
    bytes: 0,
  };
}

export function isPackQueued({state}: TilePack): boolean {
  return state === 'pending' || state === 'downloading';
}

export function isPackUnfinished({state}: TilePack): boolean {
  return state !== 'complete' && state !== 'cancelled';
}

/** Lists the pack's tiles, lowest zoom first. */
export function listPackTiles({
  bbox,
  corridor,
  minZoom,
  maxZoom,
}: Omit<PackPlan, 'tileCount'>): Tile[] {
  return corridor
    ? listCorridorTiles(corridor.coordinates.map(toLatLng), minZoom, maxZoom)
    : listBoxTiles(bbox, maxZoom);
}
