import axios from 'axios';
import {z} from 'zod';
import type {LatLng} from '../../geo/types';
import type {Router} from '../services';
import {lineStringSchema} from './lineString';

const responseSchema = z.object({
  code: z.literal('Ok'),
  routes: z.array(z.object({geometry: lineStringSchema})).min(1),
});

/** Fixed notation, because OSRM rejects an exponent such as 1e-7. */
function formatWaypoint({lat, lng}: LatLng): string {
  return `${lng.toFixed(6)},${lat.toFixed(6)}`;
}

export function createOsrmRouter(baseUrl: string): Router {
  return {
    host: new URL(baseUrl).hostname,
    async route(from, to, signal) {
      const response = await axios.get<unknown>(
        `/route/v1/driving/${formatWaypoint(from)};${formatWaypoint(to)}`,
        {
          baseURL: baseUrl,
          params: {overview: 'full', geometries: 'geojson'},
          signal,
        },
      );
      return responseSchema.parse(response.data).routes[0].geometry;
    },
  };
}
