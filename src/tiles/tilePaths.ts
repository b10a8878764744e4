export const TILE_DIRECTORY = 'tiles';
export const TILE_PATH_TEMPLATE = `${TILE_DIRECTORY}/{z}/{x}/{y}`;
