import type {Position} from 'geojson';
import {z} from 'zod';
import type {LatLng} from '../../geo/types';

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z
    .array(
      z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]),
    )
    .min(2),
});

export function toLatLng([lng, lat]: Position): LatLng {
  return {lat, lng};
}
