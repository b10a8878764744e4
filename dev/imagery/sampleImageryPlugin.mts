import type {Connect, Plugin} from 'vite';
import {renderTile} from './renderTile.mts';

const TILE_URL_PATTERN = /^\/sample-imagery\/(\d{1,2})\/(\d+)\/(\d+)\.jpg$/;

const serveTile: Connect.NextHandleFunction = (request, response, next) => {
  const match = TILE_URL_PATTERN.exec(request.url ?? '');
  if (!match) {
    next();
    return;
  }
  const [z, x, y] = match.slice(1).map(Number);
  if (Math.max(x, y) >= 2 ** z) {
    response.writeHead(404).end();
    return;
  }
  renderTile(z, x, y).then(
    jpeg =>
      response
        .writeHead(200, {
          'Content-Type': 'image/jpeg',
          'Content-Length': jpeg.length,
        })
        .end(jpeg),
    next,
  );
};

function addTileRoute({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use(serveTile);
}

/** Serves /sample-imagery/{z}/{x}/{y}.jpg. */
export const sampleImageryPlugin: Plugin = {
  name: 'sample-imagery',
  configureServer: addTileRoute,
  configurePreviewServer: addTileRoute,
};
