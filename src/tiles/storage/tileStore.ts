import pLimit from 'p-limit';
import {getTileKey} from '../geometry/tile';
import type {Tile, TileColumn} from '../geometry/tile';
import {getColumnPath, isCoordinateName, TILE_DIRECTORY} from '../tilePaths';
import {ColumnStore} from './columnStore';
import type {TileStorageServices} from './columnStore';

const COLUMN_CONCURRENCY = 4;

export interface TileInventory {
  missingTiles: Tile[];
  storedBytes: number;
}

/**
 * The tile files and an index of them. A column is indexed when it is first
 * needed, so neither start-up nor a lookup depends on the number of tiles.
 */
export class TileStore {
  private readonly columnsByKey = new Map<number, ColumnStore>();
  private readonly unsavedColumns = new Set<ColumnStore>();
  private readonly services: TileStorageServices;

  constructor(services: TileStorageServices) {
    this.services = services;
  }

  /** Looks `tiles` up in the index. */
  async lookUpTiles(tiles: readonly Tile[]): Promise<TileInventory> {
    let storedBytes = 0;
    const missingTiles = await this.mapColumns(tiles, async (column, group) => {
      const sizes = await column.getSizes();
      group.forEach(({y}) => (storedBytes += sizes.get(y) ?? 0));
      return group.filter(({y}) => !sizes.has(y));
    });
    return {missingTiles: missingTiles.flat(), storedBytes};
  }

  /** Looks `tiles` up on the disk, and updates the index. */
  async verifyTiles(tiles: readonly Tile[]): Promise<TileInventory> {
    await this.mapColumns(tiles, column => column.invalidateCache());
    return this.lookUpTiles(tiles);
  }

  async addTile(tile: Tile, sourcePath: string, sizeBytes: number) {
    const column = this.getColumn(tile);
    await column.addTile(tile.y, sourcePath, sizeBytes);
    this.unsavedColumns.add(column);
  }

  /** Persists the sizes of the tiles added since the last call. */
  async saveSizes(): Promise<void> {
    const columns = [...this.unsavedColumns];
    this.unsavedColumns.clear();
    await Promise.all(columns.map(column => column.saveSizes()));
  }

  async removeTiles(tiles: readonly Tile[]): Promise<void> {
    await this.mapColumns(tiles, (column, group) =>
      column.removeTiles(group.map(({y}) => y)),
    );
  }

  async removeAllTiles(): Promise<void> {
    try {
      await this.services.fileStore.deletePath(TILE_DIRECTORY);
    } finally {
      this.columnsByKey.clear();
    }
  }

  /** Sums the sizes of all tiles. A tile that several packs share counts once. */
  async measureStoredBytes(): Promise<number> {
    let storedBytes = 0;
    for (const z of await this.listCoordinates(TILE_DIRECTORY)) {
      const xValues = await this.listCoordinates(`${TILE_DIRECTORY}/${z}`);
      await pLimit(COLUMN_CONCURRENCY).map(xValues, async x => {
        const sizes = await this.getColumn({z, x}).getSizes();
        sizes.forEach(sizeBytes => (storedBytes += sizeBytes));
      });
    }
    return storedBytes;
  }

  private async listCoordinates(directoryPath: string): Promise<number[]> {
    const entries = await this.services.fileStore.listDirectory(directoryPath);
    return entries
      .map(({name}) => name)
      .filter(isCoordinateName)
      .map(Number);
  }

  private getColumn({z, x}: TileColumn): ColumnStore {
    const key = getTileKey({z, x, y: 0});
    const column =
      this.columnsByKey.get(key) ??
      new ColumnStore(this.services, getColumnPath({z, x}));
    this.columnsByKey.set(key, column);
    return column;
  }

  /** Groups `tiles` by column, and calls `mapColumn` on each group. */
  private mapColumns<Result>(
    tiles: readonly Tile[],
    mapColumn: (column: ColumnStore, group: Tile[]) => Promise<Result>,
  ): Promise<Result[]> {
    const groups = new Map<ColumnStore, Tile[]>();
    for (const tile of tiles) {
      const column = this.getColumn(tile);
      const group = groups.get(column) ?? [];
      group.push(tile);
      groups.set(column, group);
    }
    return pLimit(COLUMN_CONCURRENCY).map(groups, ([column, group]) =>
      mapColumn(column, group),
    );
  }
}
