import {serializeGpx} from './gpx';
import {serializeKml} from './kml';
import type {ExportFile} from './services';
import type {ExportedClaim} from './types';

const FORMATS = {
  kml: {
    serialize: serializeKml,
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  gpx: {serialize: serializeGpx, mimeType: 'application/gpx+xml'},
};
export type ExportFormat = keyof typeof FORMATS;

/** A file name holds 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_CODE_POINTS = 60;
const FALLBACK_BASE_NAME = 'claim';
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Keeps the letters and digits of every script, and joins their runs with hyphens. */
function buildBaseName(claimName: string): string {
  const words = claimName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [
    FALLBACK_BASE_NAME,
  ];
  const baseName = [...words.join('-')]
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('');
  return WINDOWS_DEVICE_NAME.test(baseName)
    ? `${FALLBACK_BASE_NAME}-${baseName}`
    : baseName;
}

export function serializeClaim(
  claim: ExportedClaim,
  format: ExportFormat,
): string {
  return FORMATS[format].serialize(claim);
}

export function buildExportFile(
  claim: ExportedClaim,
  format: ExportFormat,
): ExportFile {
  return {
    fileName: `${buildBaseName(claim.name)}.${format}`,
    mimeType: FORMATS[format].mimeType,
    text: serializeClaim(claim, format),
  };
}
