export const WGS84_NAME = 'WGS84';
