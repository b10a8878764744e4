import type {ServerResponse} from 'node:http';
import sharp from 'sharp';
import type {ImageryProvider} from '../../src/map/types';
import type {Tile} from '../../src/tiles/geometry/tile';
import {startLoopbackServer} from '../node/loopbackServer';

export interface TileServer {
  imagery: ImageryProvider;
  /** The JPEG that is served for every tile. */
  image: Buffer;
  requestedTiles: Tile[];
  sendImage(response: ServerResponse): void;
  /** Replace this to simulate a fault or a delay. */
  handleRequest(response: ServerResponse, tile: Tile): void;
  close(): Promise<void>;
}

/** Returns a noise image that is about as large as a satellite tile once encoded. */
export function createTileImage() {
  return sharp({
    create: {
      width: 256,
      height: 256,
      channels: 3,
      background: 'black',
      noise: {type: 'gaussian', mean: 128, sigma: 15},
    },
  });
}

export async function startTileServer(): Promise<TileServer> {
  const image = await createTileImage().jpeg().toBuffer();
  const sendImage = (response: ServerResponse) => response.end(image);
  const {url, close} = await startLoopbackServer((request, response) => {
    const [, z, y, x] = String(request.url).split('/').map(Number);
    server.requestedTiles.push({z, x, y});
    server.handleRequest(response, {z, x, y});
  });
  const server: TileServer = {
    imagery: {urlTemplate: `${url}/{z}/{y}/{x}`, attribution: '', maxZoom: 18},
    image,
    requestedTiles: [],
    sendImage,
    handleRequest: sendImage,
    close,
  };
  return server;
}
