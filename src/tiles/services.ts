export type TileServices = object;
