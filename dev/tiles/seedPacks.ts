import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {LatLng} from '../../src/geo/types';
import {deduplicateTiles} from '../../src/tiles/geometry/tile';
import type {Tile} from '../../src/tiles/geometry/tile';
import {buildPack, listPackTiles} from '../../src/tiles/pack';
import type {TilePack} from '../../src/tiles/pack';
import {planClaimPack} from '../../src/tiles/planPacks';
import {encodeSizeFile, SIZE_FILE_NAME} from '../../src/tiles/storage/sizeFile';
import type {TileSizes} from '../../src/tiles/storage/sizeFile';
import {getColumnPath} from '../../src/tiles/tilePaths';
import {buildRingPoints, buildTestClaim} from '../stubs/claimFactory';

/** Gives a claim pack of nearly the largest allowed size. */
const CLAIM_RADIUS_M = 11_500;
const CLAIM_SPACING_DEG = 0.2;

/** The files are empty, with a matching recorded size, to spare the disk. */
function writeTileFiles(rootDirectory: string, tiles: Tile[]): void {
  const sizesByDirectory = new Map<string, TileSizes>();
  for (const tile of tiles) {
    const directory = join(rootDirectory, getColumnPath(tile));
    const sizes = sizesByDirectory.get(directory) ?? new Map();
    sizesByDirectory.set(directory, sizes.set(tile.y, 0));
  }
  for (const [directory, sizes] of sizesByDirectory) {
    mkdirSync(directory, {recursive: true});
    writeFileSync(join(directory, SIZE_FILE_NAME), encodeSizeFile(sizes));
    sizes.forEach((_size, y) => writeFileSync(join(directory, String(y)), ''));
  }
}

/** Writes at least `tileCount` tiles eastwards from `origin`, and returns their packs. */
export function seedCompletePacks(
  rootDirectory: string,
  origin: LatLng,
  tileCount: number,
): TilePack[] {
  const packs: TilePack[] = [];
  let tiles: Tile[] = [];
  while (tiles.length < tileCount) {
    const center = {
      ...origin,
      lng: origin.lng + packs.length * CLAIM_SPACING_DEG,
    };
    const points = buildRingPoints({center, radiusM: CLAIM_RADIUS_M});
    const pack = buildPack(
      planClaimPack(buildTestClaim({points}), 18),
      packs.length,
    );
    packs.push({...pack, state: 'complete', doneCount: pack.tileCount});
    tiles = deduplicateTiles([...tiles, ...listPackTiles(pack)]);
  }
  writeTileFiles(rootDirectory, tiles);
  return packs;
}
