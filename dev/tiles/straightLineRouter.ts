import {toLngLat} from '../../src/map/camera';
import type {Router} from '../../src/tiles/services';

/** Answers with a road that runs straight, or rejects while `isFailing()` is true. */
export function createStraightLineRouter(isFailing = () => false): Router {
  return {
    host: 'localhost',
    async route(from, to) {
      if (isFailing()) {
        throw new Error('Simulated routing failure');
      }
      return {type: 'LineString', coordinates: [from, to].map(toLngLat)};
    },
  };
}
