import {z} from 'zod';
import {
  claimKindSchema,
  MAX_POINT_COUNT,
  pointSchema,
} from '../../claims/point';
import type {LatLng} from '../../geo/types';
import {computeChecksum} from '../envelope';
import type {EnvelopeFormat} from '../envelope';

const DECIMAL_COUNT = 6;

const qrPartSchema = z
  .object({
    /** Covers the whole claim, so it also identifies the parts that belong together. */
    checksum: z.string(),
    /** Counts from 1. */
    part: z.int().positive(),
    partCount: z.int().max(MAX_POINT_COUNT),
    /** `name` and `points` are slices, which the scanner joins in part order. */
    name: z.string(),
    kind: claimKindSchema,
    points: z.array(z.tuple([pointSchema.shape.lat, pointSchema.shape.lng])),
  })
  .refine(({part, partCount}) => part <= partCount);
export type QrPart = z.infer<typeof qrPartSchema>;
export type QrPosition = [lat: number, lng: number];

export const QR_FORMAT: EnvelopeFormat<QrPart> = {
  name: 'cornerpost-qr',
  version: 1,
  bodySchema: qrPartSchema,
};

export function roundPosition({lat, lng}: LatLng): QrPosition {
  return [
    Number(lat.toFixed(DECIMAL_COUNT)),
    Number(lng.toFixed(DECIMAL_COUNT)),
  ];
}

export function computeQrChecksum({
  name,
  kind,
  points,
}: Pick<QrPart, 'name' | 'kind' | 'points'>): string {
  return computeChecksum([name, kind, points]);
}
