import {z} from 'zod';
import {claimSchema, getMinPointCount} from '../claims/claim';
import {
  computeChecksum,
  decodeEnvelope,
  encodeEnvelope,
} from '../exchange/envelope';
import type {DecodeResult} from '../exchange/envelope';

/** Leaves out device-local fields, and measurements, which each device computes. */
const syncedClaimSchema = claimSchema
  .pick({
    id: true,
    name: true,
    kind: true,
    points: true,
    notes: true,
    originDetected: true,
    autoFixApplied: true,
    autoFixReverted: true,
    createdAt: true,
    updatedAt: true,
    deleted: true,
  })
  // A revision id can become a conflict copy's id, and so part of a file name.
  .extend({revisionIds: z.array(z.uuid()).min(1)})
  .refine(
    ({deleted, kind, points}) =>
      deleted || points.length >= getMinPointCount(kind),
  );
export type SyncedClaim = z.infer<typeof syncedClaimSchema>;

const CLAIM_FILE_FORMAT = {
  name: 'cornerpost-claim',
  version: 1,
  // The checksum covers `claim` as written, so key order must survive parsing.
  bodySchema: z.object({
    checksum: z.string(),
    claim: z.record(z.string(), z.unknown()),
  }),
};

export function encodeClaimFile(fullClaim: SyncedClaim): string {
  const claim = syncedClaimSchema.parse(fullClaim);
  return encodeEnvelope(CLAIM_FILE_FORMAT, {
    checksum: computeChecksum(claim),
    claim,
  });
}

export function decodeClaimFile(text: string): DecodeResult<SyncedClaim> {
  const decoded = decodeEnvelope(CLAIM_FILE_FORMAT, text);
  if ('failure' in decoded) {
    return decoded;
  }
  const {checksum, claim} = decoded.value;
  const parsed = syncedClaimSchema.safeParse(claim);
  return parsed.success && computeChecksum(claim) === checksum
    ? {value: parsed.data}
    : {failure: 'damaged'};
}
